import { yupResolver } from "@hookform/resolvers/yup";
import { useForm } from "react-hook-form";
import { object, string } from "yup";

import { NAME_INPUT_PROPS } from "@/components/auth/inputProps";
import { FormError } from "@/components/ui/fields/FormError";
import { FormTextField } from "@/components/ui/fields/FormFields";
import { FormSheet } from "@/components/ui/FormSheet";
import { useFormRequest } from "@/hooks/useFormRequest";
import type { AppThunk } from "@/store/types";

const nameSchema = object({ name: string().trim().required("Enter a name.") });

interface NameSheetProps {
  title: string;
  label: string;
  hint?: string;
  name: string;
  saveName(name: string): AppThunk;
  onClose(): void;
}

export function NameSheet(props: NameSheetProps) {
  const form = useForm({
    resolver: yupResolver(nameSchema),
    defaultValues: { name: props.name },
  });
  const sendRequest = useFormRequest(form);
  return (
    <FormSheet
      title={props.title}
      form={form}
      submitLabel="Save"
      onSubmit={({ name }) => sendRequest(props.saveName(name))}
      onClose={props.onClose}
    >
      <FormTextField
        control={form.control}
        name="name"
        label={props.label}
        hint={props.hint}
        autoFocus
        {...NAME_INPUT_PROPS}
      />
      <FormError control={form.control} />
    </FormSheet>
  );
}

import type { ReactNode } from "react";
import {
  type FieldValues,
  type UseFormReturn,
  useFormState,
} from "react-hook-form";

import { useConfirmation } from "@/hooks/useConfirmation";
import { DISCARD_CONFIRMATION } from "@/hooks/useDiscardGuard";

import { Button } from "./Button";
import { Sheet } from "./Sheet";

interface FormSheetProps<Values extends FieldValues, Output> {
  title: string;
  form: UseFormReturn<Values, unknown, Output>;
  submitLabel: string;
  /** Resolves to true when saved, which closes the sheet. */
  onSubmit(values: Output): Promise<boolean>;
  onClose(): void;
  /** A second button before the submit button, such as Delete. */
  secondaryButton?: ReactNode;
  children: ReactNode;
}

/** A small form. It asks before it discards typed input. */
export function FormSheet<Values extends FieldValues, Output>({
  title,
  form,
  submitLabel,
  onSubmit,
  onClose,
  secondaryButton,
  children,
}: FormSheetProps<Values, Output>) {
  const requestConfirmation = useConfirmation();
  const { isDirty, isSubmitting } = useFormState({ control: form.control });

  async function closeSheet() {
    const canClose =
      !isDirty || (await requestConfirmation(DISCARD_CONFIRMATION));
    if (canClose) onClose();
  }

  const submitForm = form.handleSubmit(async (values) => {
    if (await onSubmit(values)) onClose();
  });

  return (
    <Sheet
      title={title}
      onClose={closeSheet}
      footer={
        <>
          {secondaryButton}
          <Button
            label={submitLabel}
            isLoading={isSubmitting}
            onPress={submitForm}
            className="flex-1"
          />
        </>
      }
    >
      {children}
    </Sheet>
  );
}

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
  /** Adds a delete button. Resolves to true when deleted, which closes the sheet. */
  onDelete?(): Promise<boolean>;
  deleteLabel?: string;
  children: ReactNode;
}

/** A small form. It asks before it discards typed input. */
export function FormSheet<Values extends FieldValues, Output>({
  title,
  form,
  submitLabel,
  onSubmit,
  onClose,
  onDelete,
  deleteLabel = "Delete",
  children,
}: FormSheetProps<Values, Output>) {
  const requestConfirmation = useConfirmation();
  const { isDirty, isSubmitting } = useFormState({ control: form.control });

  async function closeSheet() {
    const canClose =
      !isDirty || (await requestConfirmation(DISCARD_CONFIRMATION));
    if (canClose) onClose();
  }

  async function deleteAndClose() {
    if (await onDelete?.()) onClose();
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
          {onDelete && (
            <Button
              label={deleteLabel}
              variant="dangerLink"
              onPress={deleteAndClose}
            />
          )}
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

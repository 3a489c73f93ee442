import { DomainError } from "@taktwell/domain";
import type { FieldPath, FieldValues, UseFormSetError } from "react-hook-form";

import type { AppThunk } from "@/store/types";
import { getErrorMessage } from "@/utils/getErrorMessage";

import { useAppDispatch } from "./useStore";

/**
 * Returns a dispatch for a form's submit handler, which resolves to false on
 * failure. The message goes to the field that `fieldByCode` names for the
 * error's code, or else to the form's `FormError`.
 */
export function useFormRequest<Values extends FieldValues>(
  { setError }: { setError: UseFormSetError<Values> },
  fieldByCode: Record<string, FieldPath<Values>> = {},
) {
  const dispatch = useAppDispatch();
  return async <Result>(
    thunk: AppThunk<Result>,
    onSuccess?: (result: Result) => unknown,
  ): Promise<boolean> => {
    try {
      const result = await dispatch(thunk);
      await onSuccess?.(result);
      return true;
    } catch (error) {
      const isRefusal = error instanceof DomainError;
      if (!isRefusal) console.error("a form request failed", error);
      const field = isRefusal ? fieldByCode[error.code] : undefined;
      const message = getErrorMessage(error, "That did not work. Try again.");
      setError(field ?? "root", { message });
      return false;
    }
  };
}

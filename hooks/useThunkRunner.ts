import type { AppThunk } from "@/store/types";
import { getErrorMessage } from "@/utils/getErrorMessage";

import { useAppDispatch } from "./useStore";
import { useToast } from "./useToast";

/** Returns a dispatch for button handlers: a failure is shown as a toast and resolves to null. */
export function useThunkRunner() {
  const dispatch = useAppDispatch();
  const showToast = useToast();
  return async <Result>(thunk: AppThunk<Result>): Promise<Result | null> => {
    try {
      return await dispatch(thunk);
    } catch (error) {
      console.error("a thunk failed", error);
      const message = getErrorMessage(error, "That did not work. Try again.");
      showToast({ message, isError: true });
      return null;
    }
  };
}

import { useEffect, useEffectEvent, useState } from "react";

import { ApiError } from "@/services/api/ApiError";
import type { AppThunk } from "@/store/types";
import { getErrorMessage } from "@/utils/getErrorMessage";

import { useAppDispatch } from "./useStore";

interface RequestState<Result> {
  /** The latest successful result. */
  data?: Result;
  errorMessage?: string;
  /** The `attempt` that last ended. */
  settledAttempt: number;
}

/** Asks the server on mount, on `reload` and when `key` changes. A null `thunk` asks nothing. */
export function useRequest<Result>(thunk: AppThunk<Result> | null, key = "") {
  const dispatch = useAppDispatch();
  const [attempt, setAttempt] = useState(1);
  const [state, setState] = useState<RequestState<Result>>({
    settledAttempt: 0,
  });
  const sendRequest = useEffectEvent(() => thunk && dispatch(thunk));

  useEffect(() => {
    let isCurrent = true;
    sendRequest()?.then(
      (data) => isCurrent && setState({ data, settledAttempt: attempt }),
      (error: unknown) => {
        if (!isCurrent) return;
        if (!(error instanceof ApiError))
          console.error("request failed", error);
        const errorMessage = getErrorMessage(error, "This did not load.");
        setState(({ data }) => ({
          data,
          errorMessage,
          settledAttempt: attempt,
        }));
      },
    );
    return () => {
      isCurrent = false;
    };
  }, [attempt, key]);

  return {
    data: state.data,
    errorMessage: state.errorMessage,
    isLoading: thunk !== null && state.settledAttempt !== attempt,
    reload: () => setAttempt((previous) => previous + 1),
  };
}

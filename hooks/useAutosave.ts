import {
  useCallback,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
} from "react";

import { useServices } from "./useServices";

/** The longest time that typed text exists in memory alone. */
const SAVE_INTERVAL_MS = 400;

/** Resolves to false when the text was not stored. */
type SaveText = (text: string) => Promise<boolean>;

/**
 * Keeps typed text in the field's own state, so that a keystroke renders only
 * that field, and saves it while typing, on blur, on unmount and when the app
 * leaves the foreground. A colleague's change appears once nothing is unsaved.
 */
export function useAutosave(storedText: string, onSave: SaveText) {
  const { connectivity } = useServices();
  const [text, setText] = useState(storedText);
  const stateRef = useRef({
    onSave,
    /** The stored text that the user has seen, or that this field wrote last. */
    knownText: storedText,
    unsavedText: null as string | null,
    pendingSaveCount: 0,
    timeoutId: undefined as ReturnType<typeof setTimeout> | undefined,
  });

  useLayoutEffect(() => {
    const state = stateRef.current;
    const isIdle = state.unsavedText === null && state.pendingSaveCount === 0;
    // `onSave` closes over a record. While the user types over a colleague's
    // change, the older one is kept, so that the server reports a conflict.
    if (isIdle || storedText === state.knownText) state.onSave = onSave;
  });

  useLayoutEffect(() => {
    const state = stateRef.current;
    if (state.unsavedText !== null || state.pendingSaveCount > 0) return;
    state.knownText = storedText;
    setText(storedText);
  }, [storedText]);

  const saveText = useCallback(async () => {
    const state = stateRef.current;
    clearTimeout(state.timeoutId);
    state.timeoutId = undefined;
    const { unsavedText } = state;
    if (unsavedText === null) return;
    state.unsavedText = null;
    state.knownText = unsavedText;
    state.pendingSaveCount += 1;
    const isSaved = await state.onSave(unsavedText);
    state.pendingSaveCount -= 1;
    if (!isSaved) state.unsavedText ??= unsavedText;
  }, []);

  useEffect(() => {
    const unsubscribe = connectivity.subscribeToForeground(
      () => void saveText(),
    );
    return () => {
      unsubscribe();
      void saveText();
    };
  }, [connectivity, saveText]);

  function changeText(nextText: string) {
    const state = stateRef.current;
    setText(nextText);
    state.unsavedText = nextText;
    state.timeoutId ??= setTimeout(() => void saveText(), SAVE_INTERVAL_MS);
  }

  return { text, changeText, saveText };
}

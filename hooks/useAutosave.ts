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

interface AutosaveState {
  onSave: SaveText;
  /** The stored text that the user saw, then this field's later writes, which come back with a delay. */
  knownTexts: string[];
  unsavedText: string | null;
  timeoutId?: ReturnType<typeof setTimeout>;
}

/**
 * Keeps typed text in the field's own state, so that a keystroke renders only
 * that field, and saves it while typing, on blur, on unmount and when the app
 * leaves the foreground. A colleague's change appears once nothing is unsaved.
 * `toStoredText` returns typed text as it will come back in `storedText`.
 */
export function useAutosave(
  storedText: string,
  onSave: SaveText,
  toStoredText: (text: string) => string = String,
) {
  const { connectivity } = useServices();
  const [text, setText] = useState(storedText);
  const stateRef = useRef<AutosaveState>({
    onSave,
    knownTexts: [storedText],
    unsavedText: null,
  });

  useLayoutEffect(() => {
    const state = stateRef.current;
    const knownIndex = state.knownTexts.indexOf(storedText);
    if (knownIndex >= 0) {
      state.knownTexts.splice(0, knownIndex);
    } else if (state.unsavedText === null) {
      state.knownTexts = [storedText];
      setText(storedText);
    } else {
      // `onSave` closes over a record. While the user types over a colleague's
      // change, the older one is kept, so that the server reports a conflict.
      return;
    }
    state.onSave = onSave;
  }, [storedText, onSave]);

  const saveText = useCallback(async () => {
    const state = stateRef.current;
    clearTimeout(state.timeoutId);
    state.timeoutId = undefined;
    const { unsavedText } = state;
    if (unsavedText === null) return;
    const expectedText = toStoredText(unsavedText);
    if (state.knownTexts.at(-1) !== expectedText)
      state.knownTexts.push(expectedText);
    const isSaved = await state.onSave(unsavedText);
    if (isSaved && state.unsavedText === unsavedText) state.unsavedText = null;
  }, [toStoredText]);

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

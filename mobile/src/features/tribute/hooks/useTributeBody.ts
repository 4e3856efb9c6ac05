import { trimText } from '@sunpatch/rules/input/characters';
import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';

import { useMemberSelector } from '@/services/store';
import { useRecord } from '@/sync';
import { refusalOf } from '@/utils/refusalOf';

import { selectBodyDraft } from '../services/TributeWriter';
import type { TributeWriter } from '../services/TributeWriter';

type BodyController = {
  text: string;
  isSaved: boolean;
  errorMessage: string | null;
  changeText: (text: string) => void;
  flushDraft: () => void;
};

const AUTOSAVE_INTERVAL_MS = 1_500;

/** Flushes the draft every `AUTOSAVE_INTERVAL_MS` during typing, on app state changes and on unmount. */
export function useTributeBody(petId: string, writer: TributeWriter): BodyController {
  const savedText = useRecord('tribute', { petId }).record?.body ?? '';
  const draft = useMemberSelector((state) => selectBodyDraft(state, petId));
  const [typedText, setTypedText] = useState(draft?.text ?? savedText);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const autosaveTimer = useRef<ReturnType<typeof setTimeout>>(undefined);

  const flushDraft = useCallback(() => {
    clearTimeout(autosaveTimer.current);
    autosaveTimer.current = undefined;
    writer.flushDraft().then(
      () => setErrorMessage(null),
      (error: unknown) => setErrorMessage(refusalOf(error).message),
    );
  }, [writer]);

  useEffect(() => {
    // A draft can remain from the previous launch.
    flushDraft();
    const subscription = AppState.addEventListener('change', flushDraft);
    return () => {
      subscription.remove();
      flushDraft();
    };
  }, [flushDraft]);

  function changeText(text: string): void {
    setTypedText(text);
    void writer.saveDraft(text);
    autosaveTimer.current ??= setTimeout(flushDraft, AUTOSAVE_INTERVAL_MS);
  }

  // `savedText` is trimmed. Showing it after an autosave would remove a space that was just typed.
  const untrimmedSavedText = trimText(typedText) === savedText ? typedText : savedText;
  const text = draft?.text ?? untrimmedSavedText;
  return { text, isSaved: !draft, errorMessage, changeText, flushDraft };
}

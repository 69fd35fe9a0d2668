import { useEffect, useEffectEvent, useState } from 'react';
import { useServices } from '../context/RuntimeContext';
import { useUserSession } from '../context/UserSessionContext';
import type { NoteDraft } from '../types/drafts';
import { isBlank } from '../utils/textSchema';

const DEBOUNCE_MS = 400;

export type AutosaveStatus = 'empty' | 'saving' | 'saved' | 'failed';

interface SaveResult {
  text: string;
  status: AutosaveStatus;
}

/**
 * Stores `draft` after a pause in typing, on backgrounding and on unmount; a
 * blank draft is deleted. `saved` means that exactly this text is on disk.
 */
export function useDraftAutosave(
  draft: NoteDraft,
  isSubmitting: boolean,
): AutosaveStatus {
  const { clock, lifecycle } = useServices();
  const { drafts, outbox } = useUserSession();
  const [result, setResult] = useState<SaveResult>();
  const { text } = draft;

  const storeDraft = useEffectEvent(() => {
    // `saveDraft` would resolve without writing.
    if (outbox.hasEnqueued(draft.id)) {
      return;
    }
    const write = isBlank(text)
      ? drafts.deleteDraft(draft)
      : drafts.saveDraft(draft);
    write.then(
      () => setResult({ text, status: 'saved' }),
      () => setResult({ text, status: 'failed' }),
    );
  });

  // `isSubmitting` restarts the timer, so the text of a failed submit is stored as a draft.
  useEffect(
    () => clock.startTimer(DEBOUNCE_MS, () => storeDraft()),
    [clock, text, isSubmitting],
  );
  useEffect(() => lifecycle.onChange(() => storeDraft()), [lifecycle]);
  useEffect(() => () => storeDraft(), []);

  if (isBlank(text)) {
    return 'empty';
  }
  return result?.text === text ? result.status : 'saving';
}

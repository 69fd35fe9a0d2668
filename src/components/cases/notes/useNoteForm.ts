import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { z } from 'zod/v3';
import {
  useDraftAutosave,
  type AutosaveStatus,
} from '../../../hooks/useDraftAutosave';
import { useEnqueueWrite } from '../../../hooks/useEnqueueWrite';
import { useNoteDraft } from '../../../hooks/useNoteDraft';
import type { NoteDraft } from '../../../types/drafts';
import type { CaseView } from '../../../types/outbox';
import { createTextSchema } from '../../../utils/textSchema';

interface NoteForm {
  text: string;
  setText(text: string): void;
  validationError: string | undefined;
  autosaveStatus: AutosaveStatus;
  isSubmitting: boolean;
  hasFailed: boolean;
  saveNote(target: CaseView): Promise<void>;
}

/** Edits the case's note draft, starting a new one if there is none. `onSaved` runs once the note is queued. */
export function useNoteForm(caseId: string, onSaved: () => void): NoteForm {
  const { t } = useTranslation();
  const storedDraft = useNoteDraft(caseId);
  const [initialDraft] = useState<NoteDraft>(
    () => storedDraft ?? { kind: 'note', id: createUuid(), caseId, text: '' },
  );
  const { hasFailed, enqueueWrite } = useEnqueueWrite();
  const { control, formState, handleSubmit, trigger } = useForm({
    mode: 'onChange',
    defaultValues: { text: initialDraft.text },
    resolver: zodResolver(z.object({ text: createTextSchema(t) })),
  });
  const { field, fieldState } = useController({ control, name: 'text' });
  const autosaveStatus = useDraftAutosave(
    { ...initialDraft, text: field.value },
    formState.isSubmitting,
  );

  // A restored draft can already be too long.
  useEffect(() => {
    trigger();
  }, [trigger]);

  function saveNote(target: CaseView): Promise<void> {
    const { id, kind } = initialDraft;
    return handleSubmit(async payload => {
      if (await enqueueWrite({ id, kind, target, payload })) {
        onSaved();
      }
    })();
  }

  return {
    text: field.value,
    setText: field.onChange,
    validationError: fieldState.error?.message,
    autosaveStatus,
    isSubmitting: formState.isSubmitting,
    hasFailed,
    saveNote,
  };
}

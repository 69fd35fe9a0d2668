import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import {
  useController,
  useForm,
  type UseControllerReturn,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';
import { z } from 'zod/v3';
import { useShowToast } from '../../../hooks/storeHooks';
import { useEnqueueWrite } from '../../../hooks/useEnqueueWrite';
import { createTextSchema } from '../../../utils/textSchema';
import type { CaseSheetProps, ChangeOption } from './stateChange';

interface FormValues {
  selection: string;
  comment: string;
}

export interface StateChangeFormOptions extends Pick<
  CaseSheetProps,
  'target' | 'onClose'
> {
  options: ChangeOption[];
  defaultValues?: FormValues;
}

interface StateChangeForm {
  selectedOption: ChangeOption | undefined;
  selectOption(value: string): void;
  comment: UseControllerReturn<FormValues, 'comment'>;
  /** Present while the user is being asked to confirm. */
  confirmation: ChangeOption['confirmation'];
  cancelConfirmation(): void;
  isSubmitting: boolean;
  hasFailed: boolean;
  /** Queues the change, unless it needs a confirmation first. */
  requestChange(): void;
  confirmChange(): void;
}

export function useStateChangeForm({
  target,
  options,
  defaultValues = { selection: '', comment: '' },
  onClose,
}: StateChangeFormOptions): StateChangeForm {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const [id] = useState(() => createUuid());
  const [confirmation, setConfirmation] =
    useState<ChangeOption['confirmation']>();
  const { hasFailed, enqueueWrite } = useEnqueueWrite();
  const { control, formState, handleSubmit } = useForm<FormValues>({
    mode: 'onChange',
    defaultValues,
    resolver: zodResolver(
      z.object({ selection: z.string().min(1), comment: createTextSchema(t) }),
    ),
  });
  const { field: selection } = useController({ control, name: 'selection' });
  const comment = useController({ control, name: 'comment' });
  const selectedOption = options.find(({ value }) => value === selection.value);

  async function saveChange(values: FormValues): Promise<void> {
    const write = selectedOption?.createWrite(values.comment || undefined);
    if (write && (await enqueueWrite({ ...write, id, target }))) {
      showToast({ messageKey: 'caseDetail.form.saved', tone: 'success' });
      onClose();
    }
  }

  return {
    selectedOption,
    selectOption: selection.onChange,
    comment,
    confirmation,
    cancelConfirmation: () => setConfirmation(undefined),
    isSubmitting: formState.isSubmitting,
    hasFailed,
    requestChange: handleSubmit(values =>
      selectedOption?.confirmation
        ? setConfirmation(selectedOption.confirmation)
        : saveChange(values),
    ),
    confirmChange: handleSubmit(saveChange),
  };
}

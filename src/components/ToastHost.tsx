import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useAppSelector } from '../hooks/storeHooks';
import { toastHidden } from '../store/uiSlice';
import { Toast } from './ui';

const DURATION_MS = { success: 2_500, error: 5_000 };

export const ToastHost = (): ReactElement => {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const toast = useAppSelector(state => state.ui.toast);

  useEffect(() => {
    if (!toast) {
      return;
    }
    const timerId = setTimeout(
      () => dispatch(toastHidden()),
      DURATION_MS[toast.tone],
    );
    return () => clearTimeout(timerId);
  }, [dispatch, toast]);

  return (
    <Toast
      message={toast ? t(toast.messageKey, toast.values) : undefined}
      tone={toast?.tone}
    />
  );
};

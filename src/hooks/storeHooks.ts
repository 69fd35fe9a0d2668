import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import type { RootState } from '../store/createStore';
import { toastShown, type ToastContent } from '../store/uiSlice';
import type { UserProfile } from '../types/api';

export const useAppSelector = useSelector.withTypes<RootState>();

export function useIsOnline(): boolean {
  return useAppSelector(state => state.sync.isOnline);
}

export function useProfile(): UserProfile {
  const profile = useAppSelector(state => state.session.profile);
  if (!profile) {
    throw new Error('useProfile was called without a signed-in user');
  }
  return profile;
}

export function useShowToast(): (toast: ToastContent) => void {
  const dispatch = useDispatch();
  return useCallback(toast => dispatch(toastShown(toast)), [dispatch]);
}

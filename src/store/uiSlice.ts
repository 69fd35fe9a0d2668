import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { ParseKeys } from 'i18next';

export interface ToastContent {
  messageKey: ParseKeys;
  values?: Record<string, string | number>;
  tone: 'success' | 'error';
}

interface UiState {
  launchStatus: 'restoring' | 'ready' | 'failed';
  toast: ToastContent | null;
}

const initialState: UiState = { launchStatus: 'restoring', toast: null };

export const uiSlice = createSlice({
  name: 'ui',
  initialState,
  reducers: {
    launchStatusChanged(state, action: PayloadAction<UiState['launchStatus']>) {
      state.launchStatus = action.payload;
    },
    toastShown(state, action: PayloadAction<ToastContent>) {
      state.toast = action.payload;
    },
    toastHidden(state) {
      state.toast = null;
    },
  },
});

export const { launchStatusChanged, toastHidden, toastShown } = uiSlice.actions;

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { signedOut } from './sessionSlice';

interface Preferences {
  appearance: 'system' | 'light' | 'dark';
  isPushPromptDismissed: boolean;
}

const initialState: Preferences = {
  appearance: 'system',
  isPushPromptDismissed: false,
};

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    appearanceSelected(
      state,
      action: PayloadAction<Preferences['appearance']>,
    ) {
      state.appearance = action.payload;
    },
    pushPromptDismissed(state) {
      state.isPushPromptDismissed = true;
    },
  },
  extraReducers: builder =>
    builder.addCase(signedOut, state => {
      state.isPushPromptDismissed = false;
    }),
});

export const { appearanceSelected, pushPromptDismissed } =
  preferencesSlice.actions;

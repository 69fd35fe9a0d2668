import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PushMessage } from '../types/api';
import { signedOut } from './sessionSlice';

interface PushState {
  /** A tapped push whose case is still loading. It outlives a session that turns out to have expired. */
  pendingTap: PushMessage | null;
}

const initialState: PushState = { pendingTap: null };

export const pushSlice = createSlice({
  name: 'push',
  initialState,
  reducers: {
    pushTapped(state, action: PayloadAction<PushMessage>) {
      state.pendingTap = action.payload;
    },
    pushTapSettled: () => initialState,
  },
  extraReducers: builder => builder.addCase(signedOut, () => initialState),
});

export const { pushTapped, pushTapSettled } = pushSlice.actions;

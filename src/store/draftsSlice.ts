import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Draft } from '../types/drafts';
import { signedOut } from './sessionSlice';

type OwnedDraft = Draft & { userId: string };

/** `items` holds every user's drafts, in creation order. */
const initialState: { items: OwnedDraft[] } = { items: [] };

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    draftSaved(state, { payload }: PayloadAction<OwnedDraft>) {
      const index = state.items.findIndex(draft => draft.id === payload.id);
      if (index === -1) {
        state.items.push(payload);
      } else {
        state.items[index] = payload;
      }
    },
    draftsRemoved(state, action: PayloadAction<string[]>) {
      state.items = state.items.filter(
        draft => !action.payload.includes(draft.id),
      );
    },
  },
  extraReducers: builder =>
    builder.addCase(signedOut, (state, action) => {
      state.items = state.items.filter(
        draft => draft.userId !== action.payload.userId,
      );
    }),
});

export const { draftSaved, draftsRemoved } = draftsSlice.actions;

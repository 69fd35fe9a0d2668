import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { OutboxItem, Write } from '../types/outbox';
import { signedOut } from './sessionSlice';

export type ItemChanges = Partial<Omit<OutboxItem, keyof Write | 'id'>>;

/** `items` holds every user's items, in creation order. */
const initialState: { items: OutboxItem[] } = { items: [] };

export const outboxSlice = createSlice({
  name: 'outbox',
  initialState,
  reducers: {
    itemsAdded(state, action: PayloadAction<OutboxItem[]>) {
      state.items.push(...action.payload);
    },
    itemsUpdated(
      state,
      { payload }: PayloadAction<{ ids: string[]; changes: ItemChanges }>,
    ) {
      state.items
        .filter(item => payload.ids.includes(item.id))
        .forEach(item => Object.assign(item, payload.changes));
    },
    itemsRemoved(state, action: PayloadAction<string[]>) {
      state.items = state.items.filter(
        item => !action.payload.includes(item.id),
      );
    },
  },
  extraReducers: builder =>
    builder.addCase(signedOut, (state, action) => {
      state.items = state.items.filter(
        item => item.userId !== action.payload.userId,
      );
    }),
});

export const { itemsAdded, itemsRemoved, itemsUpdated } = outboxSlice.actions;

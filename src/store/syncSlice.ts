import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import type { TransferProgress } from '../services/transfers';
import { itemsAdded, itemsRemoved, itemsUpdated } from './outboxSlice';
import { signedIn, signedOut } from './sessionSlice';

interface Backoff {
  itemId: string;
  /** Device time in epoch milliseconds. */
  retryAt: number;
}

interface UploadProgress extends TransferProgress {
  itemId: string;
}

interface SyncState {
  isOnline: boolean;
  isUpdateRequired: boolean;
  /** False while some cached data exists only in memory. */
  isCacheSaved: boolean;
  /** Items that are not on disk yet, and so must not be sent. */
  savingItemIds: string[];
  /** Nothing is sent during a backoff, which keeps the items in order. */
  backoff: Backoff | null;
  uploadProgress: UploadProgress | null;
}

const initialState: SyncState = {
  isOnline: true,
  isUpdateRequired: false,
  isCacheSaved: true,
  savingItemIds: [],
  backoff: null,
  uploadProgress: null,
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    connectivityChanged(state, action: PayloadAction<boolean>) {
      if (state.isOnline !== action.payload) {
        state.isOnline = action.payload;
        state.backoff = null;
      }
    },
    updateRequired(state) {
      state.isUpdateRequired = true;
    },
    cacheSaveSettled(state, action: PayloadAction<{ isComplete: boolean }>) {
      state.isCacheSaved = action.payload.isComplete;
    },
    itemSaveSettled(state, action: PayloadAction<string[]>) {
      state.savingItemIds = state.savingItemIds.filter(
        id => !action.payload.includes(id),
      );
    },
    backoffStarted(state, action: PayloadAction<Backoff>) {
      state.backoff = action.payload;
    },
    backoffEnded(state) {
      state.backoff = null;
    },
    uploadProgressed(state, action: PayloadAction<UploadProgress>) {
      state.uploadProgress = action.payload;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(itemsAdded, (state, action) => {
        state.savingItemIds.push(...action.payload.map(item => item.id));
      })
      .addCase(itemsUpdated, (state, action) => {
        if (action.payload.changes.state === 'sending') {
          state.uploadProgress = null;
        }
      })
      .addCase(itemsRemoved, (state, action) => {
        if (state.backoff && action.payload.includes(state.backoff.itemId)) {
          state.backoff = null;
        }
      })
      .addMatcher(isAnyOf(signedIn, signedOut), state => {
        state.backoff = null;
      }),
});

export const {
  backoffEnded,
  backoffStarted,
  cacheSaveSettled,
  connectivityChanged,
  itemSaveSettled,
  updateRequired,
  uploadProgressed,
} = syncSlice.actions;

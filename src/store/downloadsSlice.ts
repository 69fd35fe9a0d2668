import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface Download {
  documentId: string;
  /** Null while the download is queued. */
  transferredBytes: number | null;
}

/** The queued and running downloads, by document id. */
const initialState: Record<string, Download> = {};

export const downloadsSlice = createSlice({
  name: 'downloads',
  initialState,
  reducers: {
    downloadsQueued(state, action: PayloadAction<string[]>) {
      for (const documentId of action.payload) {
        state[documentId] ??= { documentId, transferredBytes: null };
      }
    },
    downloadStarted(state, { payload: documentId }: PayloadAction<string>) {
      state[documentId] = { documentId, transferredBytes: 0 };
    },
    downloadProgressed(state, { payload }: PayloadAction<Download>) {
      // A native progress event can arrive after its download has ended.
      if (payload.documentId in state) {
        state[payload.documentId] = payload;
      }
    },
    downloadsEnded(state, action: PayloadAction<string[]>) {
      for (const documentId of action.payload) {
        delete state[documentId];
      }
    },
  },
});

export const {
  downloadProgressed,
  downloadStarted,
  downloadsEnded,
  downloadsQueued,
} = downloadsSlice.actions;

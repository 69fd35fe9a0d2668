import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PickedFile } from '../services/media';
import { draftSaved } from './draftsSlice';
import { signedOut } from './sessionSlice';

/** With `not_persisted` the draft exists, but only in memory. Every other failure leaves no draft. */
export type ImportFailure =
  | 'capture_failed'
  | 'empty'
  | 'not_persisted'
  | 'storage_full'
  | 'too_large'
  | 'unreadable'
  | 'unsupported_type';

/** A picked or captured file that is not a draft yet. */
export interface FileImport {
  /** Becomes the id of the draft, which then replaces the import. */
  id: string;
  userId: string;
  caseId: string;
  category: string | null;
  /** Null until the camera has written its photo. */
  source: PickedFile | null;
  capturedAt: string;
  /** Null while the import is queued or running. */
  failure: ImportFailure | null;
}

/** `items` holds every user's imports, in creation order. */
const initialState: { items: FileImport[] } = { items: [] };

export const importsSlice = createSlice({
  name: 'imports',
  initialState,
  reducers: {
    importAdded(state, action: PayloadAction<FileImport>) {
      state.items.push(action.payload);
    },
    importUpdated(
      state,
      action: PayloadAction<Pick<FileImport, 'id'> & Partial<FileImport>>,
    ) {
      const item = state.items.find(({ id }) => id === action.payload.id);
      if (item) {
        Object.assign(item, action.payload);
      }
    },
    importFailuresDismissed(state, action: PayloadAction<{ caseId: string }>) {
      state.items = state.items.filter(
        item => !item.failure || item.caseId !== action.payload.caseId,
      );
    },
  },
  extraReducers: builder =>
    builder
      .addCase(draftSaved, (state, action) => {
        const index = state.items.findIndex(
          ({ id }) => id === action.payload.id,
        );
        if (index !== -1) {
          state.items.splice(index, 1);
        }
      })
      .addCase(signedOut, (state, action) => {
        state.items = state.items.filter(
          item => item.userId !== action.payload.userId,
        );
      }),
});

export const { importAdded, importFailuresDismissed, importUpdated } =
  importsSlice.actions;

import { createSlice, isAnyOf, type PayloadAction } from '@reduxjs/toolkit';
import { signedIn, signedOut } from './sessionSlice';

/** With `not_persisted` the draft exists, but only in memory. Every other failure leaves no draft. */
export type ImportFailure =
  | 'capture_failed'
  | 'empty'
  | 'not_persisted'
  | 'storage_full'
  | 'too_large'
  | 'unreadable'
  | 'unsupported_type';

/** A picked or captured file that is not a stored draft yet. */
export interface FileImport {
  /** Becomes the id of the draft. */
  id: string;
  caseId: string;
  category: string | null;
  /** Null if the source gives none, as the camera does. */
  fileName: string | null;
  capturedAt: string;
  /** Null while the import is queued or running. */
  failure: ImportFailure | null;
}

const initialState: { items: FileImport[] } = { items: [] };

export const importsSlice = createSlice({
  name: 'imports',
  initialState,
  reducers: {
    importQueued(state, action: PayloadAction<FileImport>) {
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
    importCompleted(state, action: PayloadAction<string>) {
      state.items = state.items.filter(item => item.id !== action.payload);
    },
    importFailuresDismissed(state, action: PayloadAction<{ caseId: string }>) {
      state.items = state.items.filter(
        item => !item.failure || item.caseId !== action.payload.caseId,
      );
    },
  },
  extraReducers: builder =>
    builder.addMatcher(isAnyOf(signedIn, signedOut), () => initialState),
});

export const {
  importCompleted,
  importFailuresDismissed,
  importQueued,
  importUpdated,
} = importsSlice.actions;

import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export const clockSlice = createSlice({
  name: 'clock',
  /** `offsetMs` is the server's time minus the device's. */
  initialState: { offsetMs: 0 },
  reducers: {
    clockOffsetMeasured(state, action: PayloadAction<number>) {
      state.offsetMs = action.payload;
    },
  },
});

export const { clockOffsetMeasured } = clockSlice.actions;

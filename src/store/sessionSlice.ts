import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { UserProfile } from '../types/api';

interface SessionState {
  status: 'signedOut' | 'signedIn' | 'expired' | 'noAccess';
  /** Kept after expiry or loss of access, because the user's unsent work is still stored. */
  profile: UserProfile | null;
}

const initialState: SessionState = { status: 'signedOut', profile: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    signedIn: (_state, action: PayloadAction<UserProfile>): SessionState => ({
      status: 'signedIn',
      profile: action.payload,
    }),
    /**
     * A denial does not identify the account. From Sign-in it can be another
     * person's, whose sign-out must not delete the previous user's unsent work.
     */
    signInDenied: (state): SessionState =>
      state.status === 'noAccess'
        ? state
        : { status: 'noAccess', profile: null },
    profileRefreshed(state, action: PayloadAction<UserProfile>) {
      state.profile = action.payload;
    },
    sessionExpired(state) {
      state.status = 'expired';
    },
    accessRevoked(state) {
      state.status = 'noAccess';
    },
    signedOut: (_state, _action: PayloadAction<{ userId?: string }>) =>
      initialState,
  },
});

export const {
  accessRevoked,
  profileRefreshed,
  sessionExpired,
  signedIn,
  signedOut,
  signInDenied,
} = sessionSlice.actions;

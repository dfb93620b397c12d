import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { SessionUser } from '../services/auth';

interface SessionState {
  /** False until the stored tokens have been read. */
  isRestored: boolean;
  user: SessionUser | null;
  /** True after signing in with a code, until the user sets a password or skips that step. */
  isPasswordResetOffered: boolean;
  /** Carried from Welcome to the code screen here, because a route parameter would put it in the URL. */
  typedEmail?: string;
}

const initialState: SessionState = { isRestored: false, user: null, isPasswordResetOffered: false };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted: (_state, { payload }: PayloadAction<Omit<SessionState, 'isRestored'>>) => ({
      ...payload,
      isRestored: true,
    }),
    sessionEnded: () => ({ ...initialState, isRestored: true }),
    emailTyped: (state, { payload }: PayloadAction<string>) => ({ ...state, typedEmail: payload }),
    passwordResetClosed: (state) => ({ ...state, isPasswordResetOffered: false }),
  },
});

export const { sessionStarted, sessionEnded, emailTyped, passwordResetClosed } = sessionSlice.actions;

/** Returns an empty string while signed out. */
export function selectUserId({ session }: { session: SessionState }): string {
  return session.user?.id ?? '';
}

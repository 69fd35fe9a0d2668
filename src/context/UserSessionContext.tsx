import { createContext, use } from 'react';
import type { UserSession } from '../runtime/userSession';

export const UserSessionContext = createContext<UserSession | null>(null);

export function useUserSession(): UserSession {
  const userSession = use(UserSessionContext);
  if (!userSession) {
    throw new Error('useUserSession was called outside UserSessionContext');
  }
  return userSession;
}

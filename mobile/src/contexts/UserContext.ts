import { createContext } from 'react';

import type { User } from '@/api/schema.gen';

import { useRequiredContext } from './useRequiredContext';

export const UserContext = createContext<User | null>(null);

/** Returns the signed-in user. Only screens behind sign-in can call it. */
export function useCurrentUser(): User {
  return useRequiredContext(UserContext, 'UserContext');
}

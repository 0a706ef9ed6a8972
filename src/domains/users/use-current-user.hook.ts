import { useState } from 'react';

import type { CurrentUser } from '@/infrastructure/api/generated/schema';

import { usersApi } from './users.service';

/** For signed-in screens, which mount only after the user has loaded. */
export function useCurrentUser(): CurrentUser {
  const { data: user } = usersApi.endpoints.getCurrentUser.useQueryState();
  // Signing out empties the cache just before the screens unmount.
  const [userAtMount] = useState(user);
  const currentUser = user ?? userAtMount;
  if (!currentUser) throw new Error('useCurrentUser was called before getCurrentUser had a result.');
  return currentUser;
}

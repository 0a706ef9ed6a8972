import { ActionSheet } from '@/components/action-sheet/action-sheet';
import { Button } from '@/components/button/button';
import { useToast } from '@/components/toast/toast-provider';
import { api } from '@/infrastructure/api/api';
import type { SessionTokens, User } from '@/infrastructure/api/generated/schema';
import { selectCurrentUserId } from '@/infrastructure/session/session.slice';
import { startSession } from '@/infrastructure/session/session.thunks';
import { useAppDispatch, useAppSelector } from '@/infrastructure/store/store.hooks';
import { useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const { useListSampleUsersQuery, useSignInAsSampleUserMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    listSampleUsers: build.query<User[], void>({ query: () => '/dev/sample-users' }),
    signInAsSampleUser: build.mutation<SessionTokens, string>({
      query: (userId) => ({ url: `/dev/sample-users/${userId}/sign-in`, method: 'POST' }),
    }),
  }),
});

function SampleUserMenu() {
  const dispatch = useAppDispatch();
  const toast = useToast();
  const insets = useSafeAreaInsets();
  const { data: users = [] } = useListSampleUsersQuery();
  const [signInAsSampleUser] = useSignInAsSampleUserMutation();
  const [isOpen, setIsOpen] = useState(false);
  if (users.length === 0) return null;

  function signIn(user: User) {
    signInAsSampleUser(user.id)
      .unwrap()
      .then((tokens) => dispatch(startSession(tokens)), toast.showError);
  }

  return (
    <View style={{ position: 'absolute', top: insets.top + 8, right: 16 }}>
      <Button variant="secondary" isCompact icon="flask-outline" label="Test logins" onPress={() => setIsOpen(true)} />
      <ActionSheet
        isOpen={isOpen}
        title="Test logins"
        onClose={() => setIsOpen(false)}
        actions={users.map((user) => ({
          label: user.displayName,
          description: user.company,
          icon: 'person-circle-outline',
          onPress: () => signIn(user),
        }))}
      />
    </View>
  );
}

/** Offers the accounts of `npm run dev:seed` while nobody is signed in. */
export function TestLogins() {
  return useAppSelector(selectCurrentUserId) === null ? <SampleUserMenu /> : null;
}

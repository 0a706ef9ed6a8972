import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/card/card';
import { ConfirmSheet } from '@/components/confirm-sheet/confirm-sheet';
import { TabHeader } from '@/components/header/header';
import { Icon } from '@/components/icon/icon';
import { ListRow } from '@/components/list-row/list-row';
import { Screen, ScreenScrollView } from '@/components/screen/screen';
import { selectOutbox } from '@/domains/chats/outbox.slice';
import { useAppNavigation } from '@/infrastructure/navigation/use-app-navigation.hook';
import { signOut } from '@/infrastructure/session/session.thunks';
import { useAppDispatch, useAppSelector } from '@/infrastructure/store/store.hooks';

import { ProfileCard } from '../components/profile-card/profile-card';
import { SettingsMenu } from '../components/settings-menu/settings-menu';

export function ProfileScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const unsentCount = useAppSelector(selectOutbox).length;
  const [isSignOutSheetOpen, setIsSignOutSheetOpen] = useState(false);

  return (
    <Screen background="grouped" header={<TabHeader title={t('profile.title')} subtitle={t('profile.subtitle')} />}>
      <ScreenScrollView>
        <ProfileCard onEdit={() => navigation.navigate('EditProfile')} />
        <SettingsMenu />
        <RowGroup>
          <ListRow
            title={t('profile.signOut')}
            titleColor="primary"
            leading={<Icon name="log-out-outline" />}
            trailing={null}
            onPress={() => setIsSignOutSheetOpen(true)}
          />
          <ListRow
            title={t('privacy.deletion.title')}
            titleColor="danger"
            leading={<Icon name="trash-outline" color="danger" />}
            trailing={null}
            onPress={() => navigation.navigate('DeleteAccount')}
          />
        </RowGroup>
      </ScreenScrollView>
      <ConfirmSheet
        isOpen={isSignOutSheetOpen}
        title={t('profile.signOutTitle')}
        description={
          unsentCount > 0 ? t('profile.signOutWithUnsent', { count: unsentCount }) : t('profile.signOutDescription')
        }
        confirmLabel={t('profile.signOut')}
        isDestructive={unsentCount > 0}
        onConfirm={() => dispatch(signOut())}
        onClose={() => setIsSignOutSheetOpen(false)}
      />
    </Screen>
  );
}

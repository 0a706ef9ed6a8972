import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/app-text/app-text';
import { Card } from '@/components/card/card';
import { IconButton } from '@/components/icon-button/icon-button';
import { UserAvatar } from '@/domains/users/components/user-avatar/user-avatar';
import { useCurrentUser } from '@/domains/users/use-current-user.hook';
import { useThemedStyles } from '@/styles/theme.context';

import { createProfileCardStyles } from './profile-card.styles';

export function ProfileCard({ onEdit }: { onEdit: () => void }) {
  const styles = useThemedStyles(createProfileCardStyles);
  const { t } = useTranslation();
  const user = useCurrentUser();

  return (
    <Card style={styles.card}>
      <UserAvatar user={user} size={60} />
      <View style={styles.text}>
        <AppText variant="subheading" numberOfLines={2}>
          {user.displayName}
        </AppText>
        <AppText color="mutedText" numberOfLines={2}>
          {user.company || user.email}
        </AppText>
      </View>
      <IconButton icon="pencil" variant="tinted" label={t('profile.edit.title')} onPress={onEdit} />
    </Card>
  );
}

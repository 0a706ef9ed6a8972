import { View } from 'react-native';

import { Icon } from '@/components/icon/icon';
import { ListRow } from '@/components/list-row/list-row';
import { memoizeRow } from '@/components/memoize-row/memoize-row';
import { UserAvatar } from '@/domains/users/components/user-avatar/user-avatar';
import type { User } from '@/infrastructure/api/generated/schema';
import { useThemedStyles } from '@/styles/theme.context';

import { createContactRowStyles } from './contact-row.styles';

interface ContactRowProps {
  user: User;
  subtitle: string;
  /** Undefined in single selection. */
  isSelected?: boolean;
  onPress: (user: User) => void;
}

export const ContactRow = memoizeRow(function ContactRow({ user, subtitle, isSelected, onPress }: ContactRowProps) {
  const styles = useThemedStyles(createContactRowStyles);
  const isSelectable = isSelected !== undefined;

  return (
    <View>
      <ListRow
        title={user.displayName}
        subtitle={subtitle}
        leading={<UserAvatar user={user} />}
        trailing={
          isSelectable && (
            <Icon
              name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
              size={26}
              color={isSelected ? 'primary' : 'mutedText'}
            />
          )
        }
        selection={isSelectable ? { role: 'checkbox', isChecked: isSelected } : undefined}
        onPress={() => onPress(user)}
      />
      <View style={styles.divider} />
    </View>
  );
});

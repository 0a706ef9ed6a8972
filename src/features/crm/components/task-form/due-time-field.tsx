import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/components/chip/chip';
import { DateTimeField } from '@/components/date-time-field/date-time-field';
import { Notice } from '@/components/notice/notice';
import {
  useGetNotificationPermissionQuery,
  useGetNotificationSettingsQuery,
} from '@/domains/notifications/notifications.service';
import { useAppNavigation } from '@/infrastructure/navigation/use-app-navigation.hook';
import { useThemedStyles } from '@/styles/theme.context';

import { createDueTimeFieldStyles } from './due-time-field.styles';
import { useCurrentTime } from '../../hooks/use-current-time.hook';
import { getSuggestedDueTimes } from '../../task-schedule';

interface DueTimeFieldProps {
  value: Date;
  onChange: (value: Date) => void;
  isDone: boolean;
}

export function DueTimeField({ value, onChange, isDone }: DueTimeFieldProps) {
  const styles = useThemedStyles(createDueTimeFieldStyles);
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const now = useCurrentTime();
  const { data: permission } = useGetNotificationPermissionQuery();
  const { data: settings } = useGetNotificationSettingsQuery();
  const areRemindersOff = permission === 'denied' || settings?.tasks === false;
  const hint = t(now.isBefore(value) ? 'crm.tasks.reminderHint' : 'crm.tasks.pastHint');

  return (
    <View style={styles.field}>
      <DateTimeField
        mode="datetime"
        label={t('crm.fields.dueAt')}
        hint={isDone || areRemindersOff ? undefined : hint}
        value={value}
        onChange={onChange}
      />
      <View style={styles.suggestions}>
        {getSuggestedDueTimes(now).map(({ name, dueAt }) => (
          <Chip
            key={name}
            label={t(`crm.tasks.dueTimes.${name}`)}
            isSelected={dueAt.getTime() === value.getTime()}
            onPress={() => onChange(dueAt)}
          />
        ))}
      </View>
      {areRemindersOff && !isDone && (
        <Notice
          tone="warning"
          icon="notifications-off-outline"
          message={t('crm.tasks.remindersOff')}
          action={{ label: t('crm.tasks.turnOn'), onPress: () => navigation.push('NotificationSettings') }}
        />
      )}
    </View>
  );
}

import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/app-text/app-text';
import { memoizeRow } from '@/components/memoize-row/memoize-row';
import { formatDay } from '@/infrastructure/i18n/formatters';
import { useThemedStyles } from '@/styles/theme.context';

import { createTimelineLabelStyles } from './timeline-label.styles';

/** A day, or a change to the group. */
export function TimelineLabel({ text }: { text: string }) {
  const styles = useThemedStyles(createTimelineLabelStyles);

  return (
    <AppText variant="caption" weight="medium" color="mutedText" align="center" style={styles.label}>
      {text}
    </AppText>
  );
}

export const DayLabel = memoizeRow(function DayLabel({ time }: { time: string }) {
  return <TimelineLabel text={formatDay(time)} />;
});

export function UnreadDivider() {
  const styles = useThemedStyles(createTimelineLabelStyles);
  const { t } = useTranslation();

  return (
    <AppText variant="caption" weight="semibold" color="primary" align="center" style={styles.divider}>
      {t('chats.conversation.unreadMessages')}
    </AppText>
  );
}

import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/app-text/app-text';
import { Card } from '@/components/card/card';
import { PageIntro } from '@/components/page-intro/page-intro';
import type { FileVerification } from '@/infrastructure/api/generated/schema';
import type { LocalFile } from '@/infrastructure/device/files/files.types';
import { formatFileSize, formatTime } from '@/infrastructure/i18n/formatters';
import { useThemedStyles } from '@/styles/theme.context';

import { createVerificationResultStyles } from './verification-result.styles';
import { splitHash } from '../../services/sha256';

const OUTCOMES = {
  signed_copy: { icon: 'shield-checkmark', tone: 'success' },
  certificate: { icon: 'ribbon', tone: 'success' },
  declined: { icon: 'ribbon', tone: 'warning' },
  cancelled: { icon: 'ribbon', tone: 'warning' },
  unknown: { icon: 'warning', tone: 'danger' },
} as const;

export interface CheckedFile extends FileVerification {
  file: LocalFile;
  sha256: string;
}

function getOutcome(match: FileVerification['match']): keyof typeof OUTCOMES {
  if (!match) return 'unknown';
  return match.status === 'declined' || match.status === 'cancelled' ? match.status : match.fileType;
}

export function VerificationResult({ file, sha256, match }: CheckedFile) {
  const styles = useThemedStyles(createVerificationResultStyles);
  const { t } = useTranslation();
  const outcome = getOutcome(match);
  const time = match ? `${dayjs(match.endedAt).format('D MMM YYYY')}, ${formatTime(match.endedAt)}` : '';

  return (
    <>
      <View accessible role="alert">
        <PageIntro
          {...OUTCOMES[outcome]}
          title={t(`pdf.verify.outcomes.${outcome}.title`)}
          description={t(`pdf.verify.outcomes.${outcome}.description`, { time })}
        />
      </View>
      <Card style={styles.file}>
        <AppText weight="semibold">{file.name}</AppText>
        <AppText variant="secondary" color="mutedText">
          {formatFileSize(file.sizeBytes)} · SHA-256
        </AppText>
        <AppText selectable variant="caption" weight="monospace">
          {splitHash(sha256).join(' ')}
        </AppText>
      </Card>
    </>
  );
}

import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/app-text/app-text';
import { Card } from '@/components/card/card';
import type { IconName } from '@/components/icon/icon';
import { IconTile } from '@/components/icon-tile/icon-tile';
import type { FileVerification } from '@/infrastructure/api/generated/schema';
import type { LocalFile } from '@/infrastructure/device/files/files.types';
import { formatFileSize, formatTime } from '@/infrastructure/i18n/formatters';
import type { Tone } from '@/styles/theme';
import { useThemedStyles } from '@/styles/theme.context';

import { createVerificationResultStyles } from './verification-result.styles';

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

interface VerificationHeadingProps {
  icon: IconName;
  tone: Tone;
  title: string;
  description: string;
}

export function VerificationHeading({ icon, tone, title, description }: VerificationHeadingProps) {
  const styles = useThemedStyles(createVerificationResultStyles);

  return (
    <View style={styles.heading}>
      <IconTile icon={icon} tone={tone} size={88} />
      <AppText role="heading" variant="heading" align="center" style={styles.title}>
        {title}
      </AppText>
      <AppText color="mutedText" align="center">
        {description}
      </AppText>
    </View>
  );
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
        <VerificationHeading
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
          {sha256.replace(/.{8}(?!$)/g, '$& ')}
        </AppText>
      </Card>
    </>
  );
}

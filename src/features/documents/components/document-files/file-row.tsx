import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import type { IconName } from '@/components/icon/icon';
import { IconButton } from '@/components/icon-button/icon-button';
import { IconTile } from '@/components/icon-tile/icon-tile';
import { ListRow } from '@/components/list-row/list-row';
import type { Attachment } from '@/infrastructure/api/generated/schema';
import { useAppNavigation } from '@/infrastructure/navigation/use-app-navigation.hook';
import type { Tone } from '@/styles/theme';
import { useTheme, useThemedStyles } from '@/styles/theme.context';

import { createFileRowStyles } from './file-row.styles';
import { useSharePdf } from '../../hooks/use-share-pdf.hook';

interface FileRowProps {
  file: Attachment;
  icon: IconName;
  tone: Tone;
  title: string;
  subtitle: string;
}

export function FileRow({ file, icon, tone, title, subtitle }: FileRowProps) {
  const styles = useThemedStyles(createFileRowStyles);
  const { colors } = useTheme();
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const sharing = useSharePdf(file.id, file.fileName);

  return (
    <View style={styles.row}>
      <View style={styles.file}>
        <ListRow
          leading={<IconTile icon={icon} tone={tone} />}
          title={title}
          subtitle={subtitle}
          trailing={null}
          onPress={() => navigation.navigate('PdfViewer', { attachmentId: file.id, title: file.fileName })}
        />
      </View>
      {sharing.isRunning ? (
        <ActivityIndicator aria-label={t('states.loading')} color={colors.primary} style={styles.progress} />
      ) : (
        <IconButton icon="share-outline" label={t('pdf.files.share', { title })} onPress={sharing.run} />
      )}
    </View>
  );
}

export function PendingFileRow({ title }: { title: string }) {
  const { colors } = useTheme();
  const { t } = useTranslation();

  return (
    <View aria-live="polite">
      <ListRow
        leading={<IconTile icon="hourglass" />}
        title={title}
        subtitle={t('pdf.files.preparingDescription')}
        trailing={<ActivityIndicator aria-hidden color={colors.primary} />}
      />
    </View>
  );
}

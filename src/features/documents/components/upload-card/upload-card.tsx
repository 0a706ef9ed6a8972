import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RowGroup } from '@/components/card/card';
import { IconButton } from '@/components/icon-button/icon-button';
import { IconTile } from '@/components/icon-tile/icon-tile';
import { ListRow } from '@/components/list-row/list-row';
import { PageIntro } from '@/components/page-intro/page-intro';
import { ProgressBar } from '@/components/progress-bar/progress-bar';
import { ScreenScrollView } from '@/components/screen/screen';
import type { LocalFile } from '@/infrastructure/device/files/files.types';
import { formatFileSize } from '@/infrastructure/i18n/formatters';
import { useThemedStyles } from '@/styles/theme.context';

import { createUploadCardStyles } from './upload-card.styles';

interface UploadCardProps {
  file: LocalFile;
  /** A fraction from 0 to 1. */
  progress: number;
  onCancel: () => void;
}

export function UploadCard({ file, progress, onCancel }: UploadCardProps) {
  const styles = useThemedStyles(createUploadCardStyles);
  const { t } = useTranslation();
  const stage = progress < 1 ? t('common.uploading') : t('documents.upload.checking');

  return (
    <ScreenScrollView>
      <PageIntro
        icon="cloud-upload"
        tone="primary"
        title={t('documents.upload.progressTitle')}
        description={t('documents.upload.progressDescription')}
      />
      <RowGroup>
        <View>
          <ListRow
            title={file.name}
            subtitle={`${stage} · ${formatFileSize(file.sizeBytes)}`}
            leading={<IconTile icon="document-text" />}
            trailing={<IconButton icon="close" variant="muted" label={t('common.cancel')} onPress={onCancel} />}
          />
          <View style={styles.progress}>
            <ProgressBar label={stage} progress={progress} />
          </View>
        </View>
      </RowGroup>
    </ScreenScrollView>
  );
}

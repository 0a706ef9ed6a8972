import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AuthorizedImage } from '@/components/authorized-image/authorized-image';
import { StackHeader } from '@/components/header/header';
import { IconButton } from '@/components/icon-button/icon-button';
import { Screen } from '@/components/screen/screen';
import { getAttachmentContentPath, getAttachmentThumbnailPath } from '@/domains/attachments/attachments.service';
import type { ScreenProps } from '@/navigation/route-params';
import { themes } from '@/styles/theme';
import { ThemeContext } from '@/styles/theme.context';

import { ZoomableImage } from '../components/zoomable-image/zoomable-image';
import { useOpenAttachment } from '../hooks/use-open-attachment.hook';

export function PhotoViewerScreen({ route }: ScreenProps<'PhotoViewer'>) {
  const { attachment } = route.params;
  const { t } = useTranslation();
  const { shareAttachment, isDownloading } = useOpenAttachment();

  return (
    <ThemeContext value={themes.dark}>
      <StatusBar style="light" />
      <Screen
        background="grouped"
        header={
          <StackHeader
            title={attachment.fileName}
            actions={
              <IconButton
                icon="share-outline"
                label={t('common.share')}
                isDisabled={isDownloading}
                onPress={() => shareAttachment(attachment)}
              />
            }
          />
        }
      >
        <ZoomableImage>
          {/* The cached thumbnail shows until the full photo covers it. */}
          <AuthorizedImage
            path={getAttachmentThumbnailPath(attachment.id)}
            contentFit="contain"
            style={StyleSheet.absoluteFill}
          />
          <AuthorizedImage
            path={getAttachmentContentPath(attachment.id)}
            alt={t('chats.message.photo')}
            contentFit="contain"
            style={StyleSheet.absoluteFill}
          />
        </ZoomableImage>
      </Screen>
    </ThemeContext>
  );
}

import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AuthorizedImage } from '@/components/authorized-image/authorized-image';
import { StackHeader } from '@/components/header/header';
import { IconButton } from '@/components/icon-button/icon-button';
import { Notice } from '@/components/notice/notice';
import { Screen } from '@/components/screen/screen';
import { getAttachmentContentPath, getAttachmentThumbnailPath } from '@/domains/attachments/attachments.service';
import { selectIsOffline } from '@/infrastructure/realtime/connection.slice';
import { useAppSelector } from '@/infrastructure/store/store.hooks';
import type { ScreenProps } from '@/navigation/route-params';
import { themes } from '@/styles/theme';
import { ThemeContext } from '@/styles/theme.context';

import { ZoomableImage } from '../components/zoomable-image/zoomable-image';
import { useOpenAttachment } from '../hooks/use-open-attachment.hook';

export function PhotoViewerScreen({ route }: ScreenProps<'PhotoViewer'>) {
  const { attachment } = route.params;
  const { t } = useTranslation();
  const { shareAttachment, isDownloading } = useOpenAttachment();
  const isOffline = useAppSelector(selectIsOffline);
  const [hasFailed, setHasFailed] = useState(false);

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
        {hasFailed && (
          <Notice
            isBanner
            tone="warning"
            icon="alert-circle-outline"
            message={t('chats.message.photoFailed')}
            action={{ label: t('common.retry'), onPress: () => setHasFailed(false) }}
          />
        )}
        <ZoomableImage>
          {/* The cached thumbnail shows until the full photo covers it. */}
          <AuthorizedImage
            path={getAttachmentThumbnailPath(attachment.id)}
            contentFit="contain"
            style={StyleSheet.absoluteFill}
          />
          {!hasFailed && (
            <AuthorizedImage
              path={getAttachmentContentPath(attachment.id)}
              alt={t('chats.message.photo')}
              contentFit="contain"
              // Offline, the image loads again by itself on reconnect.
              onError={() => setHasFailed(!isOffline)}
              style={StyleSheet.absoluteFill}
            />
          )}
        </ZoomableImage>
      </Screen>
    </ThemeContext>
  );
}

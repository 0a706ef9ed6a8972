import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';

import { Button } from '@/components/button/button';
import { useAppServices } from '@/infrastructure/app-services';
import { useTheme, useThemedStyles } from '@/styles/theme.context';

import { createFieldEditorStyles } from './field-editor.styles';

interface PageImageProps {
  path: string;
  label: string;
  onPress: () => void;
}

export function PageImage({ path, label, onPress }: PageImageProps) {
  const styles = useThemedStyles(createFieldEditorStyles);
  const { colors } = useTheme();
  const { t } = useTranslation();
  const { apiUrl } = useAppServices();
  const [status, setStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');

  if (status === 'failed') {
    return (
      <View style={styles.pageImage}>
        <Button isCompact variant="secondary" label={t('pdf.viewer.retryPage')} onPress={() => setStatus('loading')} />
      </View>
    );
  }
  return (
    <Pressable accessible={false} onPress={onPress} style={styles.pageImage}>
      {status === 'loading' && <ActivityIndicator aria-label={t('states.loading')} color={colors.ink} />}
      <Image
        source={`${apiUrl}${path}`}
        accessibilityLabel={label}
        cachePolicy="memory"
        contentFit="fill"
        onLoad={() => setStatus('loaded')}
        onError={() => setStatus('failed')}
        style={StyleSheet.absoluteFill}
      />
    </Pressable>
  );
}

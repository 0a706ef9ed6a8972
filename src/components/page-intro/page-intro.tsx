import { View } from 'react-native';

import { AppText } from '@/components/app-text/app-text';
import type { IconName } from '@/components/icon/icon';
import { IconTile } from '@/components/icon-tile/icon-tile';
import type { Tone } from '@/styles/theme';
import { useThemedStyles } from '@/styles/theme.context';

import { createPageIntroStyles } from './page-intro.styles';

interface PageIntroProps {
  icon: IconName;
  tone: Tone;
  title: string;
  description: string;
}

export function PageIntro({ icon, tone, title, description }: PageIntroProps) {
  const styles = useThemedStyles(createPageIntroStyles);

  return (
    <View aria-live="polite" style={styles.intro}>
      <IconTile icon={icon} tone={tone} size={64} />
      <View style={styles.text}>
        <AppText role="heading" variant="heading" align="center">
          {title}
        </AppText>
        <AppText color="mutedText" align="center">
          {description}
        </AppText>
      </View>
    </View>
  );
}

import { View } from 'react-native';

import { AppText } from '@/components/app-text/app-text';
import { Icon, type IconName } from '@/components/icon/icon';
import { useThemedStyles } from '@/styles/theme.context';

import { createOrderFootnoteStyles } from './order-footnote.styles';

export function OrderFootnote({ icon, text }: { icon: IconName; text: string }) {
  const styles = useThemedStyles(createOrderFootnoteStyles);

  return (
    <View style={styles.footnote}>
      <Icon name={icon} size={18} color="mutedText" />
      <AppText variant="secondary" color="mutedText" style={styles.footnoteText}>
        {text}
      </AppText>
    </View>
  );
}

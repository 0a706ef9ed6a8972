import { View } from 'react-native';

import type { SignerSummary } from '@/infrastructure/api/generated/schema';
import { useThemedStyles } from '@/styles/theme.context';

import { createSigningProgressStyles } from './signing-progress.styles';

/** One segment for each signer. Decorative: the status label says the same in words. */
export function SigningProgress({ signers }: { signers: SignerSummary[] }) {
  const styles = useThemedStyles(createSigningProgressStyles);

  return (
    <View aria-hidden style={styles.track}>
      {signers.map((signer) => (
        <View key={signer.id} style={[styles.segment, styles[signer.status]]} />
      ))}
    </View>
  );
}

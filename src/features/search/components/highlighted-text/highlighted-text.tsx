import { Text } from 'react-native';

import type { SearchSegment } from '@/infrastructure/api/generated/schema';
import { useThemedStyles } from '@/styles/theme.context';

import { createHighlightedTextStyles } from './highlighted-text.styles';

/** Renders inside an `AppText`, whose type style it inherits. */
export function HighlightedText({ segments }: { segments: SearchSegment[] }) {
  const styles = useThemedStyles(createHighlightedTextStyles);

  return segments.map(({ text, isMatch }, index) =>
    isMatch ? (
      <Text key={index} testID="search-highlight" style={styles.match}>
        {text}
      </Text>
    ) : (
      text
    ),
  );
}

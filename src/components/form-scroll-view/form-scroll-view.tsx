import { createContext, useMemo, useRef, useState } from 'react';
import { ScrollView, type ScrollViewProps, type View } from 'react-native';

import { useTheme } from '@/styles/theme.context';

interface FormViewport {
  height: number;
  scrollIntoView: (field: View) => void;
}

export const FormViewportContext = createContext<FormViewport | null>(null);

/** Keeps the focused field visible while the keyboard shrinks the view. iOS does not do that for a multiline input. */
export function FormScrollView({ children, ...scrollViewProps }: ScrollViewProps) {
  const { spacing } = useTheme();
  const scrollViewRef = useRef<ScrollView>(null);
  const [height, setHeight] = useState(0);

  const viewport = useMemo<FormViewport>(
    () => ({
      height,
      scrollIntoView(field) {
        const container = scrollViewRef.current?.getNativeScrollRef();
        if (!container) return;
        const overflow = field.getBoundingClientRect().bottom + spacing.md - container.getBoundingClientRect().bottom;
        if (overflow > 0) scrollViewRef.current?.scrollTo({ y: container.scrollTop + overflow, animated: false });
      },
    }),
    [height, spacing],
  );

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      {...scrollViewProps}
    >
      <FormViewportContext value={viewport}>{children}</FormViewportContext>
    </ScrollView>
  );
}

import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactNode, use } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FormScrollView } from '@/components/form-scroll-view/form-scroll-view';
import { OfflineBanner } from '@/components/offline-banner/offline-banner';
import { MAX_FONT_SCALES } from '@/styles/theme';
import { useTheme, useThemedStyles } from '@/styles/theme.context';

import { createScreenStyles } from './screen.styles';

interface ScreenProps {
  header?: ReactNode;
  /** Stays above the keyboard and the home bar. Usually a `ScreenFooter`. */
  footer?: ReactNode;
  /** `grouped` is the background behind cards. */
  background?: 'plain' | 'grouped';
  offlineMessage?: string;
  children: ReactNode;
}

/** The frame of every screen: safe areas, the keyboard and the offline banner. */
export function Screen({ header, footer, background = 'plain', offlineMessage, children }: ScreenProps) {
  const styles = useThemedStyles(createScreenStyles);
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const bottomInset = use(BottomTabBarHeightContext) === undefined ? insets.bottom : 0;
  const backgroundColor = background === 'plain' ? colors.background : colors.groupedBackground;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={[styles.fill, { backgroundColor }]}
    >
      <View style={{ paddingTop: insets.top }}>{header}</View>
      <OfflineBanner message={offlineMessage} />
      <View style={styles.fill}>{children}</View>
      <View style={[Boolean(footer) && styles.footer, { paddingBottom: bottomInset }]}>{footer}</View>
    </KeyboardAvoidingView>
  );
}

/** The scrolling body of a form or a detail screen. */
export function ScreenScrollView({ children }: { children: ReactNode }) {
  const styles = useThemedStyles(createScreenStyles);

  return (
    <FormScrollView keyboardDismissMode="interactive" contentContainerStyle={styles.scrollContent}>
      {children}
    </FormScrollView>
  );
}

/** The screen's primary action, with an optional secondary one before it and `children` above both. */
export function ScreenFooter({
  primaryAction,
  secondaryAction,
  children,
}: {
  primaryAction: ReactNode;
  secondaryAction?: ReactNode;
  children?: ReactNode;
}) {
  const styles = useThemedStyles(createScreenStyles);
  const isStacked = useWindowDimensions().fontScale > MAX_FONT_SCALES.compact;

  return (
    <View style={styles.footerContent}>
      {children}
      <View style={isStacked ? styles.stackedActions : styles.actions}>
        {secondaryAction ? <View style={!isStacked && styles.secondaryAction}>{secondaryAction}</View> : null}
        <View style={!isStacked && styles.fill}>{primaryAction}</View>
      </View>
    </View>
  );
}

/** Gives a search field or a segmented control under the header the screen's margins. */
export function ScreenToolbar({ children }: { children: ReactNode }) {
  const styles = useThemedStyles(createScreenStyles);
  return <View style={styles.toolbar}>{children}</View>;
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, Pressable, StyleSheet, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Modal from 'react-native-modal';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/app-text/app-text';
import { FormScrollView } from '@/components/form-scroll-view/form-scroll-view';
import { useTheme, useThemedStyles } from '@/styles/theme.context';

import { createBottomSheetStyles } from './bottom-sheet.styles';
import { useSwipeToClose } from './use-swipe-to-close.hook';

interface BottomSheetProps {
  isOpen: boolean;
  onClose: () => void;
  /** Runs after the closing animation. iOS cannot present another sheet or a system picker before then. */
  onHidden?: () => void;
  title?: string;
  description?: ReactNode;
  /** Pass false for content that is a list of its own. */
  isScrollable?: boolean;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

export function BottomSheet({
  isOpen,
  onClose,
  onHidden,
  title,
  description,
  isScrollable = true,
  footer,
  children,
}: BottomSheetProps) {
  const styles = useThemedStyles(createBottomSheetStyles);
  const { motionDurationMs } = useTheme();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const durationMs = useReducedMotion() ? 1 : motionDurationMs;
  const swipe = useSwipeToClose(onClose);

  const header = title !== undefined && (
    <View style={[styles.header, !isScrollable && styles.listHeader]}>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      {description ? <AppText color="mutedText">{description}</AppText> : null}
    </View>
  );

  return (
    <Modal
      isVisible={isOpen}
      aria-label={title ?? t('common.more')}
      onBackButtonPress={onClose}
      onModalWillShow={Keyboard.dismiss}
      // `onModalHide` precedes the native dismissal, which only iOS reports and which it must finish first.
      onModalHide={() => Platform.OS !== 'ios' && onHidden?.()}
      onDismiss={() => Platform.OS === 'ios' && onHidden?.()}
      customBackdrop={<View style={styles.backdrop} />}
      backdropOpacity={0.6}
      animationInTiming={durationMs}
      animationOutTiming={durationMs}
      backdropTransitionInTiming={durationMs}
      backdropTransitionOutTiming={1}
      statusBarTranslucent
      style={styles.modal}
    >
      {/* On Android, a modal is outside the app's gesture root. */}
      <GestureHandlerRootView>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={[styles.container, { paddingTop: insets.top }]}
        >
          <Pressable role="button" aria-label={t('common.close')} onPress={onClose} style={StyleSheet.absoluteFill} />
          <GestureDetector gesture={swipe.gesture}>
            <Animated.View
              onAccessibilityEscape={onClose}
              style={[styles.sheet, !isScrollable && styles.tallSheet, { paddingBottom: insets.bottom }, swipe.style]}
            >
              <View style={styles.handle} />
              {isScrollable ? (
                <FormScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
                  {header}
                  {children}
                </FormScrollView>
              ) : (
                <>
                  {header}
                  {children}
                </>
              )}
              {footer ? <View style={styles.footer}>{footer}</View> : null}
            </Animated.View>
          </GestureDetector>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

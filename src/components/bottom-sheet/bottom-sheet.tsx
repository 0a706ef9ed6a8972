import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/app-text/app-text';
import { useTheme, useThemedStyles } from '@/styles/theme.context';

import { createBottomSheetStyles } from './bottom-sheet.styles';

interface BottomSheetProps {
  isOpen: boolean;
  onClose: () => void;
  /** Runs after the closing animation. iOS cannot present another sheet or a system picker before then. */
  onHidden?: () => void;
  title?: string;
  description?: ReactNode;
  /** Pass false for content that is a list of its own. */
  isScrollable?: boolean;
  children: ReactNode;
}

export function BottomSheet({
  isOpen,
  onClose,
  onHidden,
  title,
  description,
  isScrollable = true,
  children,
}: BottomSheetProps) {
  const styles = useThemedStyles(createBottomSheetStyles);
  const { motionDurationMs } = useTheme();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const durationMs = useReducedMotion() ? 1 : motionDurationMs;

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
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.container, { paddingTop: insets.top }]}
      >
        <Pressable role="button" aria-label={t('common.close')} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View
          onAccessibilityEscape={onClose}
          style={[styles.sheet, !isScrollable && styles.tallSheet, { paddingBottom: insets.bottom }]}
        >
          <View style={styles.handle} />
          {isScrollable ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              contentContainerStyle={styles.content}
            >
              {header}
              {children}
            </ScrollView>
          ) : (
            <>
              {header}
              {children}
            </>
          )}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

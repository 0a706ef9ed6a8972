import { createContext, type ReactNode, use, useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/app-text/app-text';
import { Icon } from '@/components/icon/icon';
import { getErrorMessage } from '@/infrastructure/i18n/error-messages';
import { useThemedStyles } from '@/styles/theme.context';

import { createToastProviderStyles } from './toast-provider.styles';

const DURATIONS_MS = { success: 2500, error: 5000 };

interface Toast {
  type: keyof typeof DURATIONS_MS;
  message: string;
}

interface ToastActions {
  showSuccess: (message: string) => void;
  /** Takes a caught error, or a message that is already translated. */
  showError: (error: unknown) => void;
}

const ToastContext = createContext<ToastActions | null>(null);

/** Feedback on a screen. A sheet covers toasts, so it shows an `InlineError` instead. */
export function useToast(): ToastActions {
  const actions = use(ToastContext);
  if (!actions) throw new Error('useToast needs a ToastProvider ancestor.');
  return actions;
}

export function ToastProvider({ children }: { children: ReactNode }) {
  const styles = useThemedStyles(createToastProviderStyles);
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast>();

  const actions = useMemo<ToastActions>(
    () => ({
      showSuccess: (message) => setToast({ type: 'success', message }),
      showError: (error) =>
        setToast({ type: 'error', message: typeof error === 'string' ? error : getErrorMessage(error) }),
    }),
    [],
  );

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(undefined), DURATIONS_MS[toast.type]);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={actions}>
      {children}
      {toast && (
        <Animated.View role="alert" entering={FadeIn} exiting={FadeOut} style={[styles.toast, { top: insets.top }]}>
          <Icon name={toast.type === 'error' ? 'alert-circle' : 'checkmark-circle'} color="background" />
          <AppText weight="medium" color="background" style={styles.message}>
            {toast.message}
          </AppText>
        </Animated.View>
      )}
    </ToastContext>
  );
}

import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { createContext, useContext, useEffect, useMemo, useState, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsOnline } from '../api/connectivity';
import { getErrorMessage } from '../api/errors';
import { Icon } from './Icon';
import { useTopOverlayId } from './overlayStack';
import { Text } from './Text';
import { createThemedStyles } from './theme';
import { radii, spacing } from './tokens';

const CONFIRMATION_DURATION_MS = 2500;
const ERROR_DURATION_MS = 5000;
const HEADER_CLEARANCE = 56;
const OFFLINE_BANNER_CLEARANCE = 36;

interface Toast {
  message: string;
  isError: boolean;
}

interface ToastActions {
  /** Confirms an action, such as "Copied". */
  showToast(message: string): void;
  /** Reports a failure. `error` is a message for the user, or a caught error. */
  showErrorToast(error: unknown): void;
}

const ToastContext = createContext<Toast | null>(null);
const ToastActionsContext = createContext<ToastActions | null>(null);

export function ToastProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<Toast | null>(null);
  const actions = useMemo<ToastActions>(
    () => ({
      showToast: message => setToast({ message, isError: false }),
      showErrorToast: error =>
        setToast({
          message: typeof error === 'string' ? error : getErrorMessage(error),
          isError: true,
        }),
    }),
    []
  );

  useEffect(() => {
    if (!toast) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs = toast.isError ? ERROR_DURATION_MS : CONFIRMATION_DURATION_MS;
    const timer = setTimeout(() => setToast(null), durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastActionsContext value={actions}>
      <ToastContext value={toast}>
        {children}
        <ToastOutlet />
      </ToastContext>
    </ToastActionsContext>
  );
}

export function useToast(): ToastActions {
  const actions = useContext(ToastActionsContext);
  if (!actions) {
    throw new Error('useToast must be called inside a ToastProvider');
  }
  return actions;
}

/** A native modal covers the app, so each overlay has an outlet and the top one shows the toast. */
export function ToastOutlet({ overlayId }: { overlayId?: string }) {
  const styles = useStyles();
  const toast = useContext(ToastContext);
  const insets = useSafeAreaInsets();
  const topOverlayId = useTopOverlayId();
  const clearance = HEADER_CLEARANCE + (useIsOnline() ? 0 : OFFLINE_BANNER_CLEARANCE);
  if (!toast || topOverlayId !== overlayId) {
    return null;
  }
  return (
    <View style={[styles.outlet, { top: insets.top + clearance }]}>
      <View role="status" style={styles.toast}>
        <Icon icon={toast.isError ? CircleAlert : CircleCheck} color="background" size={18} />
        <Text variant="secondaryStrong" color="background" style={styles.message}>
          {toast.message}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  outlet: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    borderRadius: radii.sheet,
    backgroundColor: colors.text,
  },
  message: { flexShrink: 1 },
}));

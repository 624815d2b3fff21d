import type { ReactNode } from 'react';
import { Animated, ScrollView, View } from 'react-native';

import { getErrorMessage } from '../api/errors';
import { Banner } from './Banner';
import { Button, type ButtonProps } from './Button';
import { Overlay, type OverlayProps } from './Overlay';
import { Text } from './Text';
import { createThemedStyles } from './theme';
import { radii, spacing } from './tokens';

interface DialogProps extends OverlayProps {
  title: string;
  message?: string;
  /** In reading order, with the main action last. They wrap when they do not fit in one row. */
  actions: ButtonProps[];
  children?: ReactNode;
}

/** While an action is loading the dialog cannot be left, since that would not cancel the action. */
export function Dialog({ title, message, actions, children, ...overlayProps }: DialogProps) {
  const styles = useStyles();
  const isBusy = actions.some(action => action.isLoading);
  const onDismiss = () => !isBusy && overlayProps.onDismiss();

  function renderContent(progress: Animated.Value) {
    const scale = progress.interpolate({ inputRange: [0, 1], outputRange: [0.95, 1] });
    return (
      <Animated.View
        onAccessibilityEscape={onDismiss}
        style={[styles.dialog, { opacity: progress, transform: [{ scale }] }]}
      >
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {message !== undefined && (
            <Text variant="row" color="textMuted">
              {message}
            </Text>
          )}
          {children}
          <View style={styles.actions}>
            {actions.map(action => (
              <Button
                key={action.label}
                isDisabled={isBusy && !action.isLoading}
                {...action}
                style={styles.action}
              />
            ))}
          </View>
        </ScrollView>
      </Animated.View>
    );
  }

  return (
    <Overlay {...overlayProps} onDismiss={onDismiss} label={title} renderContent={renderContent} />
  );
}

interface ConfirmDialogProps extends OverlayProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm(): void;
  isLoading?: boolean;
  /** The failure of the confirmed action, shown in the dialog. */
  error?: unknown;
}

/** Asks before an action that deletes or ends something. */
export function ConfirmDialog({
  confirmLabel,
  cancelLabel = 'Cancel',
  onConfirm,
  isLoading,
  error,
  ...dialogProps
}: ConfirmDialogProps) {
  return (
    <Dialog
      {...dialogProps}
      actions={[
        { label: cancelLabel, variant: 'secondary', onPress: dialogProps.onDismiss },
        {
          label: confirmLabel,
          variant: 'danger',
          isLoading,
          onPress: onConfirm,
        },
      ]}
    >
      {!!error && <Banner isAnnounced message={getErrorMessage(error)} />}
    </Dialog>
  );
}

const useStyles = createThemedStyles(colors => ({
  dialog: {
    width: '88%',
    maxWidth: 420,
    maxHeight: '88%',
    margin: 'auto',
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.md, padding: 20 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.sm },
  action: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
}));

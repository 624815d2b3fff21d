import { useEffect, useRef, type ReactNode } from 'react';
import { Animated, Modal, Pressable, StyleSheet } from 'react-native';

import { KeyboardSafeView } from './KeyboardSafeView';
import { useOverlayTransition } from './overlayStack';
import { createThemedStyles } from './theme';
import { ToastOutlet } from './Toast';

export interface OverlayProps {
  isVisible: boolean;
  /** Called on a tap outside, Android's back button and the screen reader's escape gesture. */
  onDismiss(): void;
  /** Called once the overlay has left the screen; open a system picker or share sheet from here. */
  onClosed?(): void;
}

interface OverlayFrameProps extends OverlayProps {
  label: string;
  renderContent(progress: Animated.Value): ReactNode;
}

/** The modal window, scrim and transition that Sheet and Dialog share. */
export function Overlay({
  isVisible,
  onDismiss,
  onClosed,
  label,
  renderContent,
}: OverlayFrameProps) {
  const styles = useStyles();
  const { id, isMounted, progress } = useOverlayTransition(isVisible, onClosed);

  // Callers clear their data when they hide an overlay, so the exit shows the last visible content.
  const lastContent = useRef<ReactNode>(null);
  const content = isVisible ? renderContent(progress) : lastContent.current;
  useEffect(() => {
    lastContent.current = content;
  });

  if (!isMounted) {
    return null;
  }
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      onRequestClose={onDismiss}
    >
      <Animated.View style={[styles.scrim, { opacity: progress }]} />
      <KeyboardSafeView style={!isVisible && styles.inert}>
        <Pressable
          role="button"
          aria-label="Dismiss"
          onPress={() => onDismiss()}
          style={StyleSheet.absoluteFill}
        />
        {content}
      </KeyboardSafeView>
      <ToastOutlet overlayId={id} />
    </Modal>
  );
}

const useStyles = createThemedStyles(colors => ({
  scrim: { ...StyleSheet.absoluteFill, backgroundColor: colors.scrim },
  inert: { pointerEvents: 'none' },
}));

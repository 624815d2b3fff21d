import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Button } from './Button';
import { Icon, type IconComponent } from './Icon';
import { useIsLargeText } from './largeText';
import { Text } from './Text';
import { useTheme } from './theme';
import { radii, sizes, spacing } from './tokens';
import { tones, type Tone } from './tones';

interface BannerProps {
  message: string;
  tone?: Tone;
  icon?: IconComponent;
  action?: { label: string; onPress(): void };
  /** Reads the message aloud, for the result of the user's own action. iOS has no live regions. */
  isAnnounced?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** An inline notice with an optional action, such as Retry. */
export function Banner({
  message,
  tone = 'danger',
  icon,
  action,
  isAnnounced = false,
  style,
}: BannerProps) {
  const { colors } = useTheme();
  const { foreground, background } = tones[tone];
  const isLargeText = useIsLargeText();
  const isProblem = tone === 'danger' || tone === 'warning';

  useEffect(() => {
    if (isAnnounced) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [isAnnounced, message]);

  return (
    <View
      style={[
        styles.banner,
        isLargeText && styles.stacked,
        { backgroundColor: colors[background] },
        style,
      ]}
    >
      <Icon icon={icon ?? (isProblem ? CircleAlert : Info)} color={foreground} />
      <Text
        role={isProblem ? 'alert' : undefined}
        aria-live={isAnnounced ? undefined : 'polite'}
        variant="secondary"
        style={styles.message}
      >
        {message}
      </Text>
      {action && (
        <Button
          variant="text"
          isCompact
          style={isLargeText ? styles.stackedAction : styles.action}
          {...action}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: sizes.touchTarget,
    paddingHorizontal: sizes.rowPadding,
    borderRadius: radii.control,
  },
  message: { flex: 1, paddingVertical: spacing.md },
  stacked: { flexWrap: 'wrap', rowGap: 0 },
  stackedAction: { width: '100%', justifyContent: 'flex-end', paddingTop: 0 },
  action: { maxWidth: '40%', marginEnd: -spacing.sm },
});

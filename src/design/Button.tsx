import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, type IconComponent } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { useTheme } from './theme';
import { radii, sizes, spacing, type ColorName } from './tokens';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  primary: { fill: 'accent', outline: 'accent', content: 'onAccent' },
  secondary: { fill: 'transparent', outline: 'border', content: 'text' },
  danger: { fill: 'danger', outline: 'danger', content: 'onAccent' },
  text: { fill: 'transparent', outline: 'transparent', content: 'accent' },
  muted: { fill: 'transparent', outline: 'transparent', content: 'textMuted' },
} as const satisfies Record<string, Record<'fill' | 'outline' | 'content', ColorName>>;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANT_COLORS;
  icon?: IconComponent;
  isCompact?: boolean;
  isPill?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers. */
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact = false,
  isPill = false,
  isLoading = false,
  isDisabled = false,
  'aria-label': accessibleName = label,
  style,
}: ButtonProps) {
  const { colors } = useTheme();
  const { fill, outline, content } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibleName}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        { backgroundColor: colors[fill], borderColor: colors[outline] },
        isCompact && styles.compact,
        outline === 'transparent' && styles.borderless,
        isPill && styles.pill,
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isLoading ? <Spinner color={content} /> : icon && <Icon icon={icon} color={content} />}
      <Text
        variant={isCompact ? 'secondaryStrong' : 'rowStrong'}
        color={content}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    minWidth: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  compact: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
  borderless: { borderWidth: 0, paddingHorizontal: spacing.sm },
  pill: { borderRadius: radii.pill, paddingHorizontal: spacing.xl },
  disabled: { opacity: 0.45 },
  label: { flexShrink: 1 },
});

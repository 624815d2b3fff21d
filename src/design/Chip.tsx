import { Pressable, View } from 'react-native';

import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { createThemedStyles } from './theme';
import { radii, sizes, spacing } from './tokens';

interface ChipProps {
  label: string;
  onPress(): void;
  icon?: IconComponent;
  trailingIcon?: IconComponent;
  /** When given, the chip is a radio button; otherwise it is a plain button. */
  isSelected?: boolean;
  'aria-label'?: string;
}

/** A 34 dp chip inside a full-height touch target. */
export function Chip({
  label,
  onPress,
  icon,
  trailingIcon,
  isSelected,
  'aria-label': accessibleName = label,
}: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'onAccent' : 'textMuted';
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={accessibleName}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, pressed && styles.pressed]}
    >
      <View style={[styles.chip, isSelected && styles.selected]}>
        {icon && <Icon icon={icon} color={color} size={16} />}
        <Text variant="secondaryStrong" color={color}>
          {label}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} color={color} size={16} />}
      </View>
    </Pressable>
  );
}

const useStyles = createThemedStyles(colors => ({
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: 'center' },
  pressed: { opacity: 0.55 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.border,
  },
  selected: { backgroundColor: colors.accent, borderColor: colors.accent },
}));

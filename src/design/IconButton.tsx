import { StyleSheet, View } from 'react-native';

import { Icon, type IconComponent } from './Icon';
import { Spinner } from './Spinner';
import { useTheme } from './theme';
import { radii, sizes, type ColorName } from './tokens';
import { Touchable, type TouchableProps } from './Touchable';

const DISC_SIZE = 36;

interface IconButtonProps extends Omit<TouchableProps, 'children' | 'disabled'> {
  icon: IconComponent;
  /** The accessible name. */
  label: string;
  color?: ColorName;
  /** Draws a disc of this colour behind the icon. */
  backgroundColor?: ColorName;
  iconSize?: number;
  isFilled?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  color = 'textMuted',
  backgroundColor = 'transparent',
  iconSize = 22,
  isFilled,
  isLoading = false,
  isDisabled = false,
  style,
  ...props
}: IconButtonProps) {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled || isLoading}
      style={[styles.button, isDisabled && styles.disabled, style]}
      {...props}
    >
      <View style={[styles.disc, { backgroundColor: colors[backgroundColor] }]}>
        {isLoading ? (
          <Spinner color={color} />
        ) : (
          <Icon icon={icon} color={color} size={iconSize} isFilled={isFilled} />
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  disabled: { opacity: 0.5 },
});

import type { ComponentProps, ReactNode } from 'react';
import type { PressableProps, StyleProp, ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { useTheme } from './theme';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children'> {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control: a button with the platform's pressed state, clipped to its radius. */
export function Touchable({ children, disabled, ...props }: TouchableProps) {
  const { colors } = useTheme();
  return (
    <TouchableRipple
      role="button"
      borderless
      rippleColor={colors.pressed}
      underlayColor={colors.pressed}
      disabled={disabled ?? false}
      {...(props as Partial<ComponentProps<typeof TouchableRipple>>)}
    >
      <>{children}</>
    </TouchableRipple>
  );
}

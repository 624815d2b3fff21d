import type { ComponentType } from 'react';
import { View } from 'react-native';

import { useTheme } from './theme';
import { sizes, type ColorName } from './tokens';

/** A default export of `lucide-react-native/icons/*`. */
export type IconComponent = ComponentType<{ size?: number; color?: string; fill?: string }>;

interface IconProps {
  icon: IconComponent;
  color?: ColorName;
  size?: number;
  isFilled?: boolean;
}

/** A decorative icon; the control around it carries the accessible name. */
export function Icon({ icon: Glyph, color = 'textMuted', size = sizes.icon, isFilled }: IconProps) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Glyph size={size} color={colors[color]} fill={isFilled ? colors[color] : 'none'} />
    </View>
  );
}

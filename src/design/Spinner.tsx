import { ActivityIndicator } from 'react-native';

import { useTheme } from './theme';
import type { ColorName } from './tokens';

interface SpinnerProps {
  label?: string;
  color?: ColorName;
  size?: 'small' | 'large';
}

export function Spinner({ label = 'Loading', color = 'accent', size = 'small' }: SpinnerProps) {
  const { colors } = useTheme();
  return <ActivityIndicator aria-label={label} color={colors[color]} size={size} />;
}

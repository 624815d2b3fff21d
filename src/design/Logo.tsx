import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { useTheme } from './theme';

/** The letter L around the square that ends a proof. */
export function Logo({ size = 56 }: { size?: number }) {
  const { colors } = useTheme();
  return (
    <View accessible role="img" aria-label="Lemma" style={{ width: size, height: size }}>
      <Svg width={size} height={size} viewBox="0 0 56 56">
        <Rect width={56} height={56} rx={16} fill={colors.brand} />
        <Path
          d="M18 16v22h22"
          fill="none"
          stroke={colors.onBrand}
          strokeWidth={6}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        <Rect x={28} y={17} width={12} height={12} rx={3} fill={colors.onBrand} />
      </Svg>
    </View>
  );
}

import { useQuery } from '@tanstack/react-query';
import { useWindowDimensions, View, type StyleProp, type ViewStyle } from 'react-native';

import { queryKeys } from '../api';
import { useUser } from '../auth';
import {
  Badge,
  createPanelStyle,
  createThemedStyles,
  MAX_FONT_SCALE,
  sizes,
  spacing,
  Text,
  Touchable,
  typography,
  useIsLargeText,
} from '../design';
import { useAppNavigation } from '../navigation';
import { useServices, type AdPlacement } from '../services';

const LINE_COUNT = 2;

interface AdBannerProps {
  placement: AdPlacement;
  /** For margins, which disappear together with the banner on the Premium plan. */
  style?: StyleProp<ViewStyle>;
}

/** An ad for free users. Its height is the same while it loads and if it fails, so nothing moves. */
export function AdBanner({ placement, style }: AdBannerProps) {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { ads } = useServices();
  const { fontScale } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const isFreePlan = useUser().plan === 'free';
  const { data: result } = useQuery({
    queryKey: queryKeys.ad(placement),
    queryFn: () => ads.loadAd(placement),
    enabled: isFreePlan,
  });

  if (!isFreePlan) {
    return null;
  }
  const lineHeight = typography.secondary.lineHeight * Math.min(fontScale, MAX_FONT_SCALE);
  return (
    <View style={[{ height: LINE_COUNT * lineHeight + spacing.sm }, style]}>
      {result?.status === 'loaded' && (
        <Touchable
          aria-label={`Ad: ${result.ad.text}. ${result.ad.actionLabel}`}
          onPress={() => navigation.navigate('Paywall')}
          style={styles.banner}
        >
          <Badge label="Ad" />
          <Text
            variant="secondary"
            color="textMuted"
            numberOfLines={LINE_COUNT}
            style={styles.text}
          >
            {result.ad.text}
          </Text>
          {!isLargeText && (
            <Text variant="secondaryStrong" color="accent">
              {result.ad.actionLabel}
            </Text>
          )}
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  banner: {
    ...createPanelStyle(colors),
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: sizes.rowPadding,
  },
  text: { flex: 1 },
}));

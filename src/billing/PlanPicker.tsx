import CircleCheck from 'lucide-react-native/icons/circle-check';
import { View } from 'react-native';

import {
  Banner,
  createPanelStyle,
  createThemedStyles,
  fonts,
  Icon,
  radii,
  sizes,
  Skeleton,
  SkeletonGroup,
  spacing,
  Text,
  Touchable,
  useIsLargeText,
} from '../design';
import type { BillingPlan } from '../services';
import { formatPrice, getSavingPercentage, INTERVAL_NAMES } from './prices';
import { usePlans } from './queries';

const CARD_HEIGHT = 96;

interface PlanPickerProps {
  selectedPlan: BillingPlan | undefined;
  onSelect(plan: BillingPlan): void;
}

export function PlanPicker({ selectedPlan, onSelect }: PlanPickerProps) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const { data: plans, error, refetch } = usePlans();

  if (!plans) {
    return error ? (
      <Banner message="Couldn't load the prices." action={{ label: 'Retry', onPress: refetch }} />
    ) : (
      <SkeletonGroup label="Loading prices" style={styles.cards}>
        <Skeleton height={CARD_HEIGHT} radius={radii.panel} style={styles.cardSize} />
        <Skeleton height={CARD_HEIGHT} radius={radii.panel} style={styles.cardSize} />
      </SkeletonGroup>
    );
  }
  if (plans.length === 0) {
    return (
      <Banner
        tone="accent"
        message="Purchases aren't available yet. Your free questions and images come back every day."
      />
    );
  }
  return (
    <View
      role="radiogroup"
      aria-label="Plan"
      style={isLargeText ? styles.stackedCards : styles.cards}
    >
      {plans.map(plan => {
        const isSelected = plan.id === selectedPlan?.id;
        const savingPercentage = getSavingPercentage(plan, plans);
        return (
          <Touchable
            key={plan.id}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(plan)}
            style={[
              !isLargeText && styles.cardSize,
              styles.card,
              isSelected && styles.selectedCard,
            ]}
          >
            <View style={styles.cardHeader}>
              <Text variant="secondary" color="textMuted">
                {INTERVAL_NAMES[plan.interval]}
              </Text>
              {isSelected && <Icon icon={CircleCheck} color="accent" size={18} />}
            </View>
            <Text variant="heading" style={styles.price}>
              {formatPrice(plan)}
            </Text>
            <Text variant="caption" color={savingPercentage > 0 ? 'accent' : 'textSubtle'}>
              {savingPercentage > 0 ? `Save ${savingPercentage}%` : 'Cancel anytime'}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  cards: { flexDirection: 'row', gap: spacing.md },
  stackedCards: { gap: spacing.md },
  cardSize: { flex: 1, minHeight: CARD_HEIGHT },
  card: { ...createPanelStyle(colors), justifyContent: 'center', padding: sizes.rowPadding },
  // The padding offsets the thicker border, so that the text does not move.
  selectedCard: {
    padding: sizes.rowPadding - 1,
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.accentContainer,
  },
  cardHeader: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  price: { fontFamily: fonts.bold },
}));

import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useUser } from '../auth';
import { CheckoutFooter, PlanComparison, PlanPicker, RestoreButton, usePlans } from '../billing';
import { Logo, Screen, ScreenHeader, spacing, Text, useToast } from '../design';
import type { ScreenProps } from '../navigation';
import type { BillingPlan } from '../services';

export function PaywallScreen({ navigation }: ScreenProps<'Paywall'>) {
  const { plan, isAnonymous } = useUser();
  const isFocused = useIsFocused();
  const { showToast } = useToast();
  const { data: plans } = usePlans();
  const [chosenPlan, setChosenPlan] = useState<BillingPlan>();
  const selectedPlan = chosenPlan ?? plans?.[0];

  // The server decides the plan, so this follows the user and not the store's result.
  useEffect(() => {
    if (plan === 'premium' && isFocused) {
      showToast('You have Lemma Premium');
      navigation.goBack();
    }
  }, [plan, isFocused, navigation, showToast]);

  return (
    <Screen
      isScrollable
      contentStyle={styles.content}
      header={
        <ScreenHeader
          variant="close"
          actions={selectedPlan && <RestoreButton label="Restore" variant="text" isCompact />}
        />
      }
      footer={selectedPlan && <CheckoutFooter plan={selectedPlan} />}
    >
      <Logo size={44} />
      <Text role="heading" variant="title">
        Lemma Premium
      </Text>
      <Text color="textMuted" style={styles.subtitle}>
        More room to think, every day.
      </Text>
      <PlanComparison />
      <PlanPicker selectedPlan={selectedPlan} onSelect={setChosenPlan} />
      {selectedPlan && isAnonymous && (
        <Text variant="secondary" color="textSubtle">
          You're a guest. Create an account in Settings to use Premium on your other devices too.
        </Text>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  subtitle: { marginTop: -spacing.sm, marginBottom: spacing.xs },
});

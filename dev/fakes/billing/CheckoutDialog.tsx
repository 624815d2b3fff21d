import { Modal, StyleSheet, useColorScheme, View } from 'react-native';

import { formatPrice, INTERVAL_NAMES } from '../../../src/billing/prices';
import {
  Badge,
  Button,
  ColorSchemeProvider,
  palettes,
  Panel,
  spacing,
  Text,
} from '../../../src/design';
import type { BillingPlan } from '../../../src/services';
import type { CheckoutOutcome } from './FakeBillingService';

interface CheckoutDialogProps {
  plan: BillingPlan;
  onClose(outcome: CheckoutOutcome): void;
}

/** Stands in for the store's payment sheet. */
export function CheckoutDialog({ plan, onClose }: CheckoutDialogProps) {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <ColorSchemeProvider scheme={scheme}>
      <Modal transparent aria-label="Test checkout" onRequestClose={() => onClose('cancelled')}>
        <View style={[styles.scrim, { backgroundColor: palettes[scheme].scrim }]}>
          <Panel style={styles.panel}>
            <View style={styles.header}>
              <Text role="heading" variant="heading">
                Test checkout
              </Text>
              <Badge label="No charge" tone="warning" />
            </View>
            <Text color="textMuted">
              {`Lemma Premium, ${INTERVAL_NAMES[plan.interval].toLowerCase()}`}
            </Text>
            <Button label={`Pay ${formatPrice(plan)}`} onPress={() => onClose('purchased')} />
            <Button
              label="Decline payment"
              variant="secondary"
              onPress={() => onClose('declined')}
            />
            <Button label="Cancel" variant="muted" onPress={() => onClose('cancelled')} />
          </Panel>
        </View>
      </Modal>
    </ColorSchemeProvider>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
  panel: { width: '100%', maxWidth: 420, gap: spacing.md },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});

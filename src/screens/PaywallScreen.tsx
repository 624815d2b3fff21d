import { Screen, ScreenHeader } from '../design';

export function PaywallScreen() {
  return <Screen header={<ScreenHeader title="Lemma Premium" />} />;
}

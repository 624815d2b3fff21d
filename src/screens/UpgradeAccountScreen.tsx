import { Screen, ScreenHeader } from '../design';

export function UpgradeAccountScreen() {
  return <Screen header={<ScreenHeader title="Create account" />} />;
}

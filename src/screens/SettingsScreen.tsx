import { Screen, ScreenHeader } from '../design';

export function SettingsScreen() {
  return <Screen header={<ScreenHeader title="Settings" />} />;
}

import { Screen, ScreenHeader } from '../design';

export function HelpScreen() {
  return <Screen header={<ScreenHeader title="Help" />} />;
}

import { Screen, ScreenHeader } from '../design';
import {
  AccountCard,
  AccountSection,
  PreferencesSection,
  PreviewFeaturesSection,
} from '../settings';

export function SettingsScreen() {
  return (
    <Screen isScrollable header={<ScreenHeader title="Settings" />}>
      <AccountCard />
      <PreferencesSection />
      <PreviewFeaturesSection />
      <AccountSection />
    </Screen>
  );
}

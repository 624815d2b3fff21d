import { Screen, ScreenHeader } from '../design';

export function SignUpScreen() {
  return <Screen header={<ScreenHeader title="Create account" />} />;
}

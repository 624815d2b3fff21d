import { Screen, ScreenHeader } from '../design';

export function ForgotPasswordScreen() {
  return <Screen header={<ScreenHeader title="Reset password" />} />;
}

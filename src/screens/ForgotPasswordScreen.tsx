import KeyRound from 'lucide-react-native/icons/key-round';
import MailCheck from 'lucide-react-native/icons/mail-check';
import { useState } from 'react';

import { AuthLayout, NewPasswordForm, ResetRequestForm } from '../auth';
import { IconTile } from '../design';
import type { ScreenProps } from '../navigation';

export function ForgotPasswordScreen({ route }: ScreenProps<'ForgotPassword'>) {
  const [email, setEmail] = useState(route.params?.email ?? '');
  const [isCodeSent, setIsCodeSent] = useState(false);

  function showCodeStep(recipient: string) {
    setEmail(recipient);
    setIsCodeSent(true);
  }

  if (isCodeSent) {
    return (
      <AuthLayout
        emblem={<IconTile icon={MailCheck} size={56} />}
        title="Check your email"
        subtitle={`If ${email} has an account, a code is on its way. It works for 15 minutes.`}
      >
        <NewPasswordForm email={email} onChangeEmail={() => setIsCodeSent(false)} />
      </AuthLayout>
    );
  }
  return (
    <AuthLayout
      emblem={<IconTile icon={KeyRound} size={56} />}
      title="Reset your password"
      subtitle="Enter your email and we'll send you a code."
    >
      <ResetRequestForm initialEmail={email} onSent={showCodeStep} />
    </AuthLayout>
  );
}

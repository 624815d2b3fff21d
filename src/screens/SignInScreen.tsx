import { AiDisclosure, AuthLayout, SignInForm } from '../auth';
import { Logo } from '../design';

export function SignInScreen() {
  return (
    <AuthLayout
      isRoot
      emblem={<Logo />}
      title={'Work it out\nwith Lemma'}
      subtitle="Type it, snap it or say it. Get clear steps and math that has been checked."
    >
      <SignInForm />
      <AiDisclosure />
    </AuthLayout>
  );
}

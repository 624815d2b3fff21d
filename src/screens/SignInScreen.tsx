import { AiDisclosure, AuthLayout, SignInForm } from '../auth';
import { Logo } from '../design';
import type { ScreenProps } from '../navigation';

export function SignInScreen({ route }: ScreenProps<'SignIn'>) {
  return (
    <AuthLayout
      isRoot
      emblem={<Logo />}
      title={'Work it out\nwith Lemma'}
      subtitle="Type it, snap it or say it. Get clear steps and math that has been checked."
    >
      <SignInForm initialEmail={route.params?.email} />
      <AiDisclosure />
    </AuthLayout>
  );
}

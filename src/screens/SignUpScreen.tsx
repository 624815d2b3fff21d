import { AiDisclosure, AuthLayout, RegistrationForm } from '../auth';
import { Logo } from '../design';
import type { ScreenProps } from '../navigation';

export function SignUpScreen({ navigation, route }: ScreenProps<'SignUp'>) {
  return (
    <AuthLayout
      emblem={<Logo />}
      title="Create your account"
      subtitle="It's free, and your chats are saved on every device where you sign in."
    >
      <RegistrationForm
        initialEmail={route.params?.email}
        onSignIn={email => navigation.popTo('SignIn', { email })}
      />
      <AiDisclosure />
    </AuthLayout>
  );
}

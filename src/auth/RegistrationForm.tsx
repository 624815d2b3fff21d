import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';

import { useApi } from '../api';
import { Button } from '../design';
import { AuthErrorBanner } from './AuthErrorBanner';
import { EmailField, NewPasswordField } from './FormFields';
import { signUpSchema } from './formSchemas';
import { IdentityButtons } from './IdentityButtons';
import { useSession } from './SessionProvider';
import { useAuthentication } from './useAuthentication';

interface RegistrationFormProps {
  initialEmail?: string;
  /** Called when the user chooses to sign in to the account that already has `email`. */
  onSignIn(email: string): void;
}

/** Creates an account. For a signed-in guest, it upgrades theirs. */
export function RegistrationForm({ initialEmail = '', onSignIn }: RegistrationFormProps) {
  const api = useApi();
  const authentication = useAuthentication();
  const path = useSession().session ? '/auth/upgrade' : '/auth/signup';
  const { control, handleSubmit, setFocus, getValues } = useForm({
    resolver: zodResolver(signUpSchema),
    defaultValues: { email: initialEmail, password: '' },
  });
  const submit = handleSubmit(body =>
    authentication.authenticate('email', () => api.post(path, { body }))
  );

  return (
    <>
      <AuthErrorBanner
        error={authentication.error}
        onRetry={() => authentication.retry(submit)}
        onSignIn={() => onSignIn(getValues('email'))}
      />
      <EmailField control={control} name="email" onSubmitEditing={() => setFocus('password')} />
      <NewPasswordField control={control} name="password" onSubmitEditing={() => submit()} />
      <Button label="Create account" onPress={submit} {...authentication.getButtonState('email')} />
      <IdentityButtons authentication={authentication} />
    </>
  );
}

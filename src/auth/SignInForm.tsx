import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { getErrorCodeMessage, useApi } from '../api';
import { Banner, Button, spacing } from '../design';
import { useAppNavigation } from '../navigation';
import { AuthErrorBanner } from './AuthErrorBanner';
import { EmailField, PasswordField } from './FormFields';
import { signInSchema } from './formSchemas';
import { IdentityButtons } from './IdentityButtons';
import { LinkRow } from './LinkRow';
import { useSession } from './SessionProvider';
import { useAuthentication } from './useAuthentication';

/** A change of `initialEmail` resets the fields. */
export function SignInForm({ initialEmail = '' }: { initialEmail?: string }) {
  const api = useApi();
  const navigation = useAppNavigation();
  const { signOutReason } = useSession();
  const authentication = useAuthentication();
  const { authenticate, getButtonState, error, retry } = authentication;
  const { control, handleSubmit, setFocus, getValues } = useForm({
    resolver: zodResolver(signInSchema),
    values: { email: initialEmail, password: '' },
  });
  const submit = handleSubmit(body =>
    authenticate('email', () => api.post('/auth/login', { body }))
  );

  return (
    <>
      {signOutReason === 'expired' && !error && (
        <Banner tone="accent" message={getErrorCodeMessage('session_expired')} />
      )}
      <AuthErrorBanner error={error} onRetry={() => retry(submit)} />
      <EmailField control={control} name="email" onSubmitEditing={() => setFocus('password')} />
      <PasswordField control={control} name="password" onSubmitEditing={() => submit()} />
      <Button label="Sign in" onPress={submit} {...getButtonState('email')} />
      <LinkRow>
        <Button
          variant="text"
          isCompact
          label="Create account"
          onPress={() => navigation.navigate('SignUp', { email: getValues('email') })}
        />
        <Button
          variant="text"
          isCompact
          label="Forgot password?"
          onPress={() => navigation.navigate('ForgotPassword', { email: getValues('email') })}
        />
      </LinkRow>
      <IdentityButtons authentication={authentication} />
      <Button
        variant="muted"
        label="Continue as guest"
        onPress={() => authenticate('guest', () => api.post('/auth/guest'))}
        style={styles.guestButton}
        {...getButtonState('guest')}
      />
    </>
  );
}

const styles = StyleSheet.create({
  guestButton: { marginVertical: -spacing.xs },
});

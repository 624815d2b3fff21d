import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import Hash from 'lucide-react-native/icons/hash';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { useApi } from '../api';
import { Button, spacing, Text, useToast } from '../design';
import { AuthErrorBanner } from './AuthErrorBanner';
import { EmailField, FormField, NewPasswordField } from './FormFields';
import { RESET_CODE_LENGTH, resetRequestSchema, resetSchema } from './formSchemas';
import { LinkRow } from './LinkRow';
import { useAuthentication } from './useAuthentication';

function useCodeRequest() {
  const api = useApi();
  return useMutation({
    mutationFn: (email: string) => api.post('/auth/password-reset', { body: { email } }),
  });
}

interface ResetRequestFormProps {
  initialEmail: string;
  onSent(email: string): void;
}

export function ResetRequestForm({ initialEmail, onSent }: ResetRequestFormProps) {
  const { mutate, isPending, error } = useCodeRequest();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(resetRequestSchema),
    defaultValues: { email: initialEmail },
  });
  const submit = handleSubmit(({ email }) => {
    if (!isPending) {
      mutate(email, { onSuccess: () => onSent(email) });
    }
  });

  return (
    <>
      <AuthErrorBanner error={error} onRetry={submit} />
      <EmailField
        control={control}
        name="email"
        enterKeyHint="send"
        onSubmitEditing={() => submit()}
      />
      <Button label="Send code" isLoading={isPending} onPress={submit} />
      <Text variant="secondary" color="textSubtle" align="center" style={styles.note}>
        If you signed up with Apple or Google, go back and use that button instead.
      </Text>
    </>
  );
}

interface NewPasswordFormProps {
  email: string;
  onChangeEmail(): void;
}

export function NewPasswordForm({ email, onChangeEmail }: NewPasswordFormProps) {
  const api = useApi();
  const { showToast, showErrorToast } = useToast();
  const codeRequest = useCodeRequest();
  const { authenticate, getButtonState, error } = useAuthentication();
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(resetSchema),
    defaultValues: { code: '', password: '' },
  });
  const submit = handleSubmit(values =>
    authenticate('email', async () => {
      const body = { email, ...values };
      const session = await api.post('/auth/password-reset/confirm', { body });
      showToast('Password changed');
      return session;
    })
  );

  function resendCode() {
    codeRequest.mutate(email, {
      onSuccess: () => showToast('New code sent'),
      onError: requestError => showErrorToast(requestError),
    });
  }

  return (
    <>
      <AuthErrorBanner error={error} onRetry={submit} />
      <FormField
        control={control}
        name="code"
        label={`${RESET_CODE_LENGTH}-digit code`}
        icon={Hash}
        inputMode="numeric"
        autoComplete="one-time-code"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <NewPasswordField
        control={control}
        name="password"
        label="New password"
        onSubmitEditing={() => submit()}
      />
      <Button label="Change password" onPress={submit} {...getButtonState('email')} />
      <LinkRow>
        <Button
          variant="text"
          isCompact
          label="Send a new code"
          isLoading={codeRequest.isPending}
          onPress={resendCode}
        />
        <Button variant="text" isCompact label="Change email" onPress={onChangeEmail} />
      </LinkRow>
    </>
  );
}

const styles = StyleSheet.create({
  note: { marginTop: spacing.sm },
});

import WifiOff from 'lucide-react-native/icons/wifi-off';

import { getErrorMessage, hasErrorCode, isConnectionError } from '../api';
import { Banner } from '../design';
import { useOpenArticle } from '../help';
import { INVALID_EMAIL_MESSAGE } from './formSchemas';

interface AuthErrorBannerProps {
  error: unknown;
  onRetry(): void;
  /** Offered when the email or identity belongs to an existing account. */
  onSignIn?(): void;
}

/** Explains a failed attempt and offers the next step. Renders nothing without an error. */
export function AuthErrorBanner({ error, onRetry, onSignIn }: AuthErrorBannerProps) {
  const openArticle = useOpenArticle();

  function getAction() {
    if (isConnectionError(error) || hasErrorCode(error, 'service_unavailable')) {
      return { label: 'Retry', onPress: onRetry };
    }
    if (onSignIn && hasErrorCode(error, 'email_in_use', 'identity_in_use')) {
      return { label: 'Sign in', onPress: onSignIn };
    }
    return { label: 'Get help', onPress: () => openArticle('sign-in-problems') };
  }

  if (!error) {
    return null;
  }
  const isEmailInvalid = hasErrorCode(error, 'invalid_request') && !!error.fields?.email;
  return (
    <Banner
      isAnnounced
      message={isEmailInvalid ? INVALID_EMAIL_MESSAGE : getErrorMessage(error)}
      icon={isConnectionError(error) ? WifiOff : undefined}
      action={getAction()}
    />
  );
}

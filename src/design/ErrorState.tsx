import CircleAlert from 'lucide-react-native/icons/circle-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import { getErrorMessage, isConnectionError } from '../api/errors';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  /** What failed, such as "Couldn't load your chats". */
  title: string;
  error: unknown;
  onRetry(): void;
}

export function ErrorState({ title, error, onRetry }: ErrorStateProps) {
  const isConnectionProblem = isConnectionError(error);
  return (
    <EmptyState
      icon={isConnectionProblem ? WifiOff : CircleAlert}
      tone={isConnectionProblem ? 'neutral' : 'danger'}
      title={title}
      message={getErrorMessage(error)}
    >
      <Button label="Retry" icon={RotateCw} isPill onPress={onRetry} />
    </EmptyState>
  );
}

import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Square from 'lucide-react-native/icons/square';

import { useIsOnline } from '../../api';
import { IconButton, sizes } from '../../design';
import type { ConversationStatus } from '../useConversation';

interface SendButtonProps {
  status: ConversationStatus;
  canSend: boolean;
  onSend(): void;
  onStop(): void;
}

/** Send, which becomes Stop while an answer is in progress. */
export function SendButton({ status, canSend, onSend, onStop }: SendButtonProps) {
  const isOnline = useIsOnline();
  if (status !== 'idle') {
    return (
      <IconButton
        icon={Square}
        label={status === 'sending' ? 'Sending' : 'Stop'}
        color="background"
        backgroundColor="text"
        iconSize={14}
        isFilled
        isLoading={status === 'sending'}
        isDisabled={!isOnline}
        onPress={onStop}
      />
    );
  }
  const isEnabled = canSend && isOnline;
  return (
    <IconButton
      icon={ArrowUp}
      label="Send"
      color={isEnabled ? 'onAccent' : 'textMuted'}
      backgroundColor={isEnabled ? 'accent' : 'border'}
      iconSize={sizes.icon}
      isDisabled={!isEnabled}
      onPress={onSend}
    />
  );
}

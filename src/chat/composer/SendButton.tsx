import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Square from 'lucide-react-native/icons/square';
import { useEffect, useState } from 'react';

import { useIsOnline } from '../../api';
import { IconButton, sizes } from '../../design';
import type { ConversationStatus } from '../useConversation';

/** Stop appears only after this long, so that a double tap on Send does not stop the answer. */
const STOP_DELAY_MS = 350;

interface SendButtonProps {
  status: ConversationStatus;
  canSend: boolean;
  onSend(): void;
  onStop(): void;
}

/** Send, which becomes Stop while an answer is in progress. */
export function SendButton({ status, canSend, onSend, onStop }: SendButtonProps) {
  const isOnline = useIsOnline();
  const isBusy = status !== 'idle';
  const [hasDelayElapsed, setHasDelayElapsed] = useState(isBusy);

  useEffect(() => {
    if (!isBusy) {
      setHasDelayElapsed(false);
      return;
    }
    const timer = setTimeout(() => setHasDelayElapsed(true), STOP_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isBusy]);

  if (isBusy) {
    const isSending = status === 'sending' || !hasDelayElapsed;
    return (
      <IconButton
        icon={Square}
        label={isSending ? 'Sending' : 'Stop'}
        color="background"
        backgroundColor="text"
        iconSize={14}
        isFilled
        isLoading={isSending}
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

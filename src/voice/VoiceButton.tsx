import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import { useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { useApi } from '../api';
import { Button, IconButton, useToast } from '../design';
import {
  NoticeSheet,
  PermissionSheet,
  useMediaAvailability,
  type PermissionProblem,
} from '../media';
import { useServices } from '../services';
import { RecorderSheet } from './RecorderSheet';
import { VoiceSession } from './VoiceSession';

type OpenSheet = 'recorder' | 'speechNotAvailable' | PermissionProblem;

interface VoiceButtonProps {
  /** Receives the words that were recognized; never an empty text. */
  onTranscript(text: string): void;
  isDisabled?: boolean;
}

/** The composer's microphone button, with the recorder and the sheets that can replace it. */
export function VoiceButton({ onTranscript, isDisabled }: VoiceButtonProps) {
  const api = useApi();
  const { fileStore, permissions, recorder } = useServices();
  const { isSpeechAvailable } = useMediaAvailability();
  const { showErrorToast } = useToast();
  const [openSheet, setOpenSheet] = useState<OpenSheet | null>(null);
  const closeSheet = () => setOpenSheet(null);

  const latestOnTranscript = useRef(onTranscript);
  latestOnTranscript.current = onTranscript;
  const [session] = useState(
    () =>
      new VoiceSession({
        api,
        fileStore,
        recorder,
        onTranscript(text) {
          closeSheet();
          latestOnTranscript.current(text);
        },
      })
  );
  useEffect(() => () => session.reset(), [session]);

  // The permission is requested here, because a system prompt would interrupt a held press.
  async function openRecorder() {
    Keyboard.dismiss();
    if (!isSpeechAvailable) {
      return setOpenSheet('speechNotAvailable');
    }
    const status = await permissions.request('microphone');
    setOpenSheet(status === 'granted' ? 'recorder' : status);
  }

  return (
    <>
      <IconButton
        icon={Mic}
        label="Record a question"
        isDisabled={isDisabled}
        onPress={() => openRecorder().catch(showErrorToast)}
      />
      <RecorderSheet session={session} isVisible={openSheet === 'recorder'} onClose={closeSheet} />
      <PermissionSheet
        permission="microphone"
        problem={openSheet === 'denied' || openSheet === 'unavailable' ? openSheet : null}
        onDismiss={closeSheet}
      />
      <NoticeSheet
        isVisible={openSheet === 'speechNotAvailable'}
        onDismiss={closeSheet}
        icon={MicOff}
        title="Voice input isn't available"
        message="Type your question instead, or use the microphone on your keyboard."
      >
        <Button label="OK" variant="secondary" onPress={closeSheet} />
      </NoticeSheet>
    </>
  );
}

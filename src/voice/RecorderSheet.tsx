import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { getErrorMessage, hasErrorCode } from '../api';
import { Button, Sheet, spacing, Text } from '../design';
import { HelpLink } from '../help';
import { RecordControl } from './RecordControl';
import { RecordingMeter } from './RecordingMeter';
import type { VoiceSession, VoiceState } from './VoiceSession';

/** The meter and the notices share one height, so the sheet does not jump between them. */
const DISPLAY_HEIGHT = 132;

interface RecorderSheetProps {
  session: VoiceSession;
  isVisible: boolean;
  onClose(): void;
}

export function RecorderSheet({ session, isVisible, onClose }: RecorderSheetProps) {
  const state = useStore(session.store);

  // A recording that failed to transcribe is offered again the next time the sheet opens.
  function closeSheet() {
    if (state.status !== 'failed') {
      session.reset();
    }
    onClose();
  }

  // The controls are in the footer, where no scroll view can take over a slide.
  const footer =
    state.status === 'failed' ? (
      <View style={styles.actions}>
        {isRetryable(state.error) && (
          <Button label="Retry" icon={RotateCw} onPress={() => session.transcribeRecording()} />
        )}
        <Button label="Record again" variant="secondary" onPress={() => session.reset()} />
      </View>
    ) : (
      <RecordControl session={session} status={state.status} />
    );

  return (
    <Sheet
      title="Voice recorder"
      isTitleHidden
      isVisible={isVisible}
      onDismiss={closeSheet}
      footer={footer}
    >
      <View style={styles.display}>
        <RecorderDisplay state={state} onOpenHelp={closeSheet} />
      </View>
    </Sheet>
  );
}

function isRetryable(error: unknown): boolean {
  return !hasErrorCode(error, 'invalid_audio', 'audio_too_long', 'speech_not_available');
}

function RecorderDisplay({ state, onOpenHelp }: { state: VoiceState; onOpenHelp(): void }) {
  const helpLink = <HelpLink articleId="voice-problems" label="Get help" onOpen={onOpenHelp} />;
  switch (state.status) {
    case 'idle':
      return <RecordingMeter elapsedMs={0} levels={[]} isLive={false} />;
    case 'recording':
    case 'transcribing':
      return <RecordingMeter {...state} isLive={state.status === 'recording'} />;
    case 'noSpeech':
      return (
        <Notice title="Didn't catch that" message="Move closer to the microphone and try again.">
          {helpLink}
        </Notice>
      );
    case 'microphoneBusy':
      return (
        <Notice title="Couldn't start recording" message="Another app may be using the microphone.">
          {helpLink}
        </Notice>
      );
    case 'failed':
      return (
        <Notice title="Couldn't transcribe that" message={describeFailure(state.error)}>
          {helpLink}
        </Notice>
      );
  }
}

/** The default messages of the model's error codes refer to an answer, not a transcript. */
function describeFailure(error: unknown): string {
  const cause = hasErrorCode(error, 'model_unavailable', 'model_timeout')
    ? 'Voice input is having trouble right now.'
    : getErrorMessage(error);
  return isRetryable(error) ? `${cause} Your recording is still here.` : cause;
}

function Notice(props: { title: string; message: string; children: ReactNode }) {
  return (
    <View style={styles.notice}>
      <View accessible role="alert" aria-live="polite" style={styles.noticeText}>
        <Text variant="heading" align="center">
          {props.title}
        </Text>
        <Text variant="row" color="textMuted" align="center">
          {props.message}
        </Text>
      </View>
      {props.children}
    </View>
  );
}

const styles = StyleSheet.create({
  display: { justifyContent: 'center', minHeight: DISPLAY_HEIGHT },
  notice: { alignItems: 'center', paddingTop: spacing.md },
  noticeText: { gap: spacing.xs, maxWidth: 340 },
  actions: { gap: spacing.sm },
});

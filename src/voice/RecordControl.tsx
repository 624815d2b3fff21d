import Mic from 'lucide-react-native/icons/mic';
import Square from 'lucide-react-native/icons/square';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';

import {
  createThemedStyles,
  Icon,
  IconButton,
  radii,
  spacing,
  Spinner,
  Text,
  type IconComponent,
} from '../design';
import { useRecordGesture, type PressState } from './useRecordGesture';
import type { VoiceSession, VoiceState } from './VoiceSession';

const BUTTON_SIZE = 84;
const HALO_SIZE = 108;

const RECORDING_HINTS: Record<PressState, string> = {
  held: 'Release to finish · slide away to cancel',
  slidAway: 'Release to cancel',
  released: 'Tap to finish',
};
const RECORDING_ICONS: Record<PressState, IconComponent> = {
  held: Mic,
  slidAway: X,
  released: Square,
};

interface RecordControlProps {
  session: VoiceSession;
  status: VoiceState['status'];
}

/** The large record button, with its hint and a Cancel button for when it is not held. */
export function RecordControl({ session, status }: RecordControlProps) {
  const styles = useStyles();
  const { pressState, gestureProps } = useRecordGesture(session);
  const isRecording = status === 'recording';
  const isTranscribing = status === 'transcribing';
  const isCancelling = isRecording && pressState === 'slidAway';
  const icon = isRecording ? RECORDING_ICONS[pressState] : Mic;
  const inactiveHint = isTranscribing ? 'Transcribing…' : 'Hold to record, or tap to start';

  return (
    <View style={styles.control}>
      <View style={styles.row}>
        <View style={styles.side}>
          {(isTranscribing || (isRecording && pressState === 'released')) && (
            <IconButton
              icon={X}
              label="Cancel recording"
              backgroundColor="surfaceRaised"
              onPress={() => session.reset()}
            />
          )}
        </View>
        <View
          accessible
          role="button"
          aria-label={isRecording ? 'Finish recording' : 'Start recording'}
          aria-disabled={isTranscribing}
          {...gestureProps}
          style={[styles.halo, isRecording && styles.liveHalo, isCancelling && styles.cancelHalo]}
        >
          <View
            aria-hidden
            style={[
              styles.disc,
              isTranscribing && styles.busyDisc,
              isCancelling && styles.cancelDisc,
            ]}
          >
            {isTranscribing ? (
              <Spinner size="large" />
            ) : (
              <Icon icon={icon} color="onAccent" size={32} isFilled={icon === Square} />
            )}
          </View>
        </View>
        <View style={styles.side} />
      </View>
      <Text variant="row" color={isCancelling ? 'danger' : 'textMuted'} align="center">
        {isRecording ? RECORDING_HINTS[pressState] : inactiveHint}
      </Text>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  control: { gap: spacing.lg, paddingBottom: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xl },
  side: { flex: 1, alignItems: 'flex-end' },
  halo: {
    width: HALO_SIZE,
    height: HALO_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  liveHalo: { backgroundColor: colors.accentContainer },
  cancelHalo: { backgroundColor: colors.dangerContainer },
  disc: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
    // The icon is replaced during a press, and a touch ends when its target is removed.
    pointerEvents: 'none',
  },
  busyDisc: { backgroundColor: colors.accentContainer },
  cancelDisc: { backgroundColor: colors.danger },
}));

import { useRef, useState } from 'react';
import type { GestureResponderEvent, ViewProps } from 'react-native';

import type { VoiceSession } from './VoiceSession';

/** A shorter press is a tap, which keeps recording until the next one. */
const MIN_HOLD_MS = 400;
const CANCEL_DISTANCE = 80;

export type PressState = 'released' | 'held' | 'slidAway';

/** Hold to record, release to finish and slide away to cancel; or tap to start and to finish. */
export function useRecordGesture(session: VoiceSession) {
  const [pressState, setPressState] = useState<PressState>('released');
  const press = useRef({ pageX: 0, pageY: 0, timestamp: 0, hasStartedRecording: false });

  const getStatus = () => session.store.getState().status;

  function hasSlidAway({ nativeEvent: { pageX, pageY } }: GestureResponderEvent): boolean {
    return Math.hypot(pageX - press.current.pageX, pageY - press.current.pageY) > CANCEL_DISTANCE;
  }

  function handlePress({ nativeEvent: { pageX, pageY, timestamp } }: GestureResponderEvent) {
    const hasStartedRecording = getStatus() !== 'recording';
    press.current = { pageX, pageY, timestamp, hasStartedRecording };
    setPressState('held');
    if (hasStartedRecording) {
      void session.startRecording();
    }
  }

  function handleRelease(event: GestureResponderEvent) {
    setPressState('released');
    // The time limit or an interruption may have ended the recording during the press.
    if (getStatus() !== 'recording') {
      return;
    }
    const isTap = event.nativeEvent.timestamp - press.current.timestamp < MIN_HOLD_MS;
    if (hasSlidAway(event)) {
      session.reset();
    } else if (!isTap || !press.current.hasStartedRecording) {
      void session.finishRecording();
    }
  }

  function toggleRecording() {
    if (getStatus() === 'recording') {
      void session.finishRecording();
    } else if (getStatus() !== 'transcribing') {
      void session.startRecording();
    }
  }

  const gestureProps: ViewProps = {
    onStartShouldSetResponder: () => getStatus() !== 'transcribing',
    onResponderGrant: handlePress,
    onResponderMove: event => setPressState(hasSlidAway(event) ? 'slidAway' : 'held'),
    onResponderRelease: handleRelease,
    onResponderTerminationRequest: () => false,
    // If the system takes the touch, the recording goes on as after a tap.
    onResponderTerminate: () => setPressState('released'),
    accessibilityActions: [{ name: 'activate' }],
    onAccessibilityAction: toggleRecording,
  };
  return { pressState, gestureProps };
}

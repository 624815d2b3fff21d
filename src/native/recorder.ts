import { CachesDirectoryPath } from '@dr.pogodin/react-native-fs';
import { AppState } from 'react-native';
import Sound from 'react-native-nitro-sound';
import { v4 as createUuid } from 'uuid';

import type { Recorder, RecordingListener, RecordingResult } from '../services';
import { removePath, toFileUri } from './files';

const PROGRESS_INTERVAL_SEC = 0.1;
const PROGRESS_TIMEOUT_MS = 2000;
const SILENCE_DB = -60;

/** Maps the meter's decibels (-160 to 0) to 0..1. */
function toLevel(decibels = SILENCE_DB): number {
  return Math.min(1, Math.max(0, 1 - decibels / SILENCE_DB));
}

/**
 * Forwards progress and detects an interruption, for which the library has no event: iOS stops
 * reporting progress during a call, and Android records silence once the app is in the background.
 */
function monitorRecording(listener: RecordingListener) {
  let hasAudio = false;
  let progressTimer = setTimeout(reportInterruption, PROGRESS_TIMEOUT_MS);
  const appStateSubscription = AppState.addEventListener('change', state => {
    if (state === 'background') {
      reportInterruption();
    }
  });
  Sound.addRecordBackListener(({ currentPosition, currentMetering }) => {
    clearTimeout(progressTimer);
    progressTimer = setTimeout(reportInterruption, PROGRESS_TIMEOUT_MS);
    hasAudio = currentPosition > 0;
    listener.onProgress({ elapsedMs: currentPosition, level: toLevel(currentMetering) });
  });

  function stopMonitoring(): void {
    clearTimeout(progressTimer);
    appStateSubscription.remove();
    Sound.removeRecordBackListener();
  }

  function reportInterruption(): void {
    stopMonitoring();
    listener.onInterrupted();
  }

  return { stop: stopMonitoring, hasAudio: () => hasAudio };
}

export const recorder: Recorder = {
  async start(listener) {
    // The library takes a path, not a URI, and would name the file .mp4 on Android.
    const name = `${createUuid()}.m4a`;
    const path = `${CachesDirectoryPath}/${name}`;
    const isMeteringEnabled = true;
    Sound.setSubscriptionDuration(PROGRESS_INTERVAL_SEC);
    try {
      // `low` is AAC mono at 22 kHz and 64 kbit/s: under 1 MB for two minutes.
      await Sound.startRecorder(path, { AudioQuality: 'low' }, isMeteringEnabled);
    } catch {
      return { status: 'unavailable' };
    }
    const monitor = monitorRecording(listener);

    async function stop(): Promise<RecordingResult> {
      monitor.stop();
      // Android's MediaRecorder throws when it is stopped before it has received any audio.
      const hasAudio = await Sound.stopRecorder().then(monitor.hasAudio, () => false);
      if (!hasAudio) {
        await removePath(path);
        return { status: 'empty' };
      }
      const file = { uri: toFileUri(path), name, mimeType: 'audio/mp4' };
      return { status: 'recorded', file };
    }

    async function cancel(): Promise<void> {
      await stop();
      await removePath(path);
    }

    return { status: 'recording', recording: { stop, cancel } };
  },
};

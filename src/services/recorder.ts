import type { LocalFile } from './fileStore';

export interface RecordingProgress {
  elapsedMs: number;
  /** Input level from 0 (silence) to 1. */
  level: number;
}

export interface RecordingListener {
  /** Called about ten times a second. */
  onProgress(progress: RecordingProgress): void;
  /** A call or leaving the app ended the capture. `stop` still returns the audio so far. */
  onInterrupted(): void;
}

/** `empty` means that the recording was too short to produce a file. */
export type RecordingResult = { status: 'recorded'; file: LocalFile } | { status: 'empty' };

/** A recording in progress. Call exactly one of its methods. */
interface Recording {
  stop(): Promise<RecordingResult>;
  /** Stops and deletes the audio. */
  cancel(): Promise<void>;
}

/** `unavailable` means that the microphone is missing or in use. */
export type RecordingStart =
  { status: 'recording'; recording: Recording } | { status: 'unavailable' };

/** Records m4a audio. The caller requests the `microphone` permission and limits the duration. */
export interface Recorder {
  start(listener: RecordingListener): Promise<RecordingStart>;
}

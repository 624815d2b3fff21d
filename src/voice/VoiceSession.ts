import { createStore } from 'zustand';

import type { ApiClient } from '../api';
import type {
  FileStore,
  LocalFile,
  Recorder,
  RecordingProgress,
  RecordingStart,
} from '../services';

export const MAX_DURATION_MS = 120_000;

export type VoiceState =
  | { status: 'idle' | 'noSpeech' | 'microphoneBusy' }
  | { status: 'recording' | 'transcribing'; elapsedMs: number; levels: number[] }
  /** The recording is kept, so the transcription can be retried. */
  | { status: 'failed'; error: unknown; elapsedMs: number; levels: number[] };

interface VoiceSessionOptions {
  api: ApiClient;
  fileStore: FileStore;
  recorder: Recorder;
  onTranscript(text: string): void;
}

/** One recording, from the press of the button until its transcript is delivered or it is dropped. */
interface Attempt {
  start: Promise<RecordingStart>;
  controller: AbortController;
  file?: LocalFile;
}

/** Records a question and transcribes it. The user can act again before any step has finished. */
export class VoiceSession {
  readonly store = createStore<VoiceState>(() => ({ status: 'idle' }));
  private attempt: Attempt | null = null;

  constructor(private readonly options: VoiceSessionOptions) {}

  async startRecording(): Promise<void> {
    this.reset();
    this.setState({ status: 'recording', elapsedMs: 0, levels: [] });
    const start = this.options.recorder
      .start({
        onProgress: progress => this.trackProgress(progress),
        onInterrupted: () => void this.finishRecording(),
      })
      .catch((): RecordingStart => ({ status: 'unavailable' }));
    const attempt = { start, controller: new AbortController() };
    this.attempt = attempt;
    if ((await start).status === 'unavailable' && this.attempt === attempt) {
      this.reset('microphoneBusy');
    }
  }

  async finishRecording(): Promise<void> {
    if (this.store.getState().status === 'recording') {
      await this.transcribeRecording();
    }
  }

  /** Stops the recorder if it is running, and sends the audio. Call it again after a failure. */
  async transcribeRecording(): Promise<void> {
    const { attempt } = this;
    const state = this.store.getState();
    if (!attempt || (state.status !== 'recording' && state.status !== 'failed')) {
      return;
    }
    const { elapsedMs, levels } = state;
    this.setState({ status: 'transcribing', elapsedMs, levels });
    try {
      attempt.file ??= await stopRecorder(attempt.start);
      const text = attempt.file ? await this.requestTranscript(attempt.file, attempt) : '';
      if (this.attempt === attempt) {
        this.reset(text ? 'idle' : 'noSpeech');
        if (text) {
          this.options.onTranscript(text);
        }
      }
    } catch (error) {
      if (this.attempt === attempt) {
        this.setState({ status: 'failed', error, elapsedMs, levels });
      } else {
        this.removeFile(attempt);
      }
    }
  }

  /** Cancels whatever is running and deletes the audio. */
  reset(status: 'idle' | 'noSpeech' | 'microphoneBusy' = 'idle'): void {
    const { attempt } = this;
    if (attempt) {
      attempt.controller.abort();
      this.removeFile(attempt);
      if (this.store.getState().status === 'recording') {
        cancelRecorder(attempt.start).catch(reportCleanupFailure);
      }
    }
    this.attempt = null;
    this.setState({ status });
  }

  private trackProgress({ elapsedMs, level }: RecordingProgress): void {
    const state = this.store.getState();
    if (state.status === 'recording') {
      this.setState({ status: 'recording', elapsedMs, levels: [...state.levels, level] });
      if (elapsedMs >= MAX_DURATION_MS) {
        void this.finishRecording();
      }
    }
  }

  private async requestTranscript(file: LocalFile, { controller }: Attempt): Promise<string> {
    const { api, fileStore } = this.options;
    const body = await fileStore.createUploadBody(file);
    return (await api.upload('/transcribe', body, { signal: controller.signal })).text;
  }

  private removeFile({ file }: Attempt): void {
    if (file) {
      this.options.fileStore.removeFile(file).catch(reportCleanupFailure);
    }
  }

  private setState(state: VoiceState): void {
    this.store.setState(state, true);
  }
}

/** Returns undefined if no audio was captured. */
async function stopRecorder(pendingStart: Promise<RecordingStart>): Promise<LocalFile | undefined> {
  const start = await pendingStart;
  const result = start.status === 'recording' ? await start.recording.stop() : null;
  return result?.status === 'recorded' ? result.file : undefined;
}

async function cancelRecorder(pendingStart: Promise<RecordingStart>): Promise<void> {
  const start = await pendingStart;
  if (start.status === 'recording') {
    await start.recording.cancel();
  }
}

function reportCleanupFailure(error: unknown): void {
  console.warn('Failed to discard a recording', error);
}

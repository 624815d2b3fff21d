import type {
  LocalFile,
  PhotoLibrary,
  PhotoPicker,
  PhotoResult,
  PhotoSource,
  Recorder,
  RecordingListener,
  RecordingProgress,
  RecordingResult,
  RecordingStart,
  SaveImageResult,
} from '../../../src/services';

export class FakePhotoPicker implements PhotoPicker {
  result: PhotoResult = {
    status: 'picked',
    photo: {
      uri: 'memory://temporary/photo.jpeg',
      name: 'photo.jpeg',
      mimeType: 'image/jpeg',
      width: 1600,
      height: 1200,
    },
  };
  readonly sources: PhotoSource[] = [];

  async pickPhoto(source: PhotoSource): Promise<PhotoResult> {
    this.sources.push(source);
    return this.result;
  }
}

export class FakeRecorder implements Recorder {
  isAvailable = true;
  result: RecordingResult = {
    status: 'recorded',
    file: { uri: 'memory://temporary/voice.m4a', name: 'voice.m4a', mimeType: 'audio/mp4' },
  };
  state: 'idle' | 'recording' | 'stopped' | 'cancelled' = 'idle';
  private listener: RecordingListener | null = null;

  async start(listener: RecordingListener): Promise<RecordingStart> {
    if (!this.isAvailable) {
      return { status: 'unavailable' };
    }
    this.state = 'recording';
    this.listener = listener;
    const stop = async () => {
      this.state = 'stopped';
      this.listener = null;
      return this.result;
    };
    const cancel = async () => {
      this.state = 'cancelled';
      this.listener = null;
    };
    return { status: 'recording', recording: { stop, cancel } };
  }

  emitProgress(progress: RecordingProgress): void {
    this.listener?.onProgress(progress);
  }

  emitInterruption(): void {
    this.listener?.onInterrupted();
  }
}

export class FakePhotoLibrary implements PhotoLibrary {
  readonly savedFiles: LocalFile[] = [];

  async saveImage(file: LocalFile): Promise<SaveImageResult> {
    this.savedFiles.push(file);
    return { status: 'saved' };
  }
}

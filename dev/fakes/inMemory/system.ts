import type {
  ClipboardService,
  IdentityCredential,
  IdentityProvider,
  IdentityResult,
  IdentityService,
  LocalFile,
  NetworkService,
  PermissionName,
  PermissionService,
  PermissionStatus,
  ShareService,
  TextDocument,
} from '../../../src/services';

export class FakeNetwork implements NetworkService {
  private isOnline = true;
  private readonly listeners = new Set<(isOnline: boolean) => void>();

  subscribe(listener: (isOnline: boolean) => void): () => void {
    this.listeners.add(listener);
    listener(this.isOnline);
    return () => this.listeners.delete(listener);
  }

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
    this.listeners.forEach(listener => listener(isOnline));
  }
}

export class FakeClipboard implements ClipboardService {
  text: string | null = null;

  async copyText(text: string): Promise<void> {
    this.text = text;
  }
}

export class FakeShare implements ShareService {
  readonly texts: string[] = [];
  readonly files: LocalFile[] = [];
  readonly documents: TextDocument[] = [];

  async shareText(text: string): Promise<void> {
    this.texts.push(text);
  }

  async shareFile(file: LocalFile): Promise<void> {
    this.files.push(file);
  }

  async shareDocument(document: TextDocument): Promise<void> {
    this.documents.push(document);
  }
}

export class FakePermissions implements PermissionService {
  readonly statuses: Record<PermissionName, PermissionStatus> = {
    camera: 'granted',
    microphone: 'granted',
    photoLibraryAdd: 'granted',
  };
  readonly requests: PermissionName[] = [];
  openSettingsCount = 0;

  async request(name: PermissionName): Promise<PermissionStatus> {
    this.requests.push(name);
    return this.statuses[name];
  }

  async openSettings(): Promise<void> {
    this.openSettingsCount += 1;
  }
}

export class FakeIdentity implements IdentityService {
  availableProviders: IdentityProvider[] = ['apple', 'google'];
  status: IdentityResult['status'] = 'authorized';
  readonly credentials: Record<IdentityProvider, IdentityCredential> = {
    apple: {
      provider: 'apple',
      identityToken: 'apple-token',
      authorizationCode: 'apple-code',
      nonce: 'apple-nonce',
    },
    google: { provider: 'google', identityToken: 'google-token' },
  };

  async signIn(provider: IdentityProvider): Promise<IdentityResult> {
    return this.status === 'authorized'
      ? { status: this.status, credential: this.credentials[provider] }
      : { status: this.status };
  }
}

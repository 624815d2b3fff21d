import { downloadFile, files, mkdir } from '../../dev/fakes/reactNativeFs';
import { createFileStore } from './fileStore';

jest.mock('@dr.pogodin/react-native-fs', () => require('../../dev/fakes/reactNativeFs'));

const fileStore = createFileStore('https://api.test');
const request = { accountId: 'sam', token: 'secret', attachmentId: 'a1', mimeType: 'image/png' };
const photo = { uri: 'file:///cache/p.jpg', name: 'p.jpg', mimeType: 'image/jpeg', width: 9 };

/** Writes to the target before it settles, as the Android downloader does. */
function mockDownload(getResult) {
  downloadFile.mockImplementation(({ toFile }) => {
    files.set(toFile, 'bytes');
    return { promise: getResult() };
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  files.clear();
  files.set('/cache/p.jpg', 'photo');
  mockDownload(async () => ({ statusCode: 200 }));
});

describe('attachments', () => {
  it('downloads with the bearer token', async () => {
    await fileStore.downloadAttachment(request);
    expect(downloadFile.mock.calls[0][0]).toMatchObject({
      fromUrl: 'https://api.test/attachments/a1',
      headers: { Authorization: 'Bearer secret' },
    });
  });

  it('names the cached file after its type', async () => {
    const file = await fileStore.downloadAttachment(request);
    expect(file.uri).toBe('file:///cache/attachments/sam/a1.png');
  });

  it('serves a second request from the cache', async () => {
    await fileStore.downloadAttachment(request);
    await fileStore.downloadAttachment(request);
    expect(downloadFile).toHaveBeenCalledTimes(1);
  });

  it('shares one download between concurrent requests', async () => {
    await Promise.all([
      fileStore.downloadAttachment(request),
      fileStore.downloadAttachment(request),
    ]);
    expect(downloadFile).toHaveBeenCalledTimes(1);
  });

  it('rejects an error status', async () => {
    mockDownload(async () => ({ statusCode: 404 }));
    await expect(fileStore.downloadAttachment(request)).rejects.toThrow('returned 404');
  });

  it('downloads again after a dropped connection', async () => {
    mockDownload(() => Promise.reject(new Error('connection reset')));
    await expect(fileStore.downloadAttachment(request)).rejects.toThrow('connection reset');
    mockDownload(async () => ({ statusCode: 200 }));
    await fileStore.downloadAttachment(request);
    expect(downloadFile).toHaveBeenCalledTimes(2);
  });
});

describe('drafts', () => {
  it('moves a draft file out of the cache', async () => {
    await fileStore.saveDraftFile('sam', photo);
    expect([...files.keys()]).toEqual(['/documents/drafts/sam/p.jpg']);
  });

  it('excludes draft files from backups', async () => {
    await fileStore.saveDraftFile('sam', photo);
    expect(mkdir).toHaveBeenCalledWith(expect.any(String), { NSURLIsExcludedFromBackupKey: true });
  });

  it('accepts a file that is already saved', async () => {
    const savedPhoto = await fileStore.saveDraftFile('sam', photo);
    expect(await fileStore.saveDraftFile('sam', savedPhoto)).toEqual(savedPhoto);
  });

  it('finds a draft file after the app container has moved', async () => {
    const savedPhoto = await fileStore.saveDraftFile('sam', photo);
    const stalePhoto = { ...savedPhoto, uri: 'file:///old-container/p.jpg' };
    expect(await fileStore.findDraftFile('sam', stalePhoto)).toEqual(savedPhoto);
  });

  it('returns null for a removed draft file', async () => {
    await fileStore.removeFile(await fileStore.saveDraftFile('sam', photo));
    expect(await fileStore.findDraftFile('sam', photo)).toBeNull();
  });
});

it('ignores the removal of a missing file', async () => {
  files.clear();
  await expect(fileStore.removeFile(photo)).resolves.toBeUndefined();
});

it('clears the files of one account only', async () => {
  await fileStore.saveDraftFile('sam', photo);
  await fileStore.downloadAttachment(request);
  await fileStore.downloadAttachment({ ...request, accountId: 'kim' });
  await fileStore.clearAccount('sam');
  expect([...files.keys()]).toEqual(['/cache/attachments/kim/a1.png']);
});

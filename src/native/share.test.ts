import Share from 'react-native-share';

import { files } from '../../dev/fakes/reactNativeFs';
import { share } from './share';

jest.mock('@dr.pogodin/react-native-fs', () => require('../../dev/fakes/reactNativeFs'));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

const document = { name: 'Physics lab.md', mimeType: 'text/markdown', content: '# π' };

beforeEach(() => {
  files.clear();
  Share.open.mockResolvedValue({ success: true });
});

it('shares a text as the message', async () => {
  await share.shareText('x = 5');
  expect(Share.open).toHaveBeenLastCalledWith(expect.objectContaining({ message: 'x = 5' }));
});

it('does not reject when the sheet is dismissed', async () => {
  Share.open.mockImplementation(async ({ failOnCancel = true }) => {
    if (failOnCancel) {
      throw new Error('User did not share');
    }
    return { success: false, dismissedAction: true };
  });
  await expect(share.shareText('x = 5')).resolves.toBeUndefined();
});

it('writes a document to the cache directory', async () => {
  await share.shareDocument(document);
  expect(files.get('/cache/exports/Physics lab.md')).toBe('# π');
});

it('shares a document by its percent-encoded URI', async () => {
  await share.shareDocument(document);
  expect(Share.open).toHaveBeenLastCalledWith(
    expect.objectContaining({ url: 'file:///cache/exports/Physics%20lab.md' })
  );
});

it('keeps a document with a path in its name inside the export directory', async () => {
  await share.shareDocument({ ...document, name: '../../notes.md' });
  expect([...files.keys()]).toEqual(['/cache/exports/notes.md']);
});

import { screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';

import { createAttachment, pressButton, renderWithProviders } from '../../dev/testing';
import { Button, Text } from '../design';
import type { LocalPhoto } from '../services';
import { ComposerPhoto, MessagePhoto, PhotoSheets, usePhotoInput, usePhotoUploads } from '.';

/** Uses the photo parts as the chat's composer does. */
function Composer() {
  const [photo, setPhoto] = useState<LocalPhoto | null>(null);
  const [sentId, setSentId] = useState<string | null>(null);
  const input = usePhotoInput({ photo, onChange: setPhoto });
  const { resolveAttachmentId } = usePhotoUploads();

  function sendPhoto(isPurged: boolean) {
    setPhoto(null);
    void resolveAttachmentId(photo!, { isPurged }).then(setSentId);
  }

  return (
    <>
      {photo && <ComposerPhoto photo={photo} onRemove={input.removePhoto} />}
      {sentId && <Text>Sent {sentId}</Text>}
      <Button label="Add photo" onPress={input.openSourceSheet} />
      <Button label="Send" onPress={() => sendPhoto(false)} />
      <Button label="Send after purge" onPress={() => sendPhoto(true)} />
      <PhotoSheets input={input} />
    </>
  );
}

async function addPhoto(source: RegExp = /Take a photo/) {
  await pressButton('Add photo');
  await pressButton(source);
}

describe('adding a photo', () => {
  it('uploads a photo from the camera', async () => {
    const { api } = await renderWithProviders(<Composer />);

    await addPhoto();

    expect(await screen.findByText('Photo attached')).toBeOnTheScreen();
    expect(api.attachments.size).toBe(1);
  });

  it('opens the library without a permission', async () => {
    const { services } = await renderWithProviders(<Composer />);

    await addPhoto(/Choose from library/);

    expect(await screen.findByText('Photo attached')).toBeOnTheScreen();
    expect(services.permissions.requests).toEqual([]);
  });

  it('offers the settings when camera access is denied', async () => {
    const { services } = await renderWithProviders(<Composer />);
    services.permissions.statuses.camera = 'denied';

    await addPhoto();
    await pressButton('Open settings');

    expect(services.permissions.openSettingsCount).toBe(1);
    expect(services.photoPicker.sources).toEqual([]);
  });

  it('offers no settings when the device has no camera', async () => {
    const { services } = await renderWithProviders(<Composer />);
    services.photoPicker.result = { status: 'unavailable' };

    await addPhoto();

    expect(await screen.findByText("The camera isn't available")).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Open settings' })).toBeNull();
  });

  it('reports a photo that cannot be opened', async () => {
    const { services } = await renderWithProviders(<Composer />);
    services.photoPicker.result = { status: 'unreadable' };

    await addPhoto();

    expect(await screen.findByText(/couldn't be opened/)).toBeOnTheScreen();
  });

  it('keeps the attached photo when the picker is cancelled', async () => {
    const { services } = await renderWithProviders(<Composer />);
    await addPhoto();
    services.photoPicker.result = { status: 'cancelled' };

    await addPhoto();

    expect(await screen.findByText('Photo attached')).toBeOnTheScreen();
  });

  it('deletes the local file of a removed photo', async () => {
    const { services } = await renderWithProviders(<Composer />);
    await addPhoto();

    await pressButton('Remove photo');

    expect(screen.queryByLabelText('Attached photo')).toBeNull();
    expect(services.fileStore.uris.size).toBe(0);
  });
});

describe('uploading', () => {
  it('shows the progress', async () => {
    const { api } = await renderWithProviders(<Composer />);
    api.route('post', '/attachments', ({ request }) => {
      request.onUploadProgress?.(0.4);
      return new Promise<void>(() => {});
    });

    await addPhoto();

    expect(await screen.findByRole('progressbar', { value: { now: 40 } })).toBeOnTheScreen();
  });

  it('retries a failed upload', async () => {
    const { api } = await renderWithProviders(<Composer />);
    api.failNext('post', '/attachments', 'service_unavailable');
    await addPhoto();

    await pressButton('Retry upload');

    await waitFor(() => expect(api.attachments.size).toBe(1));
  });

  it('offers no retry for a photo that the server rejects', async () => {
    const { api } = await renderWithProviders(<Composer />);
    api.failNext('post', '/attachments', 'photo_too_large');

    await addPhoto();

    expect(await screen.findByText(/too large/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Retry upload' })).toBeNull();
  });

  it('uploads a photo that was added offline once the network returns', async () => {
    const { api, setOnline } = await renderWithProviders(<Composer />);
    await setOnline(false);
    await addPhoto();
    await screen.findByText("Uploads when you're back online");

    await setOnline(true);

    await screen.findByText('Add a question, or just send it');
    expect(api.attachments.size).toBe(1);
  });

  it('does not repeat a finished upload after a reconnection', async () => {
    const { api, setOnline } = await renderWithProviders(<Composer />);
    await addPhoto();
    await screen.findByText('Photo attached');

    await setOnline(false);
    await setOnline(true);

    expect(api.getRequests('post', '/attachments')).toHaveLength(1);
  });

  it('joins the running upload on send', async () => {
    const { api } = await renderWithProviders(<Composer />);
    const finishUpload = api.delayNext('post', '/attachments');
    await addPhoto();

    await pressButton('Send');
    finishUpload();

    expect(await screen.findByText(/^Sent /)).toBeOnTheScreen();
    expect(api.getRequests('post', '/attachments')).toHaveLength(1);
  });

  it('uploads again when the server has purged the photo', async () => {
    const { api } = await renderWithProviders(<Composer />);
    await addPhoto();
    await screen.findByText('Photo attached');
    api.attachments.clear();

    await pressButton('Send after purge');

    const [attachmentId] = api.attachments.keys();
    expect(await screen.findByText(`Sent ${attachmentId}`)).toBeOnTheScreen();
  });
});

describe('a sent photo', () => {
  const attachment = createAttachment();

  it('opens full screen', async () => {
    const app = await renderWithProviders(<MessagePhoto attachment={attachment} />);

    await pressButton('Open your photo');

    expect(app.getCurrentRoute()).toMatchObject({ name: 'ImageViewer', params: { attachment } });
  });

  it('retries a failed download', async () => {
    const { services } = await renderWithProviders(<MessagePhoto attachment={attachment} />, {
      prepare({ fileStore }) {
        fileStore.downloadError = new Error('download returned 503');
      },
    });
    services.fileStore.downloadError = null;

    await pressButton(/Tap to retry/);

    expect(await screen.findByRole('button', { name: 'Open your photo' })).toBeOnTheScreen();
  });
});

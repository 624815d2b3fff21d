import { screen } from '@testing-library/react-native';

import {
  createAttachment,
  createInMemoryApi,
  createMessage,
  pressButton,
  renderApp,
  renderWithProviders,
} from '../../dev/testing';
import { GeneratedImage, ImagesUnavailableNotice } from '.';

const prompt = 'a fox reading in a library';
const attachment = createAttachment({ kind: 'generated_image', width: 1024, height: 1024 });

const route = { name: 'ImageViewer', params: { attachment, prompt } } as const;

async function openViewer() {
  const app = await renderApp({ route });
  await screen.findByRole('img', { name: prompt });
  return app;
}

describe('an Image-mode answer', () => {
  it('shows a placeholder while the image is generated', async () => {
    const message = createMessage({ status: 'streaming' });

    await renderWithProviders(<GeneratedImage message={message} prompt={prompt} />);

    expect(screen.getByRole('progressbar', { name: 'Creating your image' })).toBeOnTheScreen();
  });

  it('shows no placeholder once it is stopped', async () => {
    const message = createMessage({ status: 'stopped' });

    await renderWithProviders(<GeneratedImage message={message} prompt={prompt} />);

    expect(screen.queryByRole('progressbar')).toBeNull();
  });

  it('opens the viewer with its prompt', async () => {
    const message = createMessage({ attachment });
    const app = await renderWithProviders(<GeneratedImage message={message} prompt={prompt} />);

    await pressButton(`Open image: ${prompt}`);

    expect(app.getCurrentRoute()).toMatchObject({ name: 'ImageViewer', params: { prompt } });
  });
});

it('says when the server has no image model', async () => {
  const api = createInMemoryApi();
  api.media.availability.isImageAvailable = false;

  await renderWithProviders(<ImagesUnavailableNotice />, { api });

  expect(await screen.findByText(/Image creation isn't available/)).toBeOnTheScreen();
});

describe('the viewer', () => {
  it('shows the prompt', async () => {
    await openViewer();

    expect(screen.getByText(prompt)).toBeOnTheScreen();
  });

  it('saves the image to the photo library', async () => {
    const { services } = await openViewer();

    await pressButton('Save');

    expect(await screen.findByText('Saved to Photos')).toBeOnTheScreen();
    expect(services.photoLibrary.savedFiles).toMatchObject([{ name: `${attachment.id}.jpeg` }]);
  });

  it('offers the settings when saving is denied', async () => {
    const { services } = await openViewer();
    services.permissions.statuses.photoLibraryAdd = 'denied';

    await pressButton('Save');

    expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
    expect(services.photoLibrary.savedFiles).toEqual([]);
  });

  it('reports a failed save', async () => {
    const { services } = await openViewer();
    jest.spyOn(services.photoLibrary, 'saveImage').mockRejectedValue(new Error('disk is full'));

    await pressButton('Save');

    expect(await screen.findByText(/Couldn't save the image/)).toBeOnTheScreen();
  });

  it('shares the image file', async () => {
    const { services } = await openViewer();

    await pressButton('Share');

    expect(services.share.files).toMatchObject([{ name: `${attachment.id}.jpeg` }]);
  });

  it('retries a failed download', async () => {
    const { services } = await renderApp({
      route,
      prepare({ fileStore }) {
        fileStore.downloadError = new Error('download returned 503');
      },
    });
    await screen.findByText("Couldn't load this image");
    services.fileStore.downloadError = null;

    await pressButton('Retry');

    expect(await screen.findByRole('img', { name: prompt })).toBeOnTheScreen();
  });
});

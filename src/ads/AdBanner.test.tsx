import { screen, userEvent } from '@testing-library/react-native';

import { createFakeAdSlot } from '../../dev/fakes/ads';
import { createUser, renderWithProviders } from '../../dev/testing';
import { AdBanner } from './AdBanner';

const banner = <AdBanner placement="list" />;

test("a free user's ad opens the paywall", async () => {
  const { getCurrentRoute } = await renderWithProviders(banner);

  await userEvent.press(await screen.findByRole('button', { name: /^Ad:/ }));

  expect(getCurrentRoute().name).toBe('Paywall');
});

test('no ad is requested for a subscriber', async () => {
  const ads = { loadAd: jest.fn() };

  await renderWithProviders(banner, { user: createUser({ plan: 'premium' }), services: { ads } });

  expect(ads.loadAd).not.toHaveBeenCalled();
});

test('a failed ad shows no text', async () => {
  const isFailing = jest.fn(() => true);

  await renderWithProviders(banner, { services: { ads: createFakeAdSlot(isFailing) } });

  expect(isFailing).toHaveBeenCalled();
  expect(screen.queryByText(/./)).toBeNull();
});

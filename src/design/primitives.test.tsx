import { screen, userEvent } from '@testing-library/react-native';

import { renderWithProviders } from '../../dev/testing';
import { Button, palettes, Text, TextField, useThemePreference } from '.';

function ThemeSwitch() {
  const { setPreference } = useThemePreference();
  return (
    <>
      <Text>Sample</Text>
      <Button label="Dark" onPress={() => setPreference('dark')} />
    </>
  );
}

test('the theme preference survives a restart', async () => {
  const { restart } = await renderWithProviders(<ThemeSwitch />);

  await userEvent.press(screen.getByRole('button', { name: 'Dark' }));
  await restart();

  expect(screen.getByText('Sample')).toHaveStyle({ color: palettes.dark.text });
});

test('a loading button ignores presses', async () => {
  const onPress = jest.fn();
  await renderWithProviders(<Button label="Save" isLoading onPress={onPress} />);

  await userEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(onPress).not.toHaveBeenCalled();
});

test('a password field reveals its text on request', async () => {
  await renderWithProviders(<TextField label="Password" isPassword />);
  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', true);

  await userEvent.press(screen.getByRole('button', { name: 'Show password' }));

  expect(screen.getByLabelText('Password')).toHaveProp('secureTextEntry', false);
});

test('the app can restart after a rendering error', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  let isBroken = true;
  function Content() {
    if (isBroken) {
      throw new Error('render failed');
    }
    return <Text>Recovered</Text>;
  }
  await renderWithProviders(<Content />);

  isBroken = false;
  await userEvent.press(screen.getByRole('button', { name: 'Restart' }));

  expect(await screen.findByText('Recovered')).toBeVisible();
  consoleError.mockRestore();
});

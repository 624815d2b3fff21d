import { act, fireEvent, screen, userEvent } from '@testing-library/react-native';

/** Waits for the button, then presses it. */
export async function pressButton(name: string | RegExp) {
  const button = await screen.findByRole('button', { name });
  await act(async () => fireEvent.press(button));
}

/** Replaces the text of the field labelled `label`. */
export function fillField(label: string, text: string) {
  return userEvent.paste(screen.getByLabelText(label), text);
}

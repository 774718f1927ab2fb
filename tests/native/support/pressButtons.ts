import { act, fireEvent, screen } from '@testing-library/react-native';

/** Presses buttons one after another, waiting for each to appear. */
export async function pressButtons(...names) {
  for (const name of names) {
    const button = await screen.findByRole('button', { name });
    await act(async () => fireEvent.press(button));
  }
}

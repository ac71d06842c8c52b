import { fireEvent, screen, userEvent } from '@testing-library/react-native';

/** Presses the last match, which is the one in the topmost screen or sheet. */
export async function pressText(text: string | RegExp): Promise<void> {
  await userEvent.press((await screen.findAllByText(text)).at(-1)!);
}

export async function fillFields(values: Record<string, string>): Promise<void> {
  for (const [label, value] of Object.entries(values)) {
    fireEvent.changeText((await screen.findAllByLabelText(label)).at(-1)!, value);
  }
}

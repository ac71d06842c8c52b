import { screen, userEvent } from '@testing-library/react-native';

export async function pressControl(name: string | RegExp, role = 'button'): Promise<void> {
  await userEvent.press(await screen.findByRole(role, { name }));
}

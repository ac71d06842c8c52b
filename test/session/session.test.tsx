import { screen } from '@testing-library/react-native';

import { renderApp } from '../support/renderApp';

test('a stored session opens on Deliveries', async () => {
  await renderApp();

  expect(await screen.findByRole('tab', { name: 'Deliveries', selected: true })).toBeOnTheScreen();
});

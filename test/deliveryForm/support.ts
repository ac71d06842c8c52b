import { fireEvent, screen } from '@testing-library/react-native';

import type { DeliveryFormParamList } from '../../src/navigation/areas/deliveryForm';
import type { Coordinates } from '../../src/services/map.types';
import { renderApp } from '../support/renderApp';
import { server } from '../support/server';

type User = Awaited<ReturnType<typeof renderApp>>['user'];

export async function openForm(params?: DeliveryFormParamList['DeliveryForm']): Promise<User> {
  const { user } = await renderApp({ role: 'dispatcher', route: { name: 'DeliveryForm', params } });
  await screen.findByLabelText('Customer name');
  return user;
}

export async function pressButton(user: User, name: string | RegExp): Promise<void> {
  await user.press(await screen.findByRole('button', { name }));
}

export function fillField(label: string, text: string): void {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

export async function searchAddress(user: User, text: string): Promise<void> {
  await pressButton(user, /Drop-off/);
  fillField('Search address', text);
}

export function moveMap(center: Coordinates): void {
  fireEvent(screen.getByLabelText('Map. Move it to place the pin.'), 'centerChange', center);
}

export async function fillRequiredFields(user: User): Promise<void> {
  await searchAddress(user, 'colonia 1325');
  await pressButton(user, /Colonia 1325/);
  await pressButton(user, 'Confirm drop-off');
  fillField('Customer phone', '099 555 014');
  fillField('Customer name', 'Andrés Silva');
}

export function acceptCreation(): void {
  server.setRoute('POST /deliveries', () => server.areas.deliveries.addDelivery());
}

import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { buildApiRequest } from '../server/areas/developers';
import { renderApp } from '../support/renderApp';
import { server } from '../support/server';
import { pressControl } from './support';

function renderRequestLog() {
  server.areas.developers.requests = [
    buildApiRequest({ id: 'request-1', statusCode: 401, errorCode: 'api_key_revoked' }),
    buildApiRequest({ id: 'request-2', method: 'GET', path: '/locations', statusCode: 200 }),
  ];
  return renderApp({ route: { name: 'RequestLog' } });
}

test('copies the sample of a guide', async () => {
  const { services } = await renderApp({ tab: 'Developers' });
  await pressControl('Integrations', 'radio');
  await pressControl(/Point of sale/);

  await pressControl('Copy sample');

  expect(services.clipboard.text).toBe('curl https://dropline.test/deliveries');
});

test('asks for a location when the sample has none', async () => {
  server.areas.developers.guides.location = null;

  await renderApp({ route: { name: 'IntegrationGuide', params: { guideId: 'pos' } } });

  expect(await screen.findByRole('button', { name: /Add a pickup location/ })).toBeOnTheScreen();
});

test('filters the request log to failures', async () => {
  await renderRequestLog();

  await pressControl('Failed', 'radio');

  expect(screen.getByText('POST /deliveries')).toBeOnTheScreen();
  expect(screen.queryByText('GET /locations')).toBeNull();
});

test('opens the reference at the error of a request', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  await renderRequestLog();
  await pressControl(/api_key_revoked/);

  await pressControl('Look up this error');

  expect(openUrl).toHaveBeenCalledWith('https://dropline.test/docs#error-api_key_revoked');
});

import { listNotifications } from '../../src/services/api/generated/endpoints';
import { INBOX_POLL_INTERVAL_MS, pollInbox } from '../../src/services/inboxPoller';
import { AlertsArea } from '../server/areas/alerts';

jest.mock('../../src/services/api/generated/endpoints');
jest.useFakeTimers();

async function startPolling() {
  const inbox = new AlertsArea();
  inbox.addAlert({ title: 'Before the first poll' });
  jest
    .mocked(listNotifications)
    .mockImplementation(async () => ({ items: inbox.alerts, nextCursor: null, unreadCount: 0 }));
  const titles: string[] = [];
  const stopPolling = pollInbox(message => titles.push(message.title));
  await jest.advanceTimersByTimeAsync(0);
  return { inbox, titles, stopPolling };
}

function advancePolls(pollCount: number) {
  return jest.advanceTimersByTimeAsync(pollCount * INBOX_POLL_INTERVAL_MS);
}

afterEach(() => jest.clearAllTimers());

test('emits each new alert once, oldest first', async () => {
  const { inbox, titles } = await startPolling();
  inbox.addAlert({ title: 'First' });
  inbox.addAlert({ title: 'Second' });

  await advancePolls(2);

  expect(titles).toEqual(['First', 'Second']);
});

test('skips an alert that has been read in the meantime', async () => {
  const { inbox, titles } = await startPolling();
  inbox.addAlert({ readAt: '2027-03-10T15:30:00Z' });

  await advancePolls(1);

  expect(titles).toEqual([]);
});

test('emits an alert that arrived during a failed poll', async () => {
  const { inbox, titles } = await startPolling();
  inbox.addAlert({ title: 'During the outage' });
  jest.mocked(listNotifications).mockRejectedValueOnce(new Error('offline'));

  await advancePolls(2);

  expect(titles).toEqual(['During the outage']);
});

test('emits nothing after it is stopped', async () => {
  const { inbox, titles, stopPolling } = await startPolling();
  inbox.addAlert();

  stopPolling();
  await advancePolls(1);

  expect(titles).toEqual([]);
});

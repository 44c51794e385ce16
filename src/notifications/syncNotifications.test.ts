import { focusManager } from '@tanstack/react-query';

import { createNetworkFailure } from '../../dev/testing/FakeApi';
import { createTestContext, type TestOptions } from '../../dev/testing/render';
import type { PendingNotification } from '../api/generated';
import { useToastStore } from '../components/toast';
import { runBackgroundSync } from '../offline/backgroundSync';
import { endSession } from '../session/sessionLifecycle';
import { syncNotifications } from './syncNotifications';

const ACKNOWLEDGE_ROUTE = 'POST /notifications/acknowledge';
const WITHOUT_PERMISSION: TestOptions = { device: { permissions: { notifications: 'blocked' } } };

function createMessage(overrides: Partial<PendingNotification> = {}): PendingNotification {
  return {
    id: 'message-1',
    kind: 'new_follower',
    subjectId: 'subject-1',
    subjectTitle: 'Old mill',
    actorId: 'user-atlas',
    actorHandle: 'atlas',
    createdAt: '2026-03-02T08:00:00Z',
    ...overrides,
  };
}

async function createInbox(items = [createMessage()], options: TestOptions = {}) {
  const { api, services } = await createTestContext(options);
  api.stub({
    'GET /notifications': { items, nextCursor: null },
    'PUT /notifications/token': null,
    [ACKNOWLEDGE_ROUTE]: null,
  });
  return { api, services, getDisplayed: () => services.device.getActivity().notifications };
}

afterEach(() => focusManager.setFocused(undefined));

test.each([
  ['new_follower', '@atlas started following you.', 'framewalk://u/subject-1'],
  ['framie_matched', 'A traveller photographed Old mill.', 'framewalk://f/subject-1'],
  ['adventure_copied', '@atlas copied Old mill.', 'framewalk://a/subject-1'],
] as const)('displays %s with a link to its subject', async (kind, body, url) => {
  const { getDisplayed, services } = await createInbox([createMessage({ kind })]);

  await syncNotifications(services);

  expect(getDisplayed()).toMatchObject([{ body, url }]);
});

test('summarises many messages of one kind', async () => {
  const messages = ['a', 'b', 'c', 'd'].map((id) => createMessage({ id }));
  const { getDisplayed, services } = await createInbox(messages);

  await syncNotifications(services);

  expect(getDisplayed()).toMatchObject([{ title: '4 new followers' }]);
});

test('acknowledges every page', async () => {
  const { api, services } = await createInbox();
  const pages = [
    { items: [createMessage({ id: 'a' })], nextCursor: 'cursor' },
    { items: [createMessage({ id: 'b' })], nextCursor: null },
  ];
  api.stub({ 'GET /notifications': () => pages.shift() });

  await syncNotifications(services);

  const bodies = api.getRequests(ACKNOWLEDGE_ROUTE).map(({ body }) => body);
  expect(bodies).toEqual([{ ids: ['a'] }, { ids: ['b'] }]);
});

test('displays a message once when its acknowledgement fails', async () => {
  const { api, services } = await createInbox();
  const displayNotification = jest.spyOn(services.notifications, 'displayNotification');
  api.stub({ [ACKNOWLEDGE_ROUTE]: createNetworkFailure() });
  await syncNotifications(services);

  await syncNotifications(services);

  expect(api.getRequests(ACKNOWLEDGE_ROUTE)).toHaveLength(2);
  expect(displayNotification).toHaveBeenCalledTimes(1);
});

test('displays nothing that arrives after a sign-out', async () => {
  const { api, getDisplayed, services } = await createInbox();
  api.stub({
    'GET /notifications': async () => {
      await endSession(services);
      return { items: [createMessage()], nextCursor: null };
    },
  });

  await syncNotifications(services);

  expect(getDisplayed()).toEqual([]);
});

test('removes displayed notifications at sign-out', async () => {
  const { getDisplayed, services } = await createInbox();
  await syncNotifications(services);

  await endSession(services);

  expect(getDisplayed()).toEqual([]);
});

test('shows a toast without the permission', async () => {
  const { services } = await createInbox([createMessage()], WITHOUT_PERMISSION);

  await syncNotifications(services);

  expect(useToastStore.getState().toast?.message).toBe('@atlas started following you.');
});

test('makes no request in the background without the permission', async () => {
  const { api, services } = await createInbox([createMessage()], WITHOUT_PERMISSION);
  focusManager.setFocused(false);

  await syncNotifications(services);

  expect(api.getRequests('GET /notifications')).toEqual([]);
});

test('registers the token once', async () => {
  const { api, services } = await createInbox([]);
  await syncNotifications(services);

  await syncNotifications(services);

  expect(api.getRequests('PUT /notifications/token')).toHaveLength(1);
});

test('runs in a background fetch', async () => {
  const { getDisplayed, services } = await createInbox();

  await runBackgroundSync(services);

  expect(getDisplayed()).toHaveLength(1);
});

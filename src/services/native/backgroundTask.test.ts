import BackgroundFetch from 'react-native-background-fetch';

import { backgroundTask, registerHeadlessTask } from './backgroundTask';

jest.mock('react-native-background-fetch', () => ({
  STATUS_DENIED: 1,
  STATUS_AVAILABLE: 2,
  NETWORK_TYPE_ANY: 1,
  configure: jest.fn(),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
  status: jest.fn(),
}));

const library = jest.mocked(BackgroundFetch);

async function registerTask(task: () => Promise<void>) {
  await backgroundTask.registerTask(task);
  const [config, onEvent, onTimeout] = library.configure.mock.lastCall!;
  return { config, onEvent, onTimeout };
}

function registerHeadlessHandler(task: () => Promise<void>) {
  registerHeadlessTask(task);
  return library.registerHeadlessTask.mock.lastCall![0];
}

beforeEach(() => jest.resetAllMocks());

test('schedules events that outlive the app and a reboot', async () => {
  const { config } = await registerTask(jest.fn());

  expect(config).toMatchObject({ stopOnTerminate: false, startOnBoot: true, enableHeadless: true });
});

test('finishes the event only after the task', async () => {
  const { onEvent } = await registerTask(async () => {
    await Promise.resolve();
    expect(library.finish).not.toHaveBeenCalled();
  });

  await onEvent('fetch');

  expect(library.finish).toHaveBeenCalledWith('fetch');
});

test('finishes the event when the task fails', async () => {
  const { onEvent } = await registerTask(() => Promise.reject(new Error('disk full')));

  await expect(onEvent('fetch')).rejects.toThrow('disk full');

  expect(library.finish).toHaveBeenCalledWith('fetch');
});

test('finishes the event on a timeout', async () => {
  const { onTimeout } = await registerTask(jest.fn());

  onTimeout?.('fetch');

  expect(library.finish).toHaveBeenCalledWith('fetch');
});

test('resolves when Background App Refresh is off', async () => {
  library.configure.mockRejectedValue(new Error('1'));
  library.status.mockResolvedValue(library.STATUS_DENIED);

  await expect(backgroundTask.registerTask(jest.fn())).resolves.toBeUndefined();
});

test('rejects on any other configuration failure', async () => {
  library.configure.mockRejectedValue(new Error('scheduler failure'));
  library.status.mockResolvedValue(library.STATUS_AVAILABLE);

  await expect(backgroundTask.registerTask(jest.fn())).rejects.toThrow('scheduler failure');
});

test('runs the headless task and finishes its event', async () => {
  const task = jest.fn();

  await registerHeadlessHandler(task)({ taskId: 'fetch', timeout: false });

  expect(task).toHaveBeenCalledTimes(1);
  expect(library.finish).toHaveBeenCalledWith('fetch');
});

test('finishes a headless timeout without running the task', async () => {
  const task = jest.fn();

  await registerHeadlessHandler(task)({ taskId: 'fetch', timeout: true });

  expect(task).not.toHaveBeenCalled();
  expect(library.finish).toHaveBeenCalledWith('fetch');
});

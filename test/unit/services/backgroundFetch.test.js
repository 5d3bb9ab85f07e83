import BackgroundFetch from 'react-native-background-fetch';

import {
  backgroundFetch,
  registerHeadlessTask,
} from '../../../src/services/backgroundFetch';

jest.mock('react-native-background-fetch', () => ({
  STATUS_DENIED: 1,
  STATUS_AVAILABLE: 2,
  status: jest.fn(),
  configure: jest.fn(),
  finish: jest.fn(),
  registerHeadlessTask: jest.fn(),
}));

async function configureTask(task) {
  BackgroundFetch.status.mockResolvedValue(BackgroundFetch.STATUS_AVAILABLE);
  await backgroundFetch.configure(task);
  const [, emitFetch, emitTimeout] = BackgroundFetch.configure.mock.lastCall;
  return { emitFetch, emitTimeout };
}

beforeEach(() => {
  jest.clearAllMocks();
});

it('finishes a fetch whose task succeeds', async () => {
  const { emitFetch } = await configureTask(jest.fn());

  await emitFetch('task-1');

  expect(BackgroundFetch.finish).toHaveBeenCalledWith('task-1');
});

it('finishes a fetch whose task fails', async () => {
  const { emitFetch } = await configureTask(() =>
    Promise.reject(new Error('Network Error')),
  );

  await expect(emitFetch('task-1')).rejects.toThrow('Network Error');

  expect(BackgroundFetch.finish).toHaveBeenCalledWith('task-1');
});

it('finishes a fetch that times out', async () => {
  const { emitTimeout } = await configureTask(jest.fn());

  emitTimeout('task-1');

  expect(BackgroundFetch.finish).toHaveBeenCalledWith('task-1');
});

it('registers nothing while background refresh is disabled', async () => {
  BackgroundFetch.status.mockResolvedValue(BackgroundFetch.STATUS_DENIED);

  await backgroundFetch.configure(jest.fn());

  expect(BackgroundFetch.configure).not.toHaveBeenCalled();
});

it.each([
  { timeout: false, runCount: 1 },
  { timeout: true, runCount: 0 },
])(
  'finishes a headless event with timeout=$timeout after $runCount task runs',
  async ({ timeout, runCount }) => {
    const task = jest.fn();
    registerHeadlessTask(task);
    const [emitEvent] = BackgroundFetch.registerHeadlessTask.mock.lastCall;

    await emitEvent({ taskId: 'task-1', timeout });

    expect(task).toHaveBeenCalledTimes(runCount);
    expect(BackgroundFetch.finish).toHaveBeenCalledWith('task-1');
  },
);

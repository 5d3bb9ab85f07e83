import BackgroundFetch from 'react-native-background-fetch';

const OPTIONS = {
  minimumFetchInterval: 15, // Minutes; the shortest interval that Android schedules.
  requiredNetworkType: BackgroundFetch.NETWORK_TYPE_ANY,
  stopOnTerminate: false,
  startOnBoot: true,
  enableHeadless: true,
};

async function runTask(task, taskId) {
  try {
    await task();
  } finally {
    BackgroundFetch.finish(taskId);
  }
}

async function configure(task) {
  // On iOS, BackgroundFetch.configure rejects while Background App Refresh is off.
  if ((await BackgroundFetch.status()) !== BackgroundFetch.STATUS_AVAILABLE) {
    return;
  }
  await BackgroundFetch.configure(
    OPTIONS,
    taskId => runTask(task, taskId),
    taskId => BackgroundFetch.finish(taskId),
  );
}

/** Registers the task that Android runs while the app is terminated. */
export function registerHeadlessTask(task) {
  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) => {
    if (timeout) {
      BackgroundFetch.finish(taskId);
      return;
    }
    await runTask(task, taskId);
  });
}

export const backgroundFetch = { configure };

import BackgroundFetch from 'react-native-background-fetch';

/** Has the system run `work` now and then while the app is closed: at best every 15 minutes. */
export const runInBackground = work => {
  const finish = taskId => BackgroundFetch.finish(taskId);
  const run = async taskId => {
    // Nobody is there to tell, and the next run or launch tries again.
    await work().catch(() => {});
    finish(taskId);
  };

  BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
    timeout ? finish(taskId) : run(taskId),
  );
  const settings = {
    minimumFetchInterval: 15,
    stopOnTerminate: false,
    startOnBoot: true,
    enableHeadless: true,
  };
  // Refused when the user has turned background refresh off.
  BackgroundFetch.configure(settings, run, finish).catch(() => {});
};

/**
 * Wraps an async `task` so that runs never overlap. Calls made during a run share one further run,
 * so the promise of each call settles after a run that began after that call.
 */
export function coalesceCalls(task) {
  let lastRun = Promise.resolve();
  let waitingRun = null;

  function runTask() {
    waitingRun = null;
    return task();
  }

  return () => {
    if (!waitingRun) {
      waitingRun = lastRun.then(runTask, runTask);
      lastRun = waitingRun;
    }
    return waitingRun;
  };
}

import { sendFailure } from './bridge';

let lastTask = Promise.resolve();

/** Runs tasks one at a time, because the renderer ignores a move while another is in progress. */
export function enqueueTask(task) {
  lastTask = lastTask.then(task).catch(sendFailure);
}

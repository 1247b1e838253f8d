import {addAbortListener} from 'node:events';
import {setTimeout} from 'node:timers/promises';
import {run, type RunnerOptions} from 'graphile-worker';

const RESTART_MS = 1000;

/** Works a lane's jobs until the signal aborts and those under way have ended. */
export async function runLane(
  options: RunnerOptions,
  signal: AbortSignal,
): Promise<void> {
  while (!signal.aborted) {
    try {
      const runner = await run({
        ...options,
        parsedCronItems: [],
        noHandleSignals: true,
        // Without batching, a failure to record a job's outcome ends the whole
        // process. With it, only this runner ends.
        preset: {worker: {completeJobBatchDelay: 0, failJobBatchDelay: 0}},
      });
      // `runner.promise` reports whatever goes wrong in stopping.
      const stop = (): void => void runner.stop().catch(() => {});
      const listener = addAbortListener(signal, stop);
      await runner.promise.finally(() => listener[Symbol.dispose]());
    } catch (error) {
      options.logger?.error(`Restarting a job lane: ${String(error)}`);
      await setTimeout(RESTART_MS);
    }
  }
}

import { once } from "node:events";
import { setTimeout } from "node:timers/promises";
import { Logger, run, type RunnerOptions } from "graphile-worker";
import { loggableStack } from "@/logging";
import type { Services } from "@/services";
import { cleanUp } from "./clean-up";
import { eraseDepartedMembers } from "./erasure";

// Each job finds its work in our own tables, so the next run finishes whatever one leaves undone.
const SCHEDULE = `
  */10 * * * * erase_departed_members ?max=1&jobKey=erasure
  */10 * * * * clean_up ?max=1&jobKey=clean-up
`;
const RESTART_DELAY_MS = 5000;

interface Jobs {
  stop(): Promise<void>;
}

/** Every instance runs this, and graphile-worker gives each scheduled job to one of them. */
export function startJobs(services: Services): Jobs {
  const stopping = new AbortController();
  const finished = keepRunning(services, stopping.signal);
  return {
    stop() {
      stopping.abort();
      return finished;
    },
  };
}

/** graphile-worker gives up if it loses the database at the wrong moment, so it is started again. */
async function keepRunning(
  services: Services,
  stopping: AbortSignal,
): Promise<void> {
  const stopped = once(stopping, "abort");
  while (!stopping.aborted) {
    try {
      const runner = await run(runnerOptions(services));
      await Promise.race([runner.promise, stopped.then(() => runner.stop())]);
    } catch (error) {
      services.logger.error({ stack: loggableStack(error) }, "Jobs stopped");
    }
    await Promise.race([
      setTimeout(RESTART_DELAY_MS, null, { ref: false }),
      stopped,
    ]);
  }
}

function runnerOptions(services: Services): RunnerOptions {
  return {
    pgPool: services.pool,
    crontab: SCHEDULE,
    taskList: {
      erase_departed_members: () => eraseDepartedMembers(services),
      clean_up: () => cleanUp(services),
    },
    noHandleSignals: true,
    logger: new Logger(
      () => (level, message) =>
        services.logger[level === "warning" ? "warn" : level](message),
    ),
  };
}

import { openDiskMediaStore } from "@/gateways/media-store";
import { startPushHub } from "@/gateways/push";
import { type Address, type Api, listen } from "@/http-server";
import { startJobs } from "@/jobs";
import { createCatalogMatcher } from "@/recognition/catalog-matcher";
import { startLabelRecognizer } from "@/recognition/label-recognizer";
import type { Connection } from "@/schema/connection";
import type { Services } from "@/services";

/** What an entry point chooses. Every other service is the real one. */
interface Choices extends Pick<
  Services,
  "mailer" | "logger" | "secret" | "operator" | "proxyCount"
> {
  mediaDirectory: string;
  recognitionWorkers: number;
}

interface RunningServices extends Services {
  stop(): Promise<void>;
}

export async function startServices(
  { db, pool, close }: Connection,
  { mediaDirectory, recognitionWorkers, ...chosen }: Choices,
): Promise<RunningServices> {
  const push = await startPushHub(pool);
  const matcher = createCatalogMatcher(db);
  const recognizer = await startLabelRecognizer({
    matcher,
    workers: recognitionWorkers,
  });
  return {
    ...chosen,
    db,
    pool,
    mediaStore: await openDiskMediaStore(mediaDirectory),
    push,
    matcher,
    recognizer,
    now: () => new Date(),
    async stop() {
      await Promise.all([push.close(), recognizer.close()]);
      await close();
    },
  };
}

/** Serves until the process is told to stop, and lets requests in flight finish. Gives the port. */
export async function startServer(
  api: Api,
  services: RunningServices,
  address: Address,
): Promise<number> {
  const server = await listen(api, address);
  const jobs = startJobs(services);

  const toldToStop = new Promise((resolve) =>
    process.on("SIGINT", resolve).on("SIGTERM", resolve),
  );
  void toldToStop.then(async () => {
    await Promise.all([server.close(), jobs.stop()]);
    await services.stop();
  });
  return server.port;
}

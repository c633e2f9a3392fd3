import { openDiskMediaStore } from "@/gateways/media-store";
import { type Address, type Api, listen } from "@/http-server";
import { createCatalogMatcher } from "@/recognition/catalog-matcher";
import type { Connection } from "@/schema/connection";
import type { Services } from "@/services";

/** What an entry point chooses. Every other service is the real one. */
interface Choices extends Pick<
  Services,
  "mailer" | "logger" | "secret" | "push" | "recognizer"
> {
  mediaDirectory: string;
}

interface RunningServices extends Services {
  stop(): Promise<void>;
}

export async function startServices(
  { db, pool, close }: Connection,
  { mediaDirectory, ...chosen }: Choices,
): Promise<RunningServices> {
  return {
    ...chosen,
    db,
    pool,
    mediaStore: await openDiskMediaStore(mediaDirectory),
    matcher: createCatalogMatcher(db),
    now: () => new Date(),
    stop: close,
  };
}

/** Serves until the process is told to stop, and lets requests in flight finish. Gives the port. */
export async function startServer(
  api: Api,
  services: RunningServices,
  address: Address,
): Promise<number> {
  const server = await listen(api, address);

  const toldToStop = new Promise((resolve) =>
    process.on("SIGINT", resolve).on("SIGTERM", resolve),
  );
  void toldToStop.then(async () => {
    await server.close();
    await services.stop();
  });
  return server.port;
}

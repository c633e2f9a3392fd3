// Open Food Facts asks every client to name itself.
const USER_AGENT = "Copita catalog download";

/** Node gives up by itself on a host that is silent for five minutes. */
export async function fetchOk(address: string): Promise<Response> {
  const response = await fetch(address, {
    headers: { "User-Agent": USER_AGENT },
  });
  if (!response.ok)
    throw new Error(`${new URL(address).host} answered ${response.status}`);
  return response;
}

export async function fetchFile(address: string): Promise<Uint8Array> {
  return new Uint8Array(await (await fetchOk(address)).arrayBuffer());
}

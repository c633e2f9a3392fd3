export type Client = ReturnType<typeof createClient>;

/** Calls the API over HTTP, as a stranger or with a member's token. */
export function createClient(baseUrl: string, token?: string) {
  async function send(
    method: string,
    path: string,
    body?: unknown,
    extraHeaders = {},
  ) {
    const headers = new Headers(extraHeaders);
    if (token) headers.set("Authorization", `Bearer ${token}`);

    const isJson = body !== undefined && !(body instanceof FormData);
    if (isJson) headers.set("Content-Type", "application/json");

    const reply = await fetch(baseUrl + path, {
      method,
      headers,
      body: isJson ? JSON.stringify(body) : body,
    });
    return {
      status: reply.status,
      headers: reply.headers,
      body: await bodyOf(reply),
    };
  }

  return {
    send,
    get: (path: string) => send("GET", path),
    post: (path: string, body?: unknown) => send("POST", path, body),
    put: (path: string, body?: unknown) => send("PUT", path, body),
    patch: (path: string, body?: unknown) => send("PATCH", path, body),
    delete: (path: string, body?: unknown) => send("DELETE", path, body),
  };
}

async function bodyOf(reply: Response) {
  const type = reply.headers.get("Content-Type") ?? "";
  if (type.startsWith("application/json"))
    return JSON.parse(await reply.text());
  if (type.startsWith("image/")) return Buffer.from(await reply.arrayBuffer());
  return reply.text();
}

export function formWith(
  field: string,
  fileName: string,
  content: Buffer | string,
) {
  const form = new FormData();
  form.set(field, new File([content], fileName));
  return form;
}

/** Starts `count` calls together and waits for them all. */
export function atOnce<Result>(
  count: number,
  call: (index: number) => Promise<Result>,
) {
  return Promise.all(Array.from({ length: count }, (_, index) => call(index)));
}

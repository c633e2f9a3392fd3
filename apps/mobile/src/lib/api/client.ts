import axios from "axios";
import type { Files, LocalFile } from "@/lib/device/files";
import type { DeviceServices } from "@/lib/device/services";
import { type Failure, OFFLINE, toFailure } from "./failure";

const USUAL_TIMEOUT_MS = 15_000;
const UPLOAD_TIMEOUT_MS = 60_000;

const SESSION_CHANGED: Failure = {
  status: null,
  reason: "session_changed",
  message: "You have signed out.",
};

export interface ServerRequest {
  method?: "GET" | "POST" | "PUT" | "PATCH" | "DELETE";
  url: string;
  params?: object;
  body?: object;
  /** Sent as a multipart form, in place of `body`. */
  upload?: {
    field: string;
    file: LocalFile;
    otherFields?: Record<string, string>;
  };
  headers?: Record<string, string>;
  timeoutMs?: number;
}

/** Resolves with the reply's body, and rejects with a Failure. */
export type CallServer = <Reply>(
  request: ServerRequest,
  signal?: AbortSignal,
) => Promise<Reply>;

interface Session {
  token(): string | null;
  isOnline(): boolean;
  onExpired(): void;
}

export function createServerCaller(
  { apiUrl, files }: DeviceServices,
  session: Session,
): CallServer {
  const http = axios.create({ baseURL: apiUrl });

  async function send<Reply>(
    request: ServerRequest,
    token: string | null,
    signal?: AbortSignal,
  ): Promise<Reply> {
    const { method, url, params, body, upload, headers, timeoutMs } = request;
    const reply = await http.request<Reply>({
      method,
      url,
      params,
      signal,
      data: upload ? await toForm(files, upload) : body,
      timeout: timeoutMs ?? (upload ? UPLOAD_TIMEOUT_MS : USUAL_TIMEOUT_MS),
      headers: {
        ...headers,
        Authorization: token && `Bearer ${token}`,
      },
    });
    return reply.data;
  }

  return async <Reply>(request: ServerRequest, signal?: AbortSignal) => {
    if (!session.isOnline()) throw OFFLINE;

    const token = session.token();
    try {
      const reply = await send<Reply>(request, token, signal);
      if (session.token() === token) return reply;
    } catch (error) {
      if (session.token() === token) {
        const failure = toFailure(error);
        if (failure.reason === "signed_out") session.onExpired();
        throw failure;
      }
    }
    // What the server said to one account must not reach the next.
    throw SESSION_CHANGED;
  };
}

async function toForm(
  files: Files,
  { field, file, otherFields = {} }: NonNullable<ServerRequest["upload"]>,
): Promise<FormData> {
  const form = new FormData();
  for (const [name, value] of Object.entries(otherFields))
    form.append(name, value);
  await files.attach(form, field, file);
  return form;
}

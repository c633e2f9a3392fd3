import type { Client } from "./client";
import type { TestApi } from "./test-api";

export interface JsonSchema {
  type?: string | string[];
  format?: string;
  enum?: unknown[];
  minimum?: number;
  maximum?: number;
  maxLength?: number;
  items?: JsonSchema;
  properties?: Record<string, JsonSchema>;
  anyOf?: JsonSchema[];
  oneOf?: JsonSchema[];
}

export interface Operation {
  /** Such as `GET /spirits/{id}`. */
  name: string;
  method: string;
  path: string;
  /** Describes all that is sent, as one object with `path`, `query`, `header` and `json` or `form`. */
  input: JsonSchema;
}

/** Every route, as the OpenAPI document describes it. */
export async function operationsOf(api: TestApi): Promise<Operation[]> {
  const { paths } = (await api.stranger.get("/openapi.json")).body;
  return Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([verb, description]) => {
      const method = verb.toUpperCase();
      return {
        name: `${method} ${path}`,
        method,
        path,
        input: inputOf(description),
      };
    }),
  );
}

function inputOf({ parameters = [], requestBody }): JsonSchema {
  const properties = {};
  for (const { in: place, name, schema } of parameters) {
    properties[place] ??= { properties: {} };
    properties[place].properties[name] = schema;
  }
  for (const [type, { schema }] of Object.entries(requestBody?.content ?? {})) {
    properties[type === "application/json" ? "json" : "form"] = schema;
  }
  return { properties };
}

export function perform(client: Client, { method, path }: Operation, input) {
  const filledPath = path.replace(/{(\w+)}/g, (_, name) =>
    encodeURIComponent(textOf(input.path?.[name])),
  );
  const query = new URLSearchParams(textEntriesOf(input.query));
  const headers = textEntriesOf(input.header).map(([name, text]) => [
    name,
    encodeURIComponent(text),
  ]);
  return client.send(
    method,
    `${filledPath}?${query}`,
    input.form ? formOf(input.form) : input.json,
    headers,
  );
}

function formOf(fields: object) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) form.set(name, value);
  return form;
}

function textEntriesOf(fields: object | undefined) {
  return Object.entries(fields ?? {})
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => [name, textOf(value)]);
}

function textOf(value: unknown) {
  return String(value).toWellFormed();
}

import { errorReplySchema } from "@copita/validators/error";
import type { z } from "zod";

interface Json<Schema> {
  content: { "application/json": { schema: Schema } };
}

interface Reply<Schema> extends Json<Schema> {
  description: string;
}

function json<Schema extends z.ZodType>(schema: Schema): Json<Schema> {
  return { content: { "application/json": { schema } } };
}

export const refusals = {
  "4XX": { description: "Refused, with the reason", ...json(errorReplySchema) },
};

export function sends<Schema extends z.ZodType>(
  schema: Schema,
): Json<Schema> & { required: true } {
  return { required: true, ...json(schema) };
}

export function sendsForm<Schema extends z.ZodType>(
  schema: Schema,
): { required: true; content: { "multipart/form-data": { schema: Schema } } } {
  return { required: true, content: { "multipart/form-data": { schema } } };
}

export function answers<Schema extends z.ZodType>(
  schema: Schema,
): { 200: Reply<Schema> } & typeof refusals {
  return { 200: { description: "Done", ...json(schema) }, ...refusals };
}

export const answersNothing = { 204: { description: "Done" }, ...refusals };

import { OpenAPIHono } from "@hono/zod-openapi";
import type { z } from "zod";
import { Refusal } from "@/errors";
import type { RequestContext } from "@/middleware/context";

export type Router = OpenAPIHono<RequestContext>;

export function createRouter(): Router {
  return new OpenAPIHono<RequestContext>({
    defaultHook: (result) => {
      if (result.success) return;
      const message = describeFirstIssue(result.error, result.target);
      throw new Refusal(400, "invalid_input", message);
    },
  });
}

/** Names the field, unless it is part of the address, whose name nobody sees. */
function describeFirstIssue(
  { issues: [issue] }: z.ZodError,
  target: string,
): string {
  const field = target === "param" ? "" : issue?.path.join(".");
  return [field, issue?.message].filter(Boolean).join(": ");
}

import { OpenAPIHono } from "@hono/zod-openapi";
import type { z } from "zod";
import { Refusal } from "@/errors";
import type { RequestContext } from "@/middleware/context";

export type Router = OpenAPIHono<RequestContext>;

export function createRouter(): Router {
  return new OpenAPIHono<RequestContext>({
    defaultHook: (result) => {
      if (!result.success)
        throw new Refusal(
          400,
          "invalid_input",
          describeFirstIssue(result.error),
        );
    },
  });
}

function describeFirstIssue({ issues: [issue] }: z.ZodError): string {
  return [issue?.path.join("."), issue?.message].filter(Boolean).join(": ");
}

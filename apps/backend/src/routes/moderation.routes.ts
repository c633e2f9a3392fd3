import { createRouter, type Router } from "./router";

export function moderationRoutes(): Router {
  return createRouter();
}

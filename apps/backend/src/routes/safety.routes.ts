import { createRouter, type Router } from "./router";

export function safetyRoutes(): Router {
  return createRouter();
}

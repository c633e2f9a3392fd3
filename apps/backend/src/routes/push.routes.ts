import { createRouter, type Router } from "./router";

export function pushRoutes(): Router {
  return createRouter();
}

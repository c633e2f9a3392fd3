import { createRouter, type Router } from "./router";

export function nearbyRoutes(): Router {
  return createRouter();
}

import { createRouter, type Router } from "./router";

export function catalogRoutes(): Router {
  return createRouter();
}

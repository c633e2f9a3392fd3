import { createRouter, type Router } from "./router";

export function accountRoutes(): Router {
  return createRouter();
}

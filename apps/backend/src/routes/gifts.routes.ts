import { createRouter, type Router } from "./router";

export function giftsRoutes(): Router {
  return createRouter();
}

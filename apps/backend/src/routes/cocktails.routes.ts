import { createRouter, type Router } from "./router";

export function cocktailsRoutes(): Router {
  return createRouter();
}

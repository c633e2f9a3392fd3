import { createRouter, type Router } from "./router";

export function cellarRoutes(): Router {
  return createRouter();
}

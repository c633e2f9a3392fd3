import { createRouter, type Router } from "./router";

export function pagesRoutes(): Router {
  return createRouter();
}

import { createRouter, type Router } from "./router";

export function reviewsRoutes(): Router {
  return createRouter();
}

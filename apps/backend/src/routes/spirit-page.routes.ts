import { createRouter, type Router } from "./router";

export function spiritPageRoutes(): Router {
  return createRouter();
}

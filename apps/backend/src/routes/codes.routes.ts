import { createRouter, type Router } from "./router";

export function codesRoutes(): Router {
  return createRouter();
}

import { createRouter, type Router } from "./router";

export function membersRoutes(): Router {
  return createRouter();
}

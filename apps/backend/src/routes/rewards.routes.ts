import { createRouter, type Router } from "./router";

export function rewardsRoutes(): Router {
  return createRouter();
}

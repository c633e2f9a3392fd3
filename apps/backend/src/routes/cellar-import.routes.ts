import { createRouter, type Router } from "./router";

export function cellarImportRoutes(): Router {
  return createRouter();
}

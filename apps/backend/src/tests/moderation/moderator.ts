import { test as base } from "../support/test";

export const test = base.extend("moderator", ({ api }) =>
  api.member({ role: "moderator" }),
);

import type { TestProject } from "vitest/node";
import { createSeededDatabase } from "./database";

/** Migrates once. Each test file then copies this database, which is quicker. */
export default async function setup(project: TestProject) {
  const template = await createSeededDatabase();
  project.provide("templateDatabase", template.name);
  return template.drop;
}

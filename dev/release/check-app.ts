import assert from "node:assert/strict";
import { exportApp, PROJECT } from "./export-app";

// Checks that no dev/ code is in the app as it is released.
for (const { platform, megabytes, sources } of await exportApp()) {
  // Without this, a change in how paths are written would let the next check pass on anything.
  assert.ok(
    sources.includes(`/${PROJECT}/index.tsx`),
    "The source map lacks the production entry",
  );
  assert.deepEqual(
    sources.filter((source) => source.startsWith("/dev/")),
    [],
  );

  console.log(
    `${platform}: ${megabytes.toFixed(2)} MB, ${sources.length} modules, none from dev/`,
  );
}

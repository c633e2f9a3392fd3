import { defineConfig } from "tsup";

export default defineConfig({
  entry: {
    index: "src/index.ts",
    "label-worker": "src/recognition/label-worker.ts",
    "spreadsheet-worker": "src/spreadsheet/spreadsheet-worker.ts",
    "appoint-moderator": "scripts/appoint-moderator.ts",
    "download-catalog": "scripts/download-catalog.ts",
    "import-catalog": "scripts/import-catalog.ts",
  },
  format: "esm",
  target: "node20",
  clean: true,
  // Our own packages are TypeScript source, which Node cannot load.
  noExternal: [/^@copita\//],
});

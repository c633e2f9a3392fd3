import type {
  CellarImport,
  SpreadsheetPreview,
  NewImport,
  ReadingOptions,
  UndoneImport,
} from "@copita/validators/cellar-import";
import type { List } from "@copita/validators/page";
import type { LocalFile } from "@/lib/device/files";
import { baseApi } from "./base";

// Ten thousand rows are megabytes to send.
const CONFIRM_TIMEOUT_MS = 60_000;

export const {
  usePreviewSpreadsheetMutation,
  useConfirmImportMutation,
  useRecentImportsQuery,
  useUndoImportMutation,
} = baseApi.enhanceEndpoints({ addTagTypes: ["Imports"] }).injectEndpoints({
  endpoints: (build) => ({
    previewSpreadsheet: build.mutation<
      SpreadsheetPreview,
      ReadingOptions & { file: LocalFile }
    >({
      query: ({ file, roles, ...options }) => ({
        method: "POST",
        url: "/cellar/import/preview",
        upload: {
          field: "file",
          file,
          otherFields: { ...options, ...(roles && { roles: roles.join() }) },
        },
      }),
    }),
    confirmImport: build.mutation<CellarImport, NewImport>({
      query: (body) => ({
        method: "POST",
        url: "/cellar/import",
        body,
        timeoutMs: CONFIRM_TIMEOUT_MS,
      }),
      invalidatesTags: ["Imports"],
    }),
    recentImports: build.query<List<CellarImport>, void>({
      query: () => ({ url: "/cellar/imports" }),
      providesTags: ["Imports"],
    }),
    undoImport: build.mutation<UndoneImport, string>({
      query: (id) => ({ method: "DELETE", url: `/cellar/imports/${id}` }),
      invalidatesTags: ["Imports"],
    }),
  }),
});

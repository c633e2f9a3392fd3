import type { List } from "@copita/validators/page";
import type { RecentScan } from "@copita/validators/scan";
import { baseApi } from "./base";

export const { useRecentScansQuery } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    recentScans: build.query<List<RecentScan>, void>({
      query: () => ({ url: "/scans" }),
      providesTags: ["Scans"],
    }),
  }),
});

import type { List } from "@copita/validators/page";
import type { ReportReason } from "@copita/validators/report";
import type { MemberName } from "@copita/validators/user";
import { baseApi } from "./base";

export const {
  useBlockedQuery,
  useSetBlockedMutation,
  useReportMemberMutation,
} = baseApi.injectEndpoints({
  endpoints: (build) => ({
    blocked: build.query<List<MemberName>, void>({
      query: () => ({ url: "/blocks" }),
      providesTags: ["Members"],
    }),
    setBlocked: build.mutation<void, { id: string; isBlocked: boolean }>({
      query: ({ id, isBlocked }) => ({
        method: isBlocked ? "PUT" : "DELETE",
        url: `/blocks/${id}`,
      }),
      invalidatesTags: ["Members", "Spirit", "Reviews", "Gifts"],
    }),
    reportMember: build.mutation<void, { id: string; reason: ReportReason }>({
      query: ({ id, ...body }) => ({
        method: "POST",
        url: `/members/${id}/reports`,
        body,
      }),
    }),
  }),
});

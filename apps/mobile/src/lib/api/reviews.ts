import type { Page } from "@copita/validators/page";
import type { ReportReason } from "@copita/validators/report";
import type { MemberReview, SpiritReview } from "@copita/validators/review";
import { baseApi, type Cursor, CURSOR_PAGING } from "./base";

export const {
  useSpiritReviewsInfiniteQuery,
  useMemberReviewsInfiniteQuery,
  useReportReviewMutation,
} = baseApi.injectEndpoints({
  endpoints: (build) => ({
    spiritReviews: build.infiniteQuery<Page<SpiritReview>, string, Cursor>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg: spiritId, pageParam: cursor }) => ({
        url: `/spirits/${encodeURIComponent(spiritId)}/reviews`,
        params: { cursor },
      }),
      providesTags: ["Reviews"],
    }),
    memberReviews: build.infiniteQuery<Page<MemberReview>, string, Cursor>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg: memberId, pageParam: cursor }) => ({
        url: `/members/${memberId}/reviews`,
        params: { cursor },
      }),
      providesTags: ["Reviews"],
    }),
    reportReview: build.mutation<void, { id: string; reason: ReportReason }>({
      query: ({ id, reason }) => ({
        method: "POST",
        url: `/reviews/${id}/report`,
        body: { reason },
      }),
      invalidatesTags: ["Spirit", "Reviews"],
    }),
  }),
});

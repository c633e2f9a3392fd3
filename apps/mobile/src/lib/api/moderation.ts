import type {
  MemberRuling,
  QueuedSuggestion,
  ReportedCase,
  ReviewRuling,
  SpiritFix,
  SuggestionRuling,
} from "@copita/validators/moderation";
import type { List } from "@copita/validators/page";
import type { UploadedPhoto } from "@copita/validators/photo";
import type { MemberName } from "@copita/validators/user";
import type { LocalFile } from "@/lib/device/files";
import { baseApi } from "./base";
import { photoUpload } from "./photos";

const ALL_THAT_A_DECISION_TOUCHES = [
  "Queues",
  "Catalog",
  "Spirit",
  "Reviews",
  "Members",
  "Suggestions",
] as const;

export const {
  useReportedCasesQuery,
  useSuspendedQuery,
  useQueuedSuggestionsQuery,
  useRuleOnReviewMutation,
  useRuleOnMemberMutation,
  useRuleOnSuggestionMutation,
  useFixSpiritMutation,
  useMergeSpiritMutation,
  useUploadImageMutation,
} = baseApi.enhanceEndpoints({ addTagTypes: ["Queues"] }).injectEndpoints({
  endpoints: (build) => ({
    reportedCases: build.query<List<ReportedCase>, void>({
      query: () => ({ url: "/moderation/reports" }),
      providesTags: ["Queues"],
    }),
    suspended: build.query<List<MemberName>, void>({
      query: () => ({ url: "/moderation/suspended" }),
      providesTags: ["Queues"],
    }),
    queuedSuggestions: build.query<List<QueuedSuggestion>, void>({
      query: () => ({ url: "/moderation/suggestions" }),
      providesTags: ["Queues"],
    }),
    ruleOnReview: build.mutation<void, { id: string; ruling: ReviewRuling }>({
      query: ({ id, ...body }) => ({
        method: "POST",
        url: `/moderation/reviews/${id}/ruling`,
        body,
      }),
      invalidatesTags: ALL_THAT_A_DECISION_TOUCHES,
    }),
    ruleOnMember: build.mutation<void, { id: string; ruling: MemberRuling }>({
      query: ({ id, ...body }) => ({
        method: "POST",
        url: `/moderation/members/${id}/ruling`,
        body,
      }),
      invalidatesTags: ALL_THAT_A_DECISION_TOUCHES,
    }),
    ruleOnSuggestion: build.mutation<void, { id: string } & SuggestionRuling>({
      query: ({ id, ...body }) => ({
        method: "POST",
        url: `/moderation/suggestions/${id}/ruling`,
        body,
      }),
      invalidatesTags: ALL_THAT_A_DECISION_TOUCHES,
    }),
    fixSpirit: build.mutation<void, { id: string } & SpiritFix>({
      query: ({ id, ...body }) => ({
        method: "PATCH",
        url: `/moderation/spirits/${id}`,
        body,
      }),
      invalidatesTags: ALL_THAT_A_DECISION_TOUCHES,
    }),
    mergeSpirit: build.mutation<void, { id: string; survivorId: string }>({
      query: ({ id, ...body }) => ({
        method: "POST",
        url: `/moderation/spirits/${id}/merge`,
        body,
      }),
      invalidatesTags: ALL_THAT_A_DECISION_TOUCHES,
    }),
    uploadImage: build.mutation<UploadedPhoto, LocalFile>({
      query: photoUpload,
    }),
  }),
});

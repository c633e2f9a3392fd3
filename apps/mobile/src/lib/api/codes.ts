import type {
  Code,
  MemberOffers,
  NewCode,
  Offer,
  TypedCode,
} from "@copita/validators/code";
import type { Page } from "@copita/validators/page";
import { baseApi, type Cursor, CURSOR_PAGING } from "./base";

export const {
  useOffersQuery,
  useRedeemCodeMutation,
  useCodesInfiniteQuery,
  useCreateCodeMutation,
  useEndCodeMutation,
} = baseApi.enhanceEndpoints({ addTagTypes: ["Codes"] }).injectEndpoints({
  endpoints: (build) => ({
    offers: build.query<MemberOffers, void>({
      query: () => ({ url: "/me/offers" }),
      providesTags: ["Codes"],
    }),
    redeemCode: build.mutation<Offer, TypedCode>({
      query: (body) => ({ method: "POST", url: "/codes/redeem", body }),
      invalidatesTags: ["Codes"],
    }),
    codes: build.infiniteQuery<Page<Code>, void, Cursor>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ pageParam: cursor }) => ({
        url: "/moderation/codes",
        params: { cursor },
      }),
      providesTags: ["Codes"],
    }),
    createCode: build.mutation<Code, NewCode>({
      query: (body) => ({ method: "POST", url: "/moderation/codes", body }),
      invalidatesTags: ["Codes"],
    }),
    endCode: build.mutation<Code, string>({
      query: (id) => ({ method: "POST", url: `/moderation/codes/${id}/end` }),
      invalidatesTags: ["Codes"],
    }),
  }),
});

import type {
  GiftIdeas,
  GiftPick,
  Recipient,
  ScoresBySpirit,
} from "@copita/validators/gift";
import type { List, Page } from "@copita/validators/page";
import type { MemberName } from "@copita/validators/user";
import { baseApi, type Cursor, CURSOR_PAGING } from "./base";

const PATH = "/gifts/recipients";
// A member may stop sharing their taste, or block the giver, at any time.
const NOT_KEPT = { keepUnusedDataFor: 0 };

export const {
  useRecipientSearchQuery,
  useRecipientQuery,
  useGiftIdeasQuery,
  useCellarScoresQuery,
  useGiftPicksInfiniteQuery,
  useGiftPickQuery,
} = baseApi.injectEndpoints({
  endpoints: (build) => ({
    recipientSearch: build.query<List<MemberName>, string>({
      ...NOT_KEPT,
      query: (q) => ({ url: PATH, params: { q } }),
    }),
    recipient: build.query<Recipient, string>({
      ...NOT_KEPT,
      query: (id) => ({ url: `${PATH}/${id}` }),
    }),
    giftIdeas: build.query<GiftIdeas, string>({
      ...NOT_KEPT,
      query: (id) => ({ url: `${PATH}/${id}/ideas` }),
    }),
    cellarScores: build.query<ScoresBySpirit, string>({
      ...NOT_KEPT,
      query: (id) => ({ url: `${PATH}/${id}/cellar-scores` }),
    }),
    giftPicks: build.infiniteQuery<
      Page<GiftPick>,
      { id: string; q: string },
      Cursor
    >({
      ...NOT_KEPT,
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg: { id, q }, pageParam: cursor }) => ({
        url: `${PATH}/${id}/spirits`,
        params: { q, cursor },
      }),
    }),
    giftPick: build.query<GiftPick, { id: string; spiritId: string }>({
      ...NOT_KEPT,
      query: ({ id, spiritId }) => ({
        url: `${PATH}/${id}/spirits/${spiritId}`,
      }),
    }),
  }),
});

import type {
  Gift,
  GiftBox,
  GiftCount,
  GiftsByGiver,
  NewGift,
} from "@copita/validators/gift";
import type { List, Page } from "@copita/validators/page";
import { baseApi, type Cursor, CURSOR_PAGING } from "./base";

export type GiftAnswer = "accept" | "decline" | "cancel";

export const {
  useGiftsInfiniteQuery,
  useWaitingGiftCountQuery,
  useReceivedGiftsQuery,
  useSendGiftMutation,
  useAnswerGiftMutation,
} = baseApi.injectEndpoints({
  endpoints: (build) => ({
    gifts: build.infiniteQuery<Page<Gift>, GiftBox, Cursor>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg: box, pageParam: cursor }) => ({
        url: "/gifts",
        params: { box, cursor },
      }),
      providesTags: ["Gifts"],
    }),
    waitingGiftCount: build.query<GiftCount, void>({
      query: () => ({ url: "/gifts/waiting-count" }),
      providesTags: ["Gifts"],
    }),
    receivedGifts: build.query<List<GiftsByGiver>, void>({
      query: () => ({ url: "/gifts/received" }),
      providesTags: ["Gifts"],
    }),
    sendGift: build.mutation<Gift, NewGift>({
      query: (body) => ({ method: "POST", url: "/gifts", body }),
      invalidatesTags: ["Gifts"],
    }),
    answerGift: build.mutation<Gift, { id: string; answer: GiftAnswer }>({
      query: ({ id, answer }) => ({
        method: "POST",
        url: `/gifts/${id}/${answer}`,
      }),
      invalidatesTags: ["Gifts"],
    }),
  }),
});

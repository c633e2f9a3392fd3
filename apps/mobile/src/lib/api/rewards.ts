import type { List, Page } from "@copita/validators/page";
import type { BadgeProgress, LxrEvent } from "@copita/validators/reward";
import { baseApi, type Cursor, CURSOR_PAGING } from "./base";

/** Almost any write can move a reward, so these are read afresh whenever they come into view. */
export const ALWAYS_AFRESH = { refetchOnMountOrArgChange: true };

export const { useBadgesQuery, useLxrEventsInfiniteQuery } =
  baseApi.injectEndpoints({
    endpoints: (build) => ({
      badges: build.query<List<BadgeProgress>, void>({
        query: () => ({ url: "/me/badges" }),
      }),
      lxrEvents: build.infiniteQuery<Page<LxrEvent>, void, Cursor>({
        infiniteQueryOptions: CURSOR_PAGING,
        query: ({ pageParam: cursor }) => ({
          url: "/me/lxr",
          params: { cursor },
        }),
      }),
    }),
  });

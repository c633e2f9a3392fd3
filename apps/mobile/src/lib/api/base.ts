import type { Page } from "@copita/validators/page";
import { type BaseQueryFn, createApi } from "@reduxjs/toolkit/query/react";
import type { CallServer, ServerRequest } from "./client";
import { type Failure, toFailure } from "./failure";

const baseQuery: BaseQueryFn<ServerRequest, unknown, Failure> = async (
  request,
  { extra, signal },
) => {
  // RTK Query cannot know the type of the store's extra argument.
  const { callServer } = extra as { callServer: CallServer };
  try {
    return { data: await callServer(request, signal) };
  } catch (error) {
    return { error: toFailure(error) };
  }
};

/** Each resource adds its endpoints from a file of its own. */
export const baseApi = createApi({
  baseQuery,
  refetchOnReconnect: true,
  refetchOnMountOrArgChange: 30,
  tagTypes: [
    "Catalog",
    "Spirit",
    "Reviews",
    "Members",
    "Scans",
    "Suggestions",
    "Gifts",
  ],
  endpoints: () => ({}),
});

export type Cursor = string | null;

/** The `infiniteQueryOptions` of every list that the server pages. */
export const CURSOR_PAGING = {
  initialPageParam: null,
  getNextPageParam: ({ nextCursor }: Page<unknown>): Cursor => nextCursor,
};

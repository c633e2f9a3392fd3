import type { Aroma } from "@copita/validators/aroma";
import type {
  Category,
  Origin,
  SpiritFilters,
  SpiritSort,
} from "@copita/validators/catalog";
import type { List, Page } from "@copita/validators/page";
import type { SpiritSummary } from "@copita/validators/spirit";
import { baseApi, type Cursor, CURSOR_PAGING } from "./base";

interface SpiritRequest extends SpiritFilters {
  q: string;
  sort?: SpiritSort;
  /** Never sent. It is here so that a list ranked by taste is read again when the taste changes. */
  taste?: Aroma;
}

export const { useSpiritsInfiniteQuery, useCategoriesQuery, useOriginsQuery } =
  baseApi.injectEndpoints({
    endpoints: (build) => ({
      spirits: build.infiniteQuery<Page<SpiritSummary>, SpiritRequest, Cursor>({
        infiniteQueryOptions: CURSOR_PAGING,
        query: ({ queryArg: { taste, ...params }, pageParam }) => ({
          url: "/spirits",
          params: { ...params, cursor: pageParam },
        }),
        providesTags: ["Catalog"],
      }),
      categories: build.query<List<Category>, void>({
        query: () => ({ url: "/categories" }),
        providesTags: ["Catalog"],
      }),
      origins: build.query<List<Origin>, void>({
        query: () => ({ url: "/origins" }),
        providesTags: ["Catalog"],
      }),
    }),
  });

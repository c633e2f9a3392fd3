import type { List } from "@copita/validators/page";
import type { SpiritSummary } from "@copita/validators/spirit";
import type {
  SpiritSuggestion,
  Suggestion,
} from "@copita/validators/suggestion";
import { baseApi } from "./base";

export const {
  useOwnSuggestionsQuery,
  useLikelyTwinsQuery,
  useSuggestSpiritMutation,
} = baseApi.injectEndpoints({
  endpoints: (build) => ({
    ownSuggestions: build.query<List<Suggestion>, void>({
      query: () => ({ url: "/suggestions" }),
      providesTags: ["Suggestions"],
    }),
    likelyTwins: build.query<List<SpiritSummary>, string>({
      query: (name) => ({ url: "/suggestions/twins", params: { name } }),
    }),
    suggestSpirit: build.mutation<Suggestion, SpiritSuggestion>({
      query: (body) => ({ method: "POST", url: "/suggestions/spirits", body }),
      invalidatesTags: ["Suggestions"],
    }),
  }),
});

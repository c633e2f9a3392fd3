import type { Cocktail } from "@copita/validators/cocktail";
import type { List } from "@copita/validators/page";
import { baseApi } from "./base";

const cocktailsApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    cocktails: build.query<List<Cocktail>, void>({
      query: () => ({ url: "/cocktails" }),
    }),
  }),
});

export const cocktailsEndpoint = cocktailsApi.endpoints.cocktails;

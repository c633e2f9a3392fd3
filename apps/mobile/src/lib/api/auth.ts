import type { CodeRequest, DrinkingAges } from "@copita/validators/auth";
import { baseApi } from "./base";

export const { useLazyDrinkingAgesQuery, useRequestCodeMutation } =
  baseApi.injectEndpoints({
    endpoints: (build) => ({
      drinkingAges: build.query<DrinkingAges, void>({
        query: () => ({ url: "/drinking-ages" }),
      }),
      requestCode: build.mutation<void, CodeRequest>({
        query: (body) => ({ method: "POST", url: "/auth/code", body }),
      }),
    }),
  });

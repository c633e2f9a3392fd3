import type { Nearby } from "@copita/validators/nearby";
import type { Position } from "@copita/validators/position";
import { baseApi } from "./base";

export const { useNearbyQuery } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    nearby: build.query<Nearby, Position>({
      query: (params) => ({ url: "/nearby", params }),
      providesTags: ["Catalog"],
    }),
  }),
});

import type { SpiritPage } from "@copita/validators/spirit-page";
import { baseApi } from "./base";

export const spiritPageApi = baseApi.injectEndpoints({
  endpoints: (build) => ({
    spiritPage: build.query<SpiritPage, string>({
      query: (id) => ({ url: `/spirits/${encodeURIComponent(id)}` }),
      providesTags: ["Spirit"],
    }),
  }),
});

export const { useSpiritPageQuery } = spiritPageApi;

import type { MemberCard } from "@copita/validators/member";
import { baseApi } from "./base";

export const { useMemberCardQuery } = baseApi.injectEndpoints({
  endpoints: (build) => ({
    memberCard: build.query<MemberCard, string>({
      query: (id) => ({ url: `/members/${encodeURIComponent(id)}` }),
      providesTags: ["Members"],
    }),
  }),
});

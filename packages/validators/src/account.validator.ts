import { z } from "zod";
import { instantSchema } from "./fields.validator";
import { userSchema } from "./user.validator";

export const accountDeletionSchema = z.object({
  deleteReviews: z
    .stringbool()
    .default(false)
    .describe('Otherwise they stay, by "Former member"'),
});
export type AccountDeletion = z.infer<typeof accountDeletionSchema>;

export const departedUserSchema = userSchema.extend({
  deletionRequestedAt: instantSchema,
});
export type DepartedUser = z.infer<typeof departedUserSchema>;

export const dataExportSchema = z
  .looseObject({ version: z.literal(1), exportedAt: instantSchema })
  .describe("Holds the account as `user`, and a list for each kind of record");
export type DataExport = z.infer<typeof dataExportSchema>;

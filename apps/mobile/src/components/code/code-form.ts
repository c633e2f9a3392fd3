import {
  type CodeKind,
  codeTermsSchema,
  type NewCode,
  type NewTradeShow,
  newTradeShowSchema,
} from "@copita/validators/code";
import { daySchema } from "@copita/validators/fields";
import { endOfDay } from "date-fns/endOfDay";
import { parseISO } from "date-fns/parseISO";
import { z } from "zod";
import { parseGrouped } from "@/lib/typed-amounts";

interface TypedTerms {
  kind: CodeKind;
  code: string;
  offer: string;
  maxUses: string;
  expiresAt: string;
  tradeShow: NewTradeShow;
}

/** A show that was typed and then hidden, by choosing another kind, is neither checked nor sent. */
function withoutHiddenShow({ tradeShow, ...terms }: TypedTerms): unknown {
  return terms.kind === "tradeshow" ? { ...terms, tradeShow } : terms;
}

export const codeFormSchema: z.ZodType<NewCode, TypedTerms> = z
  .transform(withoutHiddenShow)
  .pipe(
    codeTermsSchema.extend({
      maxUses: z
        .string()
        .transform((text) => parseGrouped(text) ?? 0)
        .pipe(codeTermsSchema.shape.maxUses),
      expiresAt: daySchema.transform((day) =>
        endOfDay(parseISO(day)).toISOString(),
      ),
      tradeShow: newTradeShowSchema.optional(),
    }),
  );

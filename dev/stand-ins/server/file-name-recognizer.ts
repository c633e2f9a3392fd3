import { parse } from "node:path";
import { MAX_CANDIDATES } from "@copita/common/candidates";
import { foldText } from "@copita/common/fold";
import type { Recognizer } from "@/recognition/recognizer";
import type { Db } from "@/schema/tables";

const ONE_MATCH_CONFIDENCE = 0.95;
const SEVERAL_MATCHES_CONFIDENCE = 0.6;

/**
 * Answers from the file's name and never looks at the picture:
 * `glen-test.jpg` finds the spirits whose names start with "Glen Test",
 * a name of 14 digits is a barcode in the photo, and `blurred.jpg` has too little text.
 */
export function createFileNameRecognizer(db: Db): Recognizer {
  return {
    async recognize({ originalName }) {
      const text = foldText(parse(originalName).name);
      const catalog = await db
        .selectFrom("spirits")
        .select(["id", "name"])
        .where("status", "=", "active")
        .orderBy("name")
        .execute();
      const spirits = catalog
        .filter(({ name }) => foldText(name).startsWith(text))
        .slice(0, MAX_CANDIDATES);
      const confidence =
        spirits.length === 1
          ? ONE_MATCH_CONFIDENCE
          : SEVERAL_MATCHES_CONFIDENCE;
      return {
        matches: spirits.map(({ id }) => ({ spiritId: id, confidence })),
        barcode: /^\d{14}$/.test(text) ? text : null,
        tooLittleText: text === "blurred",
      };
    },
  };
}

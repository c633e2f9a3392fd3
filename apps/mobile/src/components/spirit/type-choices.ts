import { capitalise } from "@copita/common/wording";
import { SPIRIT_TYPES, type SpiritType } from "@copita/validators/spirit";
import type { Choice } from "@/components/ChoiceSheet";

export const TYPE_CHOICES: Choice<SpiritType>[] = SPIRIT_TYPES.map((type) => ({
  value: type,
  label: capitalise(type),
}));

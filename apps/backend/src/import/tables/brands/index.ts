import type { BrandGroup } from "./brand";

export const BRAND_GROUPS: BrandGroup[] = [];

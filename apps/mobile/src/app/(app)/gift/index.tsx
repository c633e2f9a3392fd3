export { GiftScreen as default } from "@/components/gift/GiftScreen";

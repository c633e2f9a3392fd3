export { GiftInboxScreen as default } from "@/components/gift/GiftInboxScreen";

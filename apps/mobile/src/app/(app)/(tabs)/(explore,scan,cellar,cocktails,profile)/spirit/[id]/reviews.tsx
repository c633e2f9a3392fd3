export { SpiritReviewsScreen as default } from "@/components/review/SpiritReviewsScreen";

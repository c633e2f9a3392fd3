export { MyReviewsScreen as default } from "@/components/review/MyReviewsScreen";

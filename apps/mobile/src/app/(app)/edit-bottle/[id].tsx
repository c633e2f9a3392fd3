export { BottleDetailsScreen as default } from "@/components/cellar/BottleDetailsScreen";

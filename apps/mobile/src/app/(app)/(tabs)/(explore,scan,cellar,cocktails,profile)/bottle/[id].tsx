export { BottleScreen as default } from "@/components/cellar/BottleScreen";

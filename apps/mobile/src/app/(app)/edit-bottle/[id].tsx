export { EditBottleScreen as default } from "@/components/cellar/EditBottleScreen";

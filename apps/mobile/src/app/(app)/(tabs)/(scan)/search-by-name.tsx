export { SearchByNameScreen as default } from "@/components/scan/SearchByNameScreen";

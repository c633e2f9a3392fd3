export { PreviewScreen as default } from "@/components/spreadsheet/PreviewScreen";

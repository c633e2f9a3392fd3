export { ColumnsScreen as default } from "@/components/spreadsheet/ColumnsScreen";

export { RowSearchScreen as default } from "@/components/spreadsheet/RowSearchScreen";

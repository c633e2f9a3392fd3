export { ImportFlow as default } from "@/components/spreadsheet/ImportFlow";

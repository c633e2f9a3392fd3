export { MyTasteScreen as default } from "@/components/taste/MyTasteScreen";

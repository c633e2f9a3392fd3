export { TasteSetupScreen as default } from "@/components/taste/TasteSetupScreen";

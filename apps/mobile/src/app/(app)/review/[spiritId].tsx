export { ReviewEditorScreen as default } from "@/components/review/ReviewEditorScreen";

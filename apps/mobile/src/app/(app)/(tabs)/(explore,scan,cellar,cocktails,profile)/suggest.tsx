export { SuggestScreen as default } from "@/components/suggestion/SuggestScreen";

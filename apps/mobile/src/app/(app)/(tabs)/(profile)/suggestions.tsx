export { MySuggestionsScreen as default } from "@/components/suggestion/MySuggestionsScreen";

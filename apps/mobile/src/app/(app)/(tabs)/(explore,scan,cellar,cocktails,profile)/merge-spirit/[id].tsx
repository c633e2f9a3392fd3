export { MergeSpiritScreen as default } from "@/components/moderation/MergeSpiritScreen";

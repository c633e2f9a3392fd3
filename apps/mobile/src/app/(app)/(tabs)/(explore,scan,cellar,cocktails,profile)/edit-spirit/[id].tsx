export { EditSpiritScreen as default } from "@/components/moderation/EditSpiritScreen";

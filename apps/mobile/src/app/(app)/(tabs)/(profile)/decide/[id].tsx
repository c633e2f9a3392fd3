export { DecideScreen as default } from "@/components/moderation/DecideScreen";

export { LxrScreen as default } from "@/components/profile/LxrScreen";

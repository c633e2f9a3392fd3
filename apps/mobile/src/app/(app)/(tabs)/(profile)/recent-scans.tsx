export { RecentScansScreen as default } from "@/components/scan/RecentScansScreen";

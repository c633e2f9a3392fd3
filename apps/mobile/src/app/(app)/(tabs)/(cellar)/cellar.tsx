export { CellarScreen as default } from "@/components/cellar/CellarScreen";

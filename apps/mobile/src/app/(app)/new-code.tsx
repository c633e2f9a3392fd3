export { NewCodeScreen as default } from "@/components/code/NewCodeScreen";

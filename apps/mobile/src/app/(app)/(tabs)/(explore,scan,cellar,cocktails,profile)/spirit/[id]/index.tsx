export { SpiritScreen as default } from "@/components/spirit/SpiritScreen";

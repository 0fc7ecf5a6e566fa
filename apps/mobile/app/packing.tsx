export { PackingScreen as default } from "@/packing/PackingScreen";

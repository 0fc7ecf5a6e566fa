export { PackingListScreen as default } from "@/packing/PackingListScreen";

export { PrintScreen as default } from "@/printing/PrintScreen";

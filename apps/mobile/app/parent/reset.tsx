export { ResetScreen as default } from "@/settings/ResetScreen";

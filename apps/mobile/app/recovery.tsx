export { RecoveryScreen as default } from "@/storage/RecoveryScreen";

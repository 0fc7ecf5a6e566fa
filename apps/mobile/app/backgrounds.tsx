export { BackgroundsScreen as default } from "@/backgrounds/BackgroundsScreen";

export { WelcomeScreen as default } from "@/setup/WelcomeScreen";

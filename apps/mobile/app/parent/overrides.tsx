export { OverridesScreen as default } from "@/overrides/OverridesScreen";

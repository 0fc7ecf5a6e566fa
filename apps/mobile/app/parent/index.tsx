export { ParentHubScreen as default } from "@/parent-hub/ParentHubScreen";

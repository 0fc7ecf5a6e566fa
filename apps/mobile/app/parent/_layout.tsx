export { ParentLayout as default } from "@/parental-gate/ParentLayout";

export { EventIcon } from "./EventIcon";
export { PackingIcon } from "./PackingIcon";

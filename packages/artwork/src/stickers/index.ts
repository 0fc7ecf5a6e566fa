export { Sticker } from "./Sticker";

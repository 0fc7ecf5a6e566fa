export { StickerBookScreen as default } from "@/stickers/StickerBookScreen";

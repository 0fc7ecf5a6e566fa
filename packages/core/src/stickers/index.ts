export * from "./stickerPacks";

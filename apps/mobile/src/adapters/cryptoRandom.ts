import { getRandomValues, randomUUID } from "expo-crypto";
import type { RandomSource } from "@/services/deviceServices";

export const cryptoRandom: RandomSource = {
  createId: randomUUID,
  getFraction: () => new DataView(getRandomValues(new Uint8Array(4)).buffer).getUint32(0) / 2 ** 32,
};

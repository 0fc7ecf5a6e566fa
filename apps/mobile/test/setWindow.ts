import { Dimensions } from "react-native";

const PHONE = { width: 390, height: 844, scale: 3, fontScale: 1 };

/** Sets the size of the window and of its text. What `fields` omits is that of a common phone. */
export function setWindow(fields: Partial<typeof PHONE> = {}) {
  const window = { ...PHONE, ...fields };
  Dimensions.set({ window, screen: window });
}

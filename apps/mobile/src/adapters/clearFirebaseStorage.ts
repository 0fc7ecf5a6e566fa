import AsyncStorage from "@react-native-async-storage/async-storage";

const FIREBASE_KEY_PREFIX = "firebase:";

export async function clearFirebaseStorage(): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(FIREBASE_KEY_PREFIX));
  await Promise.all(keys.map((key) => AsyncStorage.removeItem(key)));
}

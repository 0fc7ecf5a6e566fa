import { Fredoka_500Medium } from "@expo-google-fonts/fredoka/500Medium";
import { Fredoka_600SemiBold } from "@expo-google-fonts/fredoka/600SemiBold";
import { Nunito_500Medium } from "@expo-google-fonts/nunito/500Medium";
import { Nunito_700Bold } from "@expo-google-fonts/nunito/700Bold";
import Ionicons from "@expo/vector-icons/Ionicons";

export const fontAssets = {
  Fredoka_500Medium,
  Fredoka_600SemiBold,
  Nunito_500Medium,
  Nunito_700Bold,
  ...Ionicons.font,
};

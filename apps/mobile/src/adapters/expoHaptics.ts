import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import type { Haptics } from "@/services/feedbackServices";

export const expoHaptics: Haptics = { playLightImpact: () => void impactAsync(ImpactFeedbackStyle.Light) };

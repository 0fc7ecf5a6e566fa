export { MoodPickerScreen as default } from "@/mood/MoodPickerScreen";

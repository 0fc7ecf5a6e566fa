export { PatternListScreen as default } from "@/patterns/PatternListScreen";

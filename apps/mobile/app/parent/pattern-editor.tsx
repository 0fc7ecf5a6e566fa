export { PatternEditorScreen as default } from "@/patterns/PatternEditorScreen";

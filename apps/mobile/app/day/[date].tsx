export { DayDetailScreen as default } from "@/calendar/DayDetailScreen";

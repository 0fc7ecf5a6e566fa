export { HolidaysScreen as default } from "@/holidays/HolidaysScreen";

import { printAsync } from "expo-print";
import type { Printer } from "@/services/deviceServices";

export const expoPrinter: Printer = { printHtml: (document) => printAsync(document) };

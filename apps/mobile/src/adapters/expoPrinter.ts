import { printAsync, type FilePrintOptions } from "expo-print";
import type { Printer } from "@/services/deviceServices";

/** iOS rejects with this code when the dialog is closed without printing. A failed job has another code. */
const CANCELLED_ERROR_CODE = "ERR_PRINT_INCOMPLETE";

export const expoPrinter: Printer = {
  async printHtml(document) {
    // Android's WebView applies the system font scale unless `textZoom` is set. The native `print` function reads that
    // option too, although only `FilePrintOptions` declares it.
    const options: FilePrintOptions = { ...document, textZoom: 100 };
    try {
      await printAsync(options);
    } catch (error) {
      const isCancelled = error instanceof Error && "code" in error && error.code === CANCELLED_ERROR_CODE;
      if (!isCancelled) throw error;
    }
  },
};

import { printAsync } from "expo-print";
import { expect, it, vi } from "vitest";
import { expoPrinter } from "./expoPrinter";

vi.mock("expo-print", () => ({ printAsync: vi.fn() }));

const document = { html: "<p>January</p>", width: 595, height: 842 };
const createCodedError = (code: string) => Object.assign(new Error(code), { code });

it("passes the page size and a fixed text zoom to expo-print", async () => {
  await expoPrinter.printHtml(document);

  expect(printAsync).toHaveBeenLastCalledWith({ html: "<p>January</p>", width: 595, height: 842, textZoom: 100 });
});

it("resolves when the iOS dialog is cancelled", async () => {
  vi.mocked(printAsync).mockRejectedValueOnce(createCodedError("ERR_PRINT_INCOMPLETE"));

  await expect(expoPrinter.printHtml(document)).resolves.toBeUndefined();
});

it.each(["ERR_PRINTING_JOB_FAILED", "ERR_PDF_NOT_RENDERED", "ERR_UNEXPECTED_PRINT"])("rejects on %s", async (code) => {
  vi.mocked(printAsync).mockRejectedValueOnce(createCodedError(code));

  await expect(expoPrinter.printHtml(document)).rejects.toThrow(code);
});

import { expect, test, type Page } from "@playwright/test";
import { createProfile } from "@test/scenario";
import { MAXIMUM_CONTENT_MONTH } from "../support/calendarRecords";
import { openParentScreen } from "../support/passParentalGate";

/** Presses the print button and opens the document that the printer received in a page of its own. */
async function openPrintedDocument(page: Page) {
  await page.getByRole("button", { name: /^Print \d+ page/ }).click();
  const html = await page.locator("#print-frame").getAttribute("srcdoc");
  const documentPage = await page.context().newPage();
  await documentPage.setContent(html);
  return documentPage;
}

for (const paper of ["A4", "US Letter"]) {
  test(`12 months make 12 pages on ${paper}`, async ({ page }) => {
    await openParentScreen(page, "/parent/print", { calendar: MAXIMUM_CONTENT_MONTH });
    await page.getByRole("radio", { name: paper }).click();
    await page.getByRole("button", { name: "Months to print: more" }).click({ clickCount: 11 });

    const documentPage = await openPrintedDocument(page);
    const pdf = await documentPage.pdf({ preferCSSPageSize: true, path: test.info().outputPath("calendar.pdf") });

    expect(pdf.toString("latin1").match(/\/Type \/Page\b/g)).toHaveLength(12);
  });
}

test("a day with eight long events shows its count of further events in full", async ({ page }) => {
  await openParentScreen(page, "/parent/print", { calendar: MAXIMUM_CONTENT_MONTH });

  const documentPage = await openPrintedDocument(page);
  await documentPage.setViewportSize({ width: 900, height: 1200 });

  await expect(documentPage.getByText(/^\+\d events$/)).toBeInViewport({ ratio: 1 });
});

test("a home name with markup prints as typed", async ({ page }) => {
  const profile = createProfile({ homeAName: "<b>Mum & Co</b>" });
  await openParentScreen(page, "/parent/print", { calendar: { profile } });

  const documentPage = await openPrintedDocument(page);

  await expect(documentPage.getByText("<b>Mum & Co</b>")).toBeVisible();
});

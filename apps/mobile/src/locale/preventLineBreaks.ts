export function preventLineBreaks(text: string): string {
  return text.replace(/\s/g, "\u00A0");
}

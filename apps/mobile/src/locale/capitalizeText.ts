/** Spanish and French write months and weekdays in lower case, except at the start of a title or sentence. */
export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

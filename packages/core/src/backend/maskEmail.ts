/** Hides most of an address, because the phone visits both homes. The mask does not reveal the address's length. */
export function maskEmail(email: string): string {
  return `${email.slice(0, 1)}•••${email.slice(email.lastIndexOf("@"))}`;
}

/** A tinted pill, centered in a card, that holds a short text and optional pictures. */
export const badgeStyle = {
  maxWidth: "100%",
  alignSelf: "center",
  flexDirection: "row",
  alignItems: "center",
  gap: 6,
  paddingHorizontal: 12,
  paddingVertical: 4,
  borderRadius: 20,
} as const;

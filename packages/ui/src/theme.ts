const palette = {
  white: "#FFFFFF",
  cream50: "#FFFDF8",
  cream100: "#FFF7E6",
  cream200: "#F8F3E6",
  navy100: "#B9C0D8",
  navy300: "#7482AD",
  navy400: "#565B80",
  navy500: "#3C4A72",
  navy600: "#2A3558",
  navy700: "#262A4D",
  navy800: "#222C4C",
  navy900: "#192038",
  gold: "#F3C566",
  pink: "#FF9AA8",
  mint: "#8FE0B8",
  teal: "#137A6D",
} as const;

export const childColors = {
  card: palette.cream50,
  cardTint: palette.cream100,
  text: palette.navy700,
  textMuted: palette.navy400,
  textOnDark: palette.white,
  success: palette.teal,
} as const;

export const parentColors = {
  background: palette.navy900,
  backgroundEnd: palette.navy800,
  surface: palette.navy600,
  divider: palette.navy500,
  fieldBorder: palette.navy300,
  text: palette.cream200,
  muted: palette.navy100,
  primary: palette.gold,
  onPrimary: palette.navy900,
  danger: palette.pink,
  success: palette.mint,
  backdrop: "rgba(7, 10, 22, 0.7)",
} as const;

export const spacing = { xs: 4, sm: 8, md: 16, lg: 24, xl: 32 } as const;
export const radius = { small: 10, parent: 16, child: 24, pill: 999 } as const;
export const touchTarget = { minimum: 44, parent: 48, child: 56 } as const;

export const fontFamilies = {
  child: "Fredoka_500Medium",
  childBold: "Fredoka_600SemiBold",
  parent: "Nunito_500Medium",
  parentBold: "Nunito_700Bold",
} as const;

/** The cream card of the child screens, for a view or a pressable. */
export const childCardStyle = {
  backgroundColor: childColors.card,
  borderRadius: radius.child,
  boxShadow: "0px 4px 0px rgba(38, 42, 77, 0.14)",
} as const;

/** The centered column that holds the content of parent screens and sheets on a wide window. */
export const parentColumnStyle = { width: "100%", maxWidth: 640, alignSelf: "center" } as const;

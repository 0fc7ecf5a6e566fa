export const setup = {
  title: "Welcome to Two Skies",
  message: "Name each home the way your child says it.",
  chooseSchedule: "Choose a schedule",
  restore: "Restore from a backup",
  progress: "Step {{step}} of {{total}}",
  lastStep: "One last thing",
  names: {
    childName: "Child’s first name (optional)",
    homeAName: "Sun home",
    homeBName: "Moon home",
    homeAPlaceholder: "For example, Mom’s house",
    homeBPlaceholder: "For example, Dad’s house",
    duplicate: "The two homes need different names.",
  },
} as const;

export const setup = {
  names: {
    childName: "Child’s first name (optional)",
    homeAName: "Sun home",
    homeBName: "Moon home",
    homeAPlaceholder: "For example, Mom’s house",
    homeBPlaceholder: "For example, Dad’s house",
    duplicate: "Both homes have the same name. Give each its own, so your child can tell them apart.",
  },
} as const;

export const printing = { title: "Fridge calendar", hubDetail: "Print 1 to 12 months" } as const;

export const holidays = { title: "Holidays", hubEmpty: "Set once, repeats every year" } as const;

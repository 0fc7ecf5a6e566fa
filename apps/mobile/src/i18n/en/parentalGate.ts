export const parentalGate = {} as const;

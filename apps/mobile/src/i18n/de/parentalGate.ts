export const parentalGate = {};

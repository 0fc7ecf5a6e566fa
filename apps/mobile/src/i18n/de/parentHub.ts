export const parentHub = {};

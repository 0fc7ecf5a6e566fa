export const parentHub = {} as const;

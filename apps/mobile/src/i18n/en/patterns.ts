export const patterns = { title: "Pattern" } as const;

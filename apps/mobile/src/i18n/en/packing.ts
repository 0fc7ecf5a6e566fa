export const packing = {
  list: {
    title: "Packing list",
    emptyStatus: "Nothing on it yet",
    itemCount_one: "{{count}} thing",
    itemCount_other: "{{count}} things",
  },
} as const;

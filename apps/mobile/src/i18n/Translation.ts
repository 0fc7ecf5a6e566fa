import type { en } from "./en";

type WithAnyText<Resource> = {
  [Key in keyof Resource]: Resource[Key] extends string ? string : WithAnyText<Resource[Key]>;
};

/** Has exactly the keys of `en`, so a missing or extra key fails the type check. */
export type Translation = WithAnyText<typeof en>;

import { describe, expect, it } from "vitest";
import { codeSchema, emailSchema } from "./credentials";

describe("emailSchema", () => {
  it("trims and lower-cases an address", () => {
    expect(emailSchema.parse(" Parent@Example.COM ")).toBe("parent@example.com");
  });

  it.each(["first.last+kids@mail.example.com", "o'brien@example.com"])("accepts %s", (email) => {
    expect(emailSchema.parse(email)).toBe(email);
  });

  it.each(["", "parent", "parent@example", "a@example.com\nb@example.com", "a@example.com,b@example.com"])(
    "refuses %j",
    (email) => {
      expect(emailSchema.safeParse(email).success).toBe(false);
    },
  );

  it("refuses an address of 255 characters", () => {
    expect(emailSchema.safeParse("@example.com".padStart(255, "a")).success).toBe(false);
  });
});

describe("codeSchema", () => {
  it.each(["012 345", "012-345", " 012345\n", "012\u00a0345"])("normalizes %j", (code) => {
    expect(codeSchema.parse(code)).toBe("012345");
  });

  it.each(["", "12345", "1234567", "12345a"])("refuses %j", (code) => {
    expect(codeSchema.safeParse(code).success).toBe(false);
  });
});

import { getAuth } from "firebase-admin/auth";
import { beforeEach, describe, expect, it } from "vitest";
import { createEmulatorClient, createUniqueEmail, unwrapResult } from "../../dev/emulatorClient";
import { readLatestCode } from "../../dev/inboxClient";
import { ageCodeRecord, getWrongCode, requestAndReadCode, submitWrongCodes } from "../../test/codes";
import { createFailure } from "../../test/fixtures";
import { postCallable } from "../../test/postCallable";

let client;
let email;
let code;

beforeEach(async () => {
  client = createEmulatorClient();
  email = createUniqueEmail();
  code = await requestAndReadCode(email);
});

async function resendCode(purpose) {
  await ageCodeRecord(email, { minutes: 1 });
  return requestAndReadCode(email, purpose);
}

describe("accounts", () => {
  it("creates a user with a verified address on the first sign-in", async () => {
    const { userId } = unwrapResult(await client.signIn({ email, code }));

    expect(await getAuth().getUser(userId)).toMatchObject({ email, emailVerified: true });
  });

  it("signs in to the same account when the address has spaces and capitals", async () => {
    const { userId } = unwrapResult(await client.signIn({ email, code }));
    const typedEmail = ` ${email.toUpperCase()} `;

    await postCallable("requestCode", { email: typedEmail });
    const response = await postCallable("verifyCode", { email: typedEmail, code: await readLatestCode(email) });

    expect(response.result.userId).toBe(userId);
  });

  it("returns the normalized address to the app", async () => {
    expect(await client.signIn({ email: ` ${email.toUpperCase()} `, code })).toMatchObject({ data: { email } });
  });

  it("does not reuse the uid of an unverified user with the same address", async () => {
    const unverifiedUser = await getAuth().createUser({ email, password: "another-person" });

    expect(unwrapResult(await client.signIn({ email, code })).userId).not.toBe(unverifiedUser.uid);
  });

  it("ignores a user id and claims in the input", async () => {
    const { result } = await postCallable("verifyCode", {
      email,
      code,
      uid: "x",
      userId: "x",
      claims: { role: "admin" },
    });

    const tokenPayload = JSON.parse(Buffer.from(result.token.split(".")[1], "base64url").toString());
    expect(tokenPayload.uid).toBe((await getAuth().getUserByEmail(email)).uid);
    expect(tokenPayload.claims).toBeUndefined();
  });
});

describe("codes", () => {
  it("accepts a code pasted with a space", async () => {
    expect(await client.signIn({ email, code: `${code.slice(0, 3)} ${code.slice(3)}` })).toMatchObject({ ok: true });
  });

  it("refuses a wrong code", async () => {
    expect(await client.signIn({ email, code: getWrongCode(code) })).toEqual(createFailure("invalidCode"));
  });

  it("refuses a code for an address that requested none", async () => {
    expect(await client.signIn({ email: createUniqueEmail(), code })).toEqual(createFailure("invalidCode"));
  });

  it("refuses a used code", async () => {
    await client.signIn({ email, code });

    expect(await client.signIn({ email, code })).toEqual(createFailure("invalidCode"));
  });

  it("refuses a code after a newer one was sent", async () => {
    await resendCode("signIn");

    expect(await client.signIn({ email, code })).toEqual(createFailure("invalidCode"));
  });

  it("refuses a code that was requested for account deletion", async () => {
    const deletionCode = await resendCode("deleteAccount");

    expect(await client.signIn({ email, code: deletionCode })).toEqual(createFailure("invalidCode"));
  });

  it("accepts a code after 9 minutes", async () => {
    await ageCodeRecord(email, { minutes: 9 });

    expect(await client.signIn({ email, code })).toMatchObject({ ok: true });
  });

  it("refuses a code after 10 minutes", async () => {
    await ageCodeRecord(email, { minutes: 10 });

    expect(await client.signIn({ email, code })).toEqual(createFailure("invalidCode"));
  });

  it("accepts the right code on the fifth attempt", async () => {
    await submitWrongCodes(email, 4);

    expect(await client.signIn({ email, code })).toMatchObject({ ok: true });
  });

  it("refuses the right code on the sixth attempt", async () => {
    await submitWrongCodes(email, 5);

    expect(await client.signIn({ email, code })).toEqual(createFailure("invalidCode"));
  });
});

describe("concurrent attempts", () => {
  function verifyConcurrently(count, submittedCode) {
    return Promise.all(Array.from({ length: count }, () => postCallable("verifyCode", { email, code: submittedCode })));
  }

  it("checks 5 of 20 wrong codes", async () => {
    const responses = await verifyConcurrently(20, getWrongCode(code));

    expect(responses.filter(({ error }) => error.message === "code does not match the active code")).toHaveLength(5);
  });

  it("returns one token for the right code sent twice", async () => {
    const responses = await verifyConcurrently(2, code);

    expect(responses.filter(({ result }) => result?.token)).toHaveLength(1);
  });
});

describe("daily failure limit", () => {
  beforeEach(async () => {
    for (const failureCount of [5, 5, 4]) {
      await submitWrongCodes(email, failureCount);
      code = await resendCode("signIn");
    }
  });

  it("accepts the right code after 14 failures", async () => {
    expect(await client.signIn({ email, code })).toMatchObject({ ok: true });
  });

  it("refuses the right code after 15 failures across codes", async () => {
    await submitWrongCodes(email, 1);

    expect(await client.signIn({ email, code })).toMatchObject(createFailure("rateLimited"));
  });

  it("sends no code for 24 hours after 15 failures", async () => {
    await submitWrongCodes(email, 1);
    await ageCodeRecord(email, { minutes: 23 * 60 });

    expect(await client.requestCode({ email })).toMatchObject(createFailure("rateLimited"));
  });

  it("allows a sign-in 24 hours after 15 failures", async () => {
    await submitWrongCodes(email, 1);
    await ageCodeRecord(email, { minutes: 24 * 60 });

    expect(await client.signIn({ email, code: await requestAndReadCode(email) })).toMatchObject({ ok: true });
  });
});

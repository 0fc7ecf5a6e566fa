import { getAuth } from "firebase-admin/auth";
import { beforeAll, describe, expect, it } from "vitest";
import { unwrapResult } from "../../dev/emulatorClient";
import { createSignedInAccount } from "../../test/accounts";
import { getWrongCode, requestAndReadCode } from "../../test/codes";
import { createFailure, createUpload } from "../../test/fixtures";
import { createErrorResponse, postCallable } from "../../test/postCallable";
import { getBackupRef, getCodeRecordRef } from "../collections";

async function createAccountWithBackup() {
  const account = await createSignedInAccount();
  unwrapResult(await account.client.putBackup(createUpload()));
  return account;
}

async function deleteAccount({ client, email }) {
  unwrapResult(await client.deleteAccount({ code: await requestAndReadCode(email, "deleteAccount") }));
}

describe("after a deletion", () => {
  let account;
  let otherAccount;

  beforeAll(async () => {
    account = await createAccountWithBackup();
    otherAccount = await createAccountWithBackup();
    await deleteAccount(account);
  });

  it("has removed the user", async () => {
    await expect(getAuth().getUser(account.userId)).rejects.toMatchObject({ code: "auth/user-not-found" });
  });

  it("has removed the backup", async () => {
    expect((await getBackupRef(account.userId).get()).exists).toBe(false);
  });

  it("has removed the code record", async () => {
    expect((await getCodeRecordRef(account.email).get()).exists).toBe(false);
  });

  it("has signed the client out", () => {
    expect(account.auth.currentUser).toBeNull();
  });

  it("has kept another user's backup", async () => {
    expect(await otherAccount.client.getBackup()).toMatchObject({ data: { payload: { childName: "Mia" } } });
  });

  it.each([
    ["putBackup", createUpload()],
    ["getBackup", null],
    ["deleteAccount", { code: "123456" }],
  ])("answers %s with 401 for the deleted user's token", async (name, input) => {
    const response = await postCallable(name, input, { idToken: account.idToken });

    expect(response).toMatchObject(createErrorResponse(401, "signInRequired"));
  });
});

it("asks a second device of the deleted account to sign in again", async () => {
  const account = await createSignedInAccount();
  const secondDevice = await createSignedInAccount(account.email);

  await deleteAccount(account);

  expect(await secondDevice.client.putBackup(createUpload())).toEqual(createFailure("signInRequired"));
});

it("gives the address an empty account on the next sign-in", async () => {
  const account = await createAccountWithBackup();
  await deleteAccount(account);

  const { client } = await createSignedInAccount(account.email);

  expect(await client.getBackup()).toEqual({ ok: true, data: null });
});

it.each([
  ["a wrong code", async (email) => getWrongCode(await requestAndReadCode(email, "deleteAccount"))],
  ["a sign-in code", (email) => requestAndReadCode(email, "signIn")],
  ["another address's deletion code", (email) => requestAndReadCode(`other-${email}`, "deleteAccount")],
])("deletes nothing for %s", async (_description, getCode) => {
  const { client, email } = await createAccountWithBackup();

  expect(await client.deleteAccount({ code: await getCode(email) })).toEqual(createFailure("invalidCode"));
  expect(await client.getBackup()).toMatchObject({ data: { payload: { childName: "Mia" } } });
});

import { initializeTestEnvironment } from "@firebase/rules-unit-testing";
import { getFirestore } from "firebase-admin/firestore";
import { setLogLevel } from "firebase/firestore";
import { afterAll, beforeAll, describe, expect, it } from "vitest";
import { EMULATOR_FIREBASE_OPTIONS } from "../dev/emulatorAddresses";
import { unwrapResult } from "../dev/emulatorClient";
import { getBackupRef, getCodeRecordRef, getIpRecordRef } from "../src/collections";
import { createSignedInAccount } from "./accounts";
import { createUpload } from "./fixtures";

const COLLECTION_NAMES = ["backups", "codeRecords", "ipRecords"];

const OPERATIONS = {
  get: (document) => document.get(),
  list: (document) => document.parent.get(),
  create: (document) => document.parent.add({ role: "admin" }),
  overwrite: (document) => document.set({ role: "admin" }),
  delete: (document) => document.delete(),
};

let environment;
let databases;
let documentIds;

// The emulator has loaded firestore.rules at start-up.
beforeAll(async () => {
  setLogLevel("silent");
  const { client, userId, email } = await createSignedInAccount();
  unwrapResult(await client.putBackup(createUpload()));

  environment = await initializeTestEnvironment({ projectId: EMULATOR_FIREBASE_OPTIONS.projectId });
  databases = {
    "the owner": environment.authenticatedContext(userId, { email, email_verified: true }).firestore(),
    "another user": environment.authenticatedContext("another-user").firestore(),
    "a signed-out client": environment.unauthenticatedContext().firestore(),
  };
  documentIds = {
    backups: getBackupRef(userId).id,
    codeRecords: getCodeRecordRef(email).id,
    ipRecords: getIpRecordRef("unknown").id,
    unusedCollection: userId,
  };
});

afterAll(() => environment.cleanup());

it("covers every collection that the functions write", async () => {
  expect((await getFirestore().listCollections()).map(({ id }) => id).sort()).toEqual(COLLECTION_NAMES);
});

describe.each([...COLLECTION_NAMES, "unusedCollection"])("%s", (collectionName) => {
  describe.each(["the owner", "another user", "a signed-out client"])("as %s", (identity) => {
    it.each(Object.entries(OPERATIONS))("denies %s", async (_name, runOperation) => {
      const document = databases[identity].collection(collectionName).doc(documentIds[collectionName]);

      await expect(runOperation(document)).rejects.toMatchObject({ code: "permission-denied" });
    });
  });
});

import type { Backup, CodePurpose } from "@two-skies/core";

type SentEmail = { email: string; code: string; purpose: CodePurpose; language: string; isUsed: boolean };

/** The data of the backend, which the fake backends of several devices can share. It has no rate limits. */
export function createFakeServer() {
  const userIds = new Map<string, string>();
  let createdUserCount = 0;

  const server = {
    sentEmails: [] as SentEmail[],
    /** By e-mail address. */
    backups: new Map<string, Omit<Backup, "userId">>(),
    findLatestEmail: (email: string) => server.sentEmails.findLast((message) => message.email === email),
    findUserId: (email: string) => userIds.get(email),
    findOrCreateUserId(email: string) {
      if (!userIds.has(email)) userIds.set(email, `user-${++createdUserCount}`);
      return userIds.get(email);
    },
    deleteUser(email: string) {
      userIds.delete(email);
      server.backups.delete(email);
    },
  };
  return server;
}

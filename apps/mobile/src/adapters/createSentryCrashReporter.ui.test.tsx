// Loading the SDK starts an interval, which on real timers would keep Jest from exiting.
jest.useFakeTimers();
const { addBreadcrumb, captureException, getClient, setContext, setExtra, setTag, setUser } =
  jest.requireActual("@sentry/react-native");
const { createSentryCrashReporter } = jest.requireActual("./createSentryCrashReporter");

const PERSONAL_TEXT = "Mia sleeps at Mom's house, says parent@example.com";
const PERSONAL_DATA_PATTERN = /Mia|Mom's house|parent|example\.com/;

/** The real SDK with a transport that keeps its envelopes in memory. */
function createReporter(dsn = "http://publickey@127.0.0.1/1") {
  process.env.EXPO_PUBLIC_SENTRY_DSN = dsn;
  const envelopes = [];
  const reporter = createSentryCrashReporter(() => ({
    async send(envelope) {
      envelopes.push(envelope);
      return {};
    },
    flush: async () => true,
  }));
  async function readEnvelopes() {
    await jest.advanceTimersByTimeAsync(100);
    return envelopes;
  }
  return { reporter, readEnvelopes };
}

it("does not initialize the SDK before it is started", () => {
  const previousClient = getClient();

  createReporter().reporter.captureError(new Error("failed"));

  expect(getClient()).toBe(previousClient);
});

it("reports an error's type and stack frames", async () => {
  const { reporter, readEnvelopes } = createReporter();
  reporter.start();

  reporter.captureError(
    Object.assign(new TypeError("failed"), {
      stack: "TypeError: failed\n    at selectToday (address at main.jsbundle:1:2345)",
    }),
  );

  const [[, [[, event]]]] = await readEnvelopes();
  expect(event.exception.values).toMatchObject([
    { type: "TypeError", stacktrace: { frames: [{ function: "selectToday", lineno: 1, colno: 2345 }] } },
  ]);
});

it.each([
  ["an error", new Error(PERSONAL_TEXT, { cause: new Error(PERSONAL_TEXT) })],
  [
    "a multi-line message that resembles stack frames",
    new Error("failed\n at Mia (Mom's house:17:00)\nparent@example.com/a.js:1:2"),
  ],
  ["a thrown string", PERSONAL_TEXT],
  ["a thrown object", { name: "Mia", message: PERSONAL_TEXT, "Mom's house": true }],
])("sends no name or address from %s or its context", async (_description, error) => {
  const { reporter, readEnvelopes } = createReporter();
  reporter.start();
  setUser({ email: "parent@example.com" });
  setContext("profile", { childName: "Mia" });
  setTag("home", "Mom's house");
  setExtra("text", PERSONAL_TEXT);
  addBreadcrumb({ message: PERSONAL_TEXT });

  reporter.captureError(error);

  const envelopes = await readEnvelopes();
  expect(envelopes).toHaveLength(1);
  expect(JSON.stringify(envelopes)).not.toMatch(PERSONAL_DATA_PATTERN);
});

it("sends nothing that the SDK's own handlers capture once stopped", async () => {
  const { reporter, readEnvelopes } = createReporter();
  reporter.start();

  reporter.stop();
  captureException(new Error("failed"));

  expect(await readEnvelopes()).toEqual([]);
});

it("reports again after a restart", async () => {
  const { reporter, readEnvelopes } = createReporter();
  reporter.start();
  reporter.stop();
  reporter.start();
  await jest.advanceTimersByTimeAsync(100);

  reporter.captureError(new Error("failed"));

  expect(await readEnvelopes()).toHaveLength(1);
});

it("sends nothing in a build without a DSN", async () => {
  const { reporter, readEnvelopes } = createReporter("");
  reporter.start();

  reporter.captureError(new Error("failed"));

  expect(await readEnvelopes()).toEqual([]);
});

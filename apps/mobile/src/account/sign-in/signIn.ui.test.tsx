import { openSignIn, signInToAccount } from "@test/accountScreenSteps";
import { createFakeBackend } from "@test/fakes/createFakeBackend";
import { readStoredData } from "@test/readStoredData";
import { advanceTime, fillField, pressControl, resumeApp } from "@test/renderApp";
import { submitEmail } from "@test/signInWithCode";
import { screen } from "@testing-library/react-native";

const OFFLINE_MESSAGE = "No connection, your calendar is safe on this device.";

it("accepts an address with spaces and capitals, and a code pasted with a space", async () => {
  const services = await openSignIn();

  await submitEmail(" Parent@Example.COM ");
  await fillField("6-digit code", "123 456");

  expect(readStoredData(services).device.account.email).toBe("parent@example.com");
});

it("refuses an address with a second recipient", async () => {
  await openSignIn();

  await submitEmail("parent@example.com, other@example.com");

  expect(screen.getByText("Please enter one e-mail address, like name@example.com.")).toBeOnTheScreen();
});

it("allows another try after a wrong code", async () => {
  await openSignIn();
  await submitEmail();

  await fillField("6-digit code", "000000");
  expect(screen.getByText("That code didn’t work. Try again, or ask for a new one.")).toBeOnTheScreen();
  await fillField("6-digit code", "123456");

  expect(screen.getByText("p•••@example.com")).toBeOnTheScreen();
});

it("keeps the code for a retry when offline", async () => {
  const { network } = await openSignIn();
  await submitEmail();
  network.isConnected = false;
  await fillField("6-digit code", "123456");
  expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();

  network.isConnected = true;
  await pressControl("Sign in");

  expect(screen.getByText("No backup yet")).toBeOnTheScreen();
});

it("counts down to the resend", async () => {
  await openSignIn();
  await submitEmail();

  await advanceTime(18_000);

  expect(screen.getByText("Send a new code in 42 s")).toBeOnTheScreen();
});

it("sends a new code after two minutes in the mail app", async () => {
  const services = await openSignIn();
  await submitEmail();

  await resumeApp(services, "2027-01-15T18:02");
  await advanceTime(1000);
  await pressControl("Send a new code");

  expect(screen.getByText("A new code is on its way.")).toBeOnTheScreen();
  expect(services.backend.server.sentEmails).toHaveLength(2);
});

it.each([
  [1450, "Too many tries for now. Please wait 25 minutes."],
  [80_000, "Too many tries for now. Please wait 23 hours."],
])("says how long a rate limit of %i s lasts", async (retryAfterSeconds, expectedMessage) => {
  const { backend } = await openSignIn();
  backend.errors.requestCode = { reason: "rateLimited", retryAfterSeconds };

  await submitEmail();

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

it("accepts the code of a request that timed out", async () => {
  const { backend } = await openSignIn();
  backend.dropsResponses = true;
  await submitEmail();
  backend.dropsResponses = false;

  await pressControl("I already have a code");
  await fillField("6-digit code", "123456");

  expect(screen.getByText("No backup yet")).toBeOnTheScreen();
});

it("makes the first backup when the parent approves it", async () => {
  await signInToAccount(createFakeBackend());

  await pressControl("Start backing up");

  expect(screen.getByText("Last backup: today at 6:00 PM")).toBeOnTheScreen();
});

import { once } from "node:events";
import { createServer, type Server } from "node:http";
import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";
import { EMULATOR_PORTS, LOOPBACK_HOST } from "./emulatorAddresses";
import { EMULATOR_PARAMS, EMULATOR_SECRETS } from "./emulatorSettings";
import type { InboxMessage } from "./inboxClient";

export type MessageListener = (message: InboxMessage) => void;

type InboxState = { messages: InboxMessage[]; addressesToReject: Set<string> };

/** Starts an SMTP server that relays nothing, and the HTTP API behind inboxClient.ts. Both end with the process. */
export async function startInbox(onMessage?: MessageListener): Promise<void> {
  const state: InboxState = { messages: [], addressesToReject: new Set() };
  await once(createHttpServer(state).listen(EMULATOR_PORTS.inboxHttp, LOOPBACK_HOST), "listening");
  await once(createSmtpServer(state, onMessage).listen(EMULATOR_PORTS.inboxSmtp, LOOPBACK_HOST), "listening");
}

function createSmtpServer({ messages, addressesToReject }: InboxState, onMessage?: MessageListener): SMTPServer {
  const server = new SMTPServer({
    disabledCommands: ["STARTTLS"],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    onAuth: ({ username, password }, _session, callback) => {
      const isValid = username === EMULATOR_PARAMS.SMTP_USER && password === EMULATOR_SECRETS.SMTP_PASSWORD;
      callback(isValid ? null : new Error("Invalid username or password"), { user: username });
    },
    onRcptTo: ({ address }, _session, callback) => {
      callback(addressesToReject.delete(address) ? new Error(`Mailbox ${address} is unavailable`) : null);
    },
    onData: (stream, session, callback) => {
      const recipients = session.envelope.rcptTo.map(({ address }) => address);
      simpleParser(stream).then(({ subject = "", text = "", html }) => {
        const message = { recipients, subject, text, html: html || "" };
        messages.push(message);
        onMessage?.(message);
        callback();
      }, callback);
    },
  });
  return server.on("error", (error) => console.error(`SMTP inbox error: ${error.message}`));
}

function createHttpServer({ messages, addressesToReject }: InboxState): Server {
  return createServer((request, response) => {
    const url = new URL(request.url ?? "/", `http://${LOOPBACK_HOST}`);
    const address = url.searchParams.get("address") ?? "";

    if (request.method === "GET" && url.pathname === "/messages") {
      response.setHeader("Content-Type", "application/json");
      response.end(JSON.stringify(messages.filter(({ recipients }) => recipients.includes(address))));
    } else if (request.method === "POST" && url.pathname === "/rejections") {
      addressesToReject.add(address);
      response.writeHead(204).end();
    } else {
      response.writeHead(404).end();
    }
  });
}

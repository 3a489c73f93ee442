import { once } from "node:events";

import { simpleParser } from "mailparser";
import { SMTPServer } from "smtp-server";

import type { Mail } from "../src/mail/createSmtpMailer";

const MAX_MAIL_COUNT = 500;

export interface ReceivedMail extends Mail {
  receivedAt: string;
}

export type MailSink = Awaited<ReturnType<typeof startMailSink>>;

/** An SMTP server on a free loopback port that keeps mail in memory and delivers none. */
export async function startMailSink() {
  const mails: ReceivedMail[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    onData(stream, { envelope }, callback) {
      simpleParser(stream).then(({ subject = "", text = "" }) => {
        const receivedAt = new Date().toISOString();
        for (const { address } of envelope.rcptTo) {
          mails.unshift({ to: address, subject, text, receivedAt });
        }
        mails.splice(MAX_MAIL_COUNT);
        callback();
      }, callback);
    },
  });
  const socketServer = smtpServer.listen(0, "127.0.0.1");
  await once(socketServer, "listening");
  const address = socketServer.address();
  if (typeof address !== "object" || address === null) {
    throw new Error(`address must be a TCP address: received ${address}`);
  }

  return {
    smtpUrl: `smtp://127.0.0.1:${address.port}`,
    /** Newest first; all mail when `recipient` is omitted. */
    listMails: (recipient?: string) =>
      mails.filter((mail) => !recipient || mail.to === recipient),
    stop: () => new Promise<void>((resolve) => smtpServer.close(resolve)),
  };
}

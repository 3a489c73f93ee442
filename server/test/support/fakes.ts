import { pino } from "pino";

import type { Mail } from "../../src/mail/createSmtpMailer";

/** For tests that cause the errors that the server would log. */
export const silentLogger = pino({ level: "silent" });

/** Stands still until `advanceTime` is called. */
export function createTestClock() {
  let timeMs = Date.parse("2026-03-02T08:00:00Z");
  return {
    getTime: () => new Date(timeMs),
    advanceTime(durationMs: number) {
      timeMs += durationMs;
    },
  };
}

export function createRecordingMailer() {
  const sentMails: Mail[] = [];
  const failingRecipients = new Set<string>();
  return {
    sendMail(mail: Mail): Promise<void> {
      if (failingRecipients.delete(mail.to)) {
        return Promise.reject(new Error("SMTP connection refused"));
      }
      sentMails.push(mail);
      return Promise.resolve();
    },
    failNextMailTo: (email: string) => failingRecipients.add(email),
    listMailsTo: (email: string) =>
      sentMails.filter((mail) => mail.to === email),
  };
}

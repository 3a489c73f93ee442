import { Router } from "express";

import type { MailSink, ReceivedMail } from "./startMailSink";

export const INBOX_PATH = "/dev/mail";

function formatMail({ to, subject, text, receivedAt }: ReceivedMail): string {
  return `To: ${to}\nSubject: ${subject}\nReceived: ${receivedAt}\n\n${text.trim()}`;
}

/** Lists the sink's mail, newest first: as a plain-text page, and as JSON filtered by `?to=`. */
export function createInboxRouter(mailSink: MailSink): Router {
  return Router()
    .get(INBOX_PATH, (_request, response) => {
      const page = mailSink
        .listMails()
        .map(formatMail)
        .join(`\n\n${"=".repeat(72)}\n\n`);
      response
        .type("text/plain")
        .set({ "X-Content-Type-Options": "nosniff", Refresh: "5" })
        .send(page || "No mail yet. Sign-in codes and invites appear here.");
    })
    .get(`${INBOX_PATH}.json`, ({ query: { to } }, response) => {
      const recipient = typeof to === "string" ? to : undefined;
      response.json({ mails: mailSink.listMails(recipient) });
    });
}

import {
  buildInviteLink,
  INVITE_LIFETIME_DAYS,
  SIGN_IN_CODE_LIFETIME_MIN,
  type Role,
} from "@taktwell/domain";

import type { Mail } from "./createSmtpMailer";
import type { InviteRow } from "../database/tables/invites";

const ROLE_DESCRIPTIONS: Record<Role, string> = {
  owner: "As an owner, you can edit records and manage the site and its team.",
  editor: "As an editor, you can create, edit and export records.",
  viewer: "As a viewer, you can read and export records.",
};

export function buildSignInCodeMail(email: string, code: string): Mail {
  return {
    to: email,
    subject: `${code} is your Taktwell sign-in code`,
    text: [
      `Your Taktwell sign-in code is ${code}`,
      `It works once, for the next ${SIGN_IN_CODE_LIFETIME_MIN} minutes.`,
      "If you did not ask for it, you can ignore this e-mail.",
    ].join("\n\n"),
  };
}

export function buildInviteMail(invite: InviteRow, siteName: string): Mail {
  return {
    to: invite.email,
    subject: `Join ${siteName} on Taktwell`,
    text: [
      `${invite.inviterName} invited you to ${siteName} on Taktwell. ${ROLE_DESCRIPTIONS[invite.role]}`,
      `Sign in to the app as ${invite.email}, then open this link on your phone:`,
      buildInviteLink(invite.code),
      "Or choose to join by invite in the list of sites, and enter the code.",
      `Invite code: ${invite.code}`,
      `The invite is valid for ${INVITE_LIFETIME_DAYS} days.`,
    ].join("\n\n"),
  };
}

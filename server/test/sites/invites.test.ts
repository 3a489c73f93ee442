import { MS_PER_DAY } from "@taktwell/domain";
import { expect, vi } from "vitest";

import { startInviteMailWorker } from "../../src/invites/inviteMailJob";
import { inviteResponseSchema } from "../../src/invites/inviteSchemas";
import type { TestSite } from "../support/builders";
import { expectError } from "../support/expectError";
import { silentLogger } from "../support/fakes";
import { it } from "../support/fixtures";
import type { TestServer } from "../support/startTestServer";
import { WAIT_TIMEOUT_MS } from "../support/waitTimeout";

it.override("dependencyOverrides", { logger: silentLogger });

it.beforeAll(async ({ server }) => {
  await startInviteMailWorker(server.dependencies);
});

async function createInvite(
  { siteId, owner }: TestSite,
  email: string,
  role = "editor",
) {
  const response = await owner.client
    .post(`/sites/${siteId}/invites`)
    .send({ email, role })
    .expect(200);
  return inviteResponseSchema.parse(response.body).invite;
}

function acceptInvite({ client }: TestSite["nonMember"], code: string) {
  return client.post("/invites/accept").send({ code });
}

function waitForMail(server: TestServer, email: string) {
  return vi.waitUntil(
    () => server.mailer.listMailsTo(email)[0],
    WAIT_TIMEOUT_MS,
  );
}

it("mails the code and the link", async ({ server, site }) => {
  const { code, email } = await createInvite(site, site.nonMember.email);

  const mail = await waitForMail(server, email);

  expect(mail.subject).toBe("Join Test plant on Taktwell");
  expect(mail.text).toContain(`Invite code: ${code}`);
  expect(mail.text).toContain(`taktwell://join?code=${code}`);
});

it("retries the mail after an SMTP failure", async ({ server, site }) => {
  server.mailer.failNextMailTo(site.nonMember.email);

  const { code, email } = await createInvite(site, site.nonMember.email);

  expect((await waitForMail(server, email)).text).toContain(code);
});

it("joins the site with the invited role", async ({ site }) => {
  const { code } = await createInvite(site, site.nonMember.email, "viewer");

  const response = await acceptInvite(site.nonMember, code.toLowerCase());

  expect(response.body.site).toMatchObject({ id: site.siteId, role: "viewer" });
  await site.nonMember.client
    .get("/sites")
    .expect({ sites: [response.body.site] });
});

it("refuses a code from another e-mail address, and keeps the invite", async ({
  site,
}) => {
  const { code } = await createInvite(site, site.nonMember.email, "owner");

  const response = await acceptInvite(site.viewer, code);

  expectError(response, 403, "invite_email_mismatch");
  await acceptInvite(site.nonMember, code).expect(200);
});

it("accepts a code once", async ({ site }) => {
  const { code } = await createInvite(site, site.nonMember.email);
  await acceptInvite(site.nonMember, code).expect(200);

  expectError(await acceptInvite(site.nonMember, code), 404, "invalid_invite");
});

it("refuses a revoked invite", async ({ site }) => {
  const { id, code } = await createInvite(site, site.nonMember.email);

  await site.owner.client
    .delete(`/sites/${site.siteId}/invites/${id}`)
    .expect(204);

  expectError(await acceptInvite(site.nonMember, code), 404, "invalid_invite");
});

it("expires an invite after 14 days", async ({ server, site }) => {
  const { code } = await createInvite(site, site.nonMember.email);

  server.clock.advanceTime(14 * MS_PER_DAY);

  expectError(await acceptInvite(site.nonMember, code), 404, "invalid_invite");
  await site.owner.client
    .get(`/sites/${site.siteId}/invites`)
    .expect({ invites: [] });
});

it("keeps one pending invite per address, with the latest role", async ({
  site,
}) => {
  const invite = await createInvite(site, site.nonMember.email, "editor");

  await createInvite(site, site.nonMember.email.toUpperCase(), "viewer");

  await site.owner.client
    .get(`/sites/${site.siteId}/invites`)
    .expect({ invites: [{ ...invite, role: "viewer" }] });
});

it("refuses to invite a current member", async ({ site }) => {
  const { siteId, owner, editor } = site;

  const response = await owner.client
    .post(`/sites/${siteId}/invites`)
    .send({ email: editor.email, role: "viewer" });

  expectError(response, 409, "already_member");
});

it("gives a returning member their earlier member id", async ({ site }) => {
  const { memberId, email } = site.editor;
  await site.owner.client.delete(`/sites/${site.siteId}/members/${memberId}`);
  const { code } = await createInvite(site, email, "viewer");

  const response = await acceptInvite(site.editor, code);

  expect(response.body.site).toMatchObject({ memberId, role: "viewer" });
});

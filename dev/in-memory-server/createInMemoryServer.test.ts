import { randomUUID } from "node:crypto";

import axios from "axios";

import { TEST_LOGINS } from "../testLogins";
import { createInMemoryServer } from "./createInMemoryServer";

const NOW = "2026-03-02T08:00:00.000Z";

function startServer() {
  const server = createInMemoryServer({
    clock: { getTimeMs: () => Date.parse(NOW) },
  });
  const { token } = server.addUser(TEST_LOGINS.owner);
  const site = server.addSite(TEST_LOGINS.owner.email);
  const client = axios.create({
    baseURL: "http://server.test",
    adapter: server.httpAdapter,
    headers: { Authorization: `Bearer ${token}` },
  });
  const changesPath = `/sites/${site.id}/changes`;
  const write = {
    type: "fmea",
    id: randomUUID(),
    parentId: null,
    writeId: randomUUID(),
    base: null,
    createdAt: NOW,
    updatedAt: NOW,
    deletedAt: null,
    data: { title: "Press line", scope: "" },
  };
  return {
    server,
    site,
    client,
    write,
    pushWrite: async () =>
      (await client.post(changesPath, { writes: [write] })).data.results[0],
    pullChanges: async (params: object = {}, signal?: AbortSignal) =>
      (await client.get(changesPath, { params, signal })).data,
  };
}

it("answers a long poll with a pushed record", async () => {
  const { write, pushWrite, pullChanges } = startServer();
  const poll = pullChanges({
    since: (await pullChanges()).cursor,
    timeoutSec: 600,
  });

  await pushWrite();

  expect((await poll).records).toMatchObject([{ id: write.id }]);
});

it("cancels a long poll on abort", async () => {
  const { pullChanges } = startServer();
  const controller = new AbortController();
  const poll = pullChanges(
    { since: (await pullChanges()).cursor, timeoutSec: 600 },
    controller.signal,
  );
  await pullChanges();

  controller.abort();

  await expect(poll).rejects.toMatchObject({ code: "ERR_CANCELED" });
});

it("refuses the write of a demoted member", async () => {
  const { server, site, pushWrite } = startServer();

  server.setRole(site.id, site.memberId, "viewer");

  expect(await pushWrite()).toMatchObject({
    status: 403,
    error: { code: "forbidden" },
  });
});

it("loses later records and resets cursors when a backup is restored", async () => {
  const { server, site, pushWrite, pullChanges } = startServer();
  const restoreBackup = server.createBackup(site.id);
  await pushWrite();
  const { cursor } = await pullChanges();

  restoreBackup();

  expect(server.listRecords(site.id)).toEqual([]);
  await expect(pullChanges({ since: cursor })).rejects.toMatchObject({
    response: { data: { code: "cursor_reset" } },
  });
});

it("lists a record's history", async () => {
  const { site, client, write, pushWrite } = startServer();
  await pushWrite();
  const params = { siteId: site.id };
  await client.delete(`/records/fmea/${write.id}`, { params });

  const { data } = await client.get(`/records/fmea/${write.id}/history`, {
    params,
  });

  expect(data.entries).toMatchObject([
    { kind: "deleted" },
    { kind: "created" },
  ]);
});

it("serves the bytes of an upload", async () => {
  const { site, client } = startServer();
  const body = new FormData();
  body.append("siteId", site.id);
  body.append("attachmentId", randomUUID());
  body.append("file", new Blob(["%PDF-1.7"]));
  const { url } = (await client.post("/media", body)).data;

  const { data } = await client.get(url, { responseType: "arraybuffer" });

  expect(Buffer.from(data).toString()).toBe("%PDF-1.7");
});

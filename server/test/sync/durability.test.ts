import { Client } from "pg";
import { describe, expect, onTestFinished, vi } from "vitest";

import { buildSite } from "../support/builders";
import { silentLogger } from "../support/fakes";
import { it } from "../support/fixtures";
import { startLongPoll } from "../support/startLongPoll";
import { startServerProcess } from "../support/startServerProcess";
import { startTestServer, type TestServer } from "../support/startTestServer";
import {
  buildWrite,
  pullChanges,
  pushWrites,
  type SiteCaller,
  type Write,
} from "../support/syncRequests";
import { WAIT_TIMEOUT_MS } from "../support/waitTimeout";

const WRITER_COUNT = 8;
const RECORD_COUNT = 2000;
const BATCH_SIZE = 5;

it.override("dependencyOverrides", {
  // The sessions must also be valid in a separate process, which uses the system clock.
  clock: { getTime: () => new Date() },
  logger: silentLogger,
});

function buildBatch(): Write[] {
  return Array.from({ length: BATCH_SIZE }, () => buildWrite());
}

async function pushBatches(writer: SiteCaller): Promise<void> {
  for (
    let count = 0;
    count < RECORD_COUNT / WRITER_COUNT;
    count += BATCH_SIZE
  ) {
    await pushWrites(writer, buildBatch());
  }
}

/** Long-polls while `writers` run, and returns the ids that the reader received. */
async function pollDuringWrites(
  reader: SiteCaller,
  writers: SiteCaller[],
): Promise<Set<string>> {
  let isWriting = true;
  const writing = Promise.all(writers.map(pushBatches)).finally(() => {
    isWriting = false;
  });
  const ids = new Set<string>();
  let since: string | undefined;
  for (let isLastPull = false; !isLastPull;) {
    isLastPull = !isWriting;
    const page = await pullChanges(reader, { since, timeoutSec: 0.2 });
    for (const { id } of page.records) ids.add(id);
    since = page.cursor;
  }
  await writing;
  return ids;
}

describe(
  "a polling reader misses none of 2,000 records from 8 concurrent writers",
  { timeout: 90_000 },
  () => {
    it("with one server process", async ({ site }) => {
      const writers = Array<SiteCaller>(WRITER_COUNT).fill(site.editor);

      expect((await pollDuringWrites(site.viewer, writers)).size).toBe(
        RECORD_COUNT,
      );
    });

    it("with two server processes", async ({ server, site }) => {
      const { connectAs } = await startServerProcess(server);
      const writers = [
        ...Array<SiteCaller>(WRITER_COUNT / 2).fill(site.editor),
        ...Array<SiteCaller>(WRITER_COUNT / 2).fill(connectAs(site.editor)),
      ];

      expect((await pollDuringWrites(site.viewer, writers)).size).toBe(
        RECORD_COUNT,
      );
    });
  },
);

/** Pushes `writes` and resolves while their transaction waits between its two inserts. */
async function startBlockedPush(
  server: TestServer,
  { client, siteId }: SiteCaller,
  writes: Write[],
) {
  const blocker = new Client(server.databaseUrl);
  await blocker.connect();
  onTestFinished(() => blocker.end());
  await blocker.query("begin; lock table record_writes in share mode");
  const outcome = client
    .post(`/sites/${siteId}/changes`)
    .send({ writes })
    .then(
      ({ status }) => status,
      (error: NodeJS.ErrnoException) => error.code,
    );
  await vi.waitUntil(async () => {
    const { rowCount } = await server.database.$client.query(
      "select from pg_stat_activity where datname = current_database() and wait_event = 'relation'",
    );
    return rowCount === 1;
  }, WAIT_TIMEOUT_MS);
  return { blocker, outcome };
}

async function pullIds(reader: SiteCaller): Promise<string[]> {
  return (await pullChanges(reader)).records.map(({ id }) => id);
}

describe(
  "a failure in mid-batch loses no acknowledged write, and the batch can be resent",
  { timeout: 90_000 },
  () => {
    const acknowledged = buildBatch();
    const interrupted = buildBatch();
    const expectedIds = [...acknowledged, ...interrupted].map(({ id }) => id);

    it("when the process is killed", async ({ server, site }) => {
      const { connectAs, stopProcess } = await startServerProcess(server);
      await pushWrites(connectAs(site.editor), acknowledged);
      const { blocker, outcome } = await startBlockedPush(
        server,
        connectAs(site.editor),
        interrupted,
      );

      await stopProcess("SIGKILL");
      await blocker.query("rollback");

      expect(await outcome).toBe("ECONNRESET");
      expect(await pullIds(site.viewer)).toEqual(
        expectedIds.slice(0, BATCH_SIZE),
      );
      await pushWrites(site.editor, interrupted);
      expect(await pullIds(site.viewer)).toEqual(expectedIds);
    });

    it("when its database connections are terminated", async ({
      server,
      site,
    }) => {
      await pushWrites(site.editor, acknowledged);
      const { blocker, outcome } = await startBlockedPush(
        server,
        site.editor,
        interrupted,
      );

      await blocker.query(
        `select pg_terminate_backend(pid, 10000) from pg_stat_activity
        where datname = current_database() and usename = current_user and pid <> pg_backend_pid()`,
      );
      await blocker.query("rollback");

      expect(await outcome).toBeGreaterThanOrEqual(500);
      expect(await pullIds(site.viewer)).toEqual(
        expectedIds.slice(0, BATCH_SIZE),
      );
      await pushWrites(site.editor, interrupted);
      expect(await pullIds(site.viewer)).toEqual(expectedIds);
    });
  },
);

it("ends a long poll with an empty page when the listener closes for shutdown", async () => {
  const stoppingServer = await startTestServer();
  onTestFinished(() => stoppingServer.stop());
  const { viewer } = await buildSite(stoppingServer);
  const { response } = await startLongPoll(stoppingServer, viewer);

  await stoppingServer.dependencies.changeListener.close();

  expect(await response).toMatchObject({ status: 200, body: { records: [] } });
});

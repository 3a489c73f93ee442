import { createApiClient } from "./createApiClient";
import { sendWrites } from "./syncCalls";

const STORED_FIELDS = {
  type: "fmea",
  id: "fmea-1",
  parentId: null,
  createdAt: "2026-03-02T07:00:00.000Z",
  updatedAt: "2026-03-02T07:30:00.000Z",
  deletedAt: null,
  data: { title: "Press line" },
};

test("sendWrites rebuilds the record of a result that has only a version", async () => {
  const data = { results: [{ status: 200, version: 7 }], memberId: "member-1" };
  const client = createApiClient(
    {
      httpAdapter: async (config) => ({
        status: 200,
        statusText: "OK",
        headers: {},
        config,
        data,
      }),
    },
    { serverUrl: "https://plant.test" },
  );

  const { results } = await sendWrites(client, "site-1", [
    { ...STORED_FIELDS, writeId: "write-1", base: null },
  ]);

  expect(results).toEqual([
    {
      status: 200,
      record: {
        ...STORED_FIELDS,
        siteId: "site-1",
        version: 7,
        createdBy: "member-1",
        updatedBy: "member-1",
      },
    },
  ]);
});

import type { SiteRecord } from "@/types/records";

import { createPendingWrite } from "./pendingWriteRows";
import { settleWrite } from "./settleWrite";

const SAVED_AT = "2027-01-10T09:00:00.000Z";
const REFUSAL = { status: 403, error: { code: "forbidden", message: "" } };

function rejectNewRecord(type: string, updatedAt = SAVED_AT) {
  const fields = {
    type,
    id: "record-1",
    parentId: null,
    createdAt: SAVED_AT,
    updatedAt: SAVED_AT,
    deletedAt: null,
    data: { note: "Main switch" },
  };
  const record: SiteRecord = JSON.parse(
    JSON.stringify({ ...fields, version: 0, updatedAt }),
  );
  return settleWrite(
    createPendingWrite(record),
    { ...fields, writeId: "write-1", base: null },
    REFUSAL,
  );
}

it("erases a rejected new record from the phone", () => {
  expect(rejectNewRecord("fmea")).toMatchObject({
    kind: "rejected",
    record: { data: null },
  });
});

it("never rolls back a lockout event", () => {
  expect(rejectNewRecord("loto_event")).toMatchObject({
    kind: "rejected",
    record: { data: { note: "Main switch" } },
  });
});

it("keeps a rejected record queued when it was edited since", () => {
  expect(rejectNewRecord("fmea", "2027-01-10T09:00:01.000Z")).toMatchObject({
    kind: "pending",
    pending: { sentWrite: null },
  });
});

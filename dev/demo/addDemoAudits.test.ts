import { loadAuditSchedules } from "@/services/reminders/loadAuditSchedules";
import { createFakeServices } from "@/testing/createFakeServices";
import { seedLocalSite } from "@/testing/seedLocalSite";

import { addDemoAudits } from "./addDemoAudits";
import { createDemoBuilder } from "./createDemoBuilder";

it("schedules one area that is overdue and one that is not", async () => {
  const demo = createDemoBuilder(Date.UTC(2024, 2, 1, 12));
  addDemoAudits(demo);
  const siteStore = await seedLocalSite(createFakeServices(), demo.records);

  const entries = await loadAuditSchedules(siteStore);

  expect(
    entries.map(({ schedule, dueDate }) => [schedule.data.area, dueDate]),
  ).toEqual([
    ["Paint shop", "2024-02-25"],
    ["Line 2", "2024-03-28"],
  ]);
});

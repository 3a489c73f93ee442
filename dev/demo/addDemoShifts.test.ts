import { listDescendants } from "@/utils/recordTree";

import { addDemoShifts } from "./addDemoShifts";
import { createDemoBuilder, getDemoId } from "./createDemoBuilder";

// The accessibility check and the screenshots open this shift at any hour.
it.each([
  ["just after midnight", "2027-01-06T00:01:00Z"],
  ["after the clocks go forward", "2027-03-29T05:30:00Z"],
  ["after the clocks go back", "2027-11-01T05:30:00Z"],
])("has one live shift on Mill 2 %s", (_description, time) => {
  const demo = createDemoBuilder(Date.parse(time));

  addDemoShifts(demo);

  const liveShifts = listDescendants(
    { descendants: demo.records },
    "shift_log",
  ).filter(
    ({ parentId, data }) =>
      parentId === getDemoId("machine-mill-2") && data.state === "running",
  );
  expect(liveShifts).toHaveLength(1);
});

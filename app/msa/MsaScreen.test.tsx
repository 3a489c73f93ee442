import { screen, waitFor } from "@testing-library/react-native";

import { renderLocalSite } from "@/testing/renderApp";
import {
  fillField,
  openTool,
  pressButton,
  pressRadio,
  pressTab,
} from "@/testing/screenActions";

async function openStudy(readings: (number | null)[][][]) {
  const data = {
    gauge: "Bore gauge",
    parts: readings.length,
    operators: 2,
    trials: 2,
    readings,
  };
  const { siteStore } = await renderLocalSite({
    records: [{ type: "msa_study", data }],
  });
  await openTool("Gage R&R");
  await pressButton(/Bore gauge/);
  return async () =>
    (await siteStore.records.listRecords({ type: "msa_study" }))[0]?.data;
}

const FIRST_PART = [
  [1.0, 1.2],
  [2.0, 2.2],
];
const SECOND_PART = [
  [4.0, 4.2],
  [3.0, 3.2],
];
const UNFINISHED_PART = [
  [4.0, 4.2],
  [3.0, null],
];

it("says on the verdict card when ANOVA is worse", async () => {
  await openStudy([FIRST_PART, SECOND_PART]);

  expect(
    await screen.findByText(/^ANOVA gives 63.4%, which is unacceptable/),
  ).toBeOnTheScreen();
});

it("names the missing cell instead of calculating", async () => {
  await openStudy([FIRST_PART, UNFINISHED_PART]);

  await pressTab("Result");

  expect(await screen.findByText("Operator B, trial 2")).toBeOnTheScreen();
  expect(screen.getByText("Part 2")).toBeOnTheScreen();
});

it("stores a reading typed with a decimal comma in the round that is unfinished", async () => {
  const readStudy = await openStudy([FIRST_PART, UNFINISHED_PART]);

  await fillField("Part 2", "1,15");

  await waitFor(async () =>
    expect((await readStudy())?.readings[1]?.[1]).toEqual([3, 1.15]),
  );
});

it("asks before a smaller study drops readings", async () => {
  const readStudy = await openStudy([FIRST_PART, SECOND_PART, SECOND_PART]);
  await pressTab("Setup");

  await pressButton("Parts: 3");
  await pressRadio("2");

  expect(await screen.findByText("Drop 4 readings?")).toBeOnTheScreen();
  expect((await readStudy())?.parts).toBe(3);
});

import { screen } from "@testing-library/react-native";

import { buildRca } from "@/services/tools/rca/buildRca";
import { getTestId } from "@/testing/problemSolvingBuilders";
import { renderLocalSite } from "@/testing/renderApp";
import {
  fillField,
  openTool,
  pressButton,
  pressCheckbox,
  pressTab,
} from "@/testing/screenActions";
import type { RecordData } from "@/types/records";

function buildWhys(whyCount: number) {
  return Array.from({ length: whyCount }, (_, index) => ({
    id: getTestId(index),
    text: `Answer ${index + 1}`,
  }));
}

async function renderAnalysis(fields: Partial<RecordData<"rca">>) {
  await renderLocalSite({
    records: [
      { type: "rca", data: buildRca({ problem: "Paint blisters", ...fields }) },
    ],
  });
  await openTool("Root cause");
  await pressButton(/Paint blisters/);
}

it("stops the chain at seven whys", async () => {
  await renderAnalysis({ whys: buildWhys(6) });

  await pressButton("Ask why again");

  await screen.findByLabelText("Why 7");
  expect(screen.getByRole("button", { name: "Ask why again" })).toBeDisabled();
});

it("restores a deleted why on Undo", async () => {
  await renderAnalysis({ whys: buildWhys(3) });
  await pressButton("Delete Why 2");

  await pressButton("Undo");

  await screen.findByLabelText("Why 3");
  expect(screen.getByLabelText("Why 2")).toHaveDisplayValue("Answer 2");
});

it("keeps the whys across a change of mode", async () => {
  await renderAnalysis({ whys: buildWhys(1) });
  await pressTab("Fishbone");
  await screen.findByRole("button", { name: "Add cause" });

  await pressTab("5 Whys");

  expect(await screen.findByDisplayValue("Answer 1")).toBeOnTheScreen();
});

it("moves the root mark to the cause that was marked last", async () => {
  const cause = {
    id: getTestId(1),
    category: "man" as const,
    text: "New operator",
  };
  await renderAnalysis({
    mode: "fishbone",
    causes: [cause],
    rootCauseId: cause.id,
  });
  await pressButton("Add cause to Machine");
  await fillField("Possible cause", "Blocked filter");
  await pressCheckbox("This is the root cause");

  await pressButton("Save cause");

  expect(
    await screen.findByLabelText(
      "Fishbone diagram with 2 causes. Root cause: Blocked filter",
    ),
  ).toBeOnTheScreen();
});

it("puts the cursor in the why that was just added", async () => {
  await renderAnalysis({ whys: buildWhys(3) });

  await pressButton("Ask why again");

  expect(await screen.findByLabelText("Why 4")).toHaveProp("autoFocus", true);
});

import { assessEightD } from "./assessEightD";
import {
  EIGHT_D_STEP_KEYS,
  type EightDStatus,
  INTERIM_STEP_KEYS,
} from "./steps";

const FULL_SIGNATURE = { signedSections: null };
const INTERIM_SIGNATURE = { signedSections: INTERIM_STEP_KEYS };

function buildReport(
  doneStepKeys: readonly string[],
  status: EightDStatus = "draft",
) {
  const buildStep = (key: string) => ({
    text: "",
    done: doneStepKeys.includes(key),
  });
  const steps = {
    D0: buildStep("D0"),
    D1: buildStep("D1"),
    D2: buildStep("D2"),
    D3: buildStep("D3"),
    D4: buildStep("D4"),
    D5: buildStep("D5"),
    D6: buildStep("D6"),
    D7: buildStep("D7"),
    D8: buildStep("D8"),
  };
  return { status, steps };
}

it("is a draft while no step has text or is done", () => {
  expect(assessEightD(buildReport([]), []).status).toBe("draft");
});

it("is in progress once a step has text", () => {
  const report = buildReport([]);
  report.steps.D2.text = "Bore oversize";

  expect(assessEightD(report, []).status).toBe("in_progress");
});

it("lists the open steps in order when steps are done out of order", () => {
  const { openStepKeys } = assessEightD(
    buildReport(["D8", "D0", "D3", "D4", "D5", "D6"]),
    [],
  );

  expect(openStepKeys).toEqual(["D1", "D2", "D7"]);
});

it("awaits a signature once all steps are done", () => {
  expect(assessEightD(buildReport(EIGHT_D_STEP_KEYS), [])).toMatchObject({
    status: "awaiting_signature",
    canClose: false,
  });
});

it("cannot close on an interim signature", () => {
  expect(
    assessEightD(buildReport(EIGHT_D_STEP_KEYS), [INTERIM_SIGNATURE]),
  ).toMatchObject({ isContainmentSigned: true, canClose: false });
});

it("is closed when stored as closed, done and fully signed", () => {
  expect(
    assessEightD(buildReport(EIGHT_D_STEP_KEYS, "closed"), [FULL_SIGNATURE])
      .status,
  ).toBe("closed");
});

it("ignores a stored closed status without a valid signature", () => {
  expect(
    assessEightD(buildReport(EIGHT_D_STEP_KEYS, "closed"), []).status,
  ).toBe("awaiting_signature");
});

it("ignores a stored closed status while a step is open", () => {
  expect(
    assessEightD(buildReport(INTERIM_STEP_KEYS, "closed"), [FULL_SIGNATURE])
      .status,
  ).toBe("in_progress");
});

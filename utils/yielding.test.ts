import { mapWithYields } from "./yielding";

afterEach(() => jest.restoreAllMocks());

it("lets a timer run between slow items", async () => {
  let nowMs = 0;
  jest.spyOn(Date, "now").mockImplementation(() => (nowMs += 100));
  let hasTimerRun = false;
  setTimeout(() => (hasTimerRun = true));

  expect(await mapWithYields([1, 2], () => hasTimerRun)).toEqual([false, true]);
});

it("does not yield between fast items", async () => {
  jest.spyOn(Date, "now").mockReturnValue(0);
  let hasTimerRun = false;
  setTimeout(() => (hasTimerRun = true));

  expect(await mapWithYields([1, 2], () => hasTimerRun)).toEqual([
    false,
    false,
  ]);
});

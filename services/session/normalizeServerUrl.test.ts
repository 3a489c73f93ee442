import { normalizeServerUrl } from "./normalizeServerUrl";

it.each([
  ["quality.plant.test", "https://quality.plant.test"],
  [" HTTPS://Quality.Plant.test/ ", "https://quality.plant.test"],
  ["http://10.0.0.5:4000", "http://10.0.0.5:4000"],
  ["plant.test/Taktwell/", "https://plant.test/Taktwell"],
])("normalizes %j to %j", (text, expectedUrl) => {
  expect(normalizeServerUrl(text)).toBe(expectedUrl);
});

it.each([
  "",
  "two words",
  "ftp://plant.test",
  "https://dana:secret@plant.test",
  "plant.test?query",
])("refuses %j", (text) => {
  expect(normalizeServerUrl(text)).toBeNull();
});

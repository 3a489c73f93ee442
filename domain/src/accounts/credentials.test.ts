import {
  isValidEmail,
  normalizeEmail,
  normalizeSignInCode,
} from "./credentials";

it("lower-cases and trims an e-mail address", () => {
  expect(normalizeEmail(" Dana@Plant.Example ")).toBe("dana@plant.example");
});

it.each([" Dana@Plant.Example ", "o'brien+qa@line-2.plant.example"])(
  "accepts the e-mail address %j",
  (email) => {
    expect(isValidEmail(email)).toBe(true);
  },
);

it.each(["", "dana", "dana@plant", "a,b@plant.example", "a b@plant.example"])(
  "refuses the e-mail address %j",
  (email) => {
    expect(isValidEmail(email)).toBe(false);
  },
);

it("refuses an e-mail address of 255 characters", () => {
  expect(isValidEmail("@plant.example".padStart(255, "a"))).toBe(false);
});

it("keeps only the digits of a pasted code", () => {
  expect(normalizeSignInCode(" 042 917\n")).toBe("042917");
});

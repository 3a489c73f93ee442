import { normalizeInviteCode } from "./invites";

it.each(["VE3KMC5R", " ve3k-mc5r ", "taktwell://join?code=VE3KMC5R"])(
  "reads the invite code from %j",
  (text) => {
    expect(normalizeInviteCode(text)).toBe("VE3KMC5R");
  },
);

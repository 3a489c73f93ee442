export * from "./deriveLockoutState";
export * from "./lotoEvents";
export * from "./procedures";
export * from "./types";

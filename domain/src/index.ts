export * from "./fmea";
export * from "./records";

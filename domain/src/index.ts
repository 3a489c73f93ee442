export * from "./accounts";
export * from "./fmea";
export * from "./records";
export * from "./sync";

export * from "./accounts";
export * from "./actions";
export * from "./fmea";
export * from "./records";
export * from "./signatures";
export * from "./sync";

export * from "./analyzeOee";
export * from "./calculateOee";
export * from "./measureShifts";
export * from "./shiftChecks";
export * from "./shiftPlans";
export * from "./shifts";
export * from "./timeIntervals";
export * from "./toOeeShift";

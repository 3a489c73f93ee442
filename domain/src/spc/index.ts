export * from "./capability";
export * from "./constants";
export {
  getChartLimits,
  getViolationKey,
  type SpcChartName,
  type SpcPoint,
  type SpcStatistic,
  type SpcViolation,
} from "./evaluatePhase";
export * from "./evaluateSeries";
export * from "./findSuspectPoints";
export * from "./limits";
export {
  changeLimitPhases,
  estimateControlLimits,
  hasZeroWidthLimits,
  listLimitPhases,
} from "./phases";
export * from "./rules";
export {
  getSpcChartType,
  getSpecificationBreach,
  isAttributeChart,
  isMeasurementComplete,
  isSpecificationOrdered,
  isSubgroupEstimable,
  isSubgroupSizeValid,
} from "./subgroups";
export type * from "./types";

export { SEC_PER_DAY } from "../records";
export * from "./analyzeValueStream";
export * from "./compareValueStreams";

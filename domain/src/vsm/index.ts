export * from "./analyzeValueStream";
export * from "./compareValueStreams";

export * from "./actionPriority";
export * from "./assessment";
export * from "./risk";

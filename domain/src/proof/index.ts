export * from "./assessFixProof";

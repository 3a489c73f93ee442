export * from "./applyRecurrence";
export * from "./assessFixProof";
export * from "./measureLossPerShift";

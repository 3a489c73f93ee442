export * from "./calculateGageRr";
export * from "./calculateGageRrAnova";
export * from "./evaluateGageStudy";
export * from "./gageResult";
export * from "./gageStudy";

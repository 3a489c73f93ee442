export * from "./assessEightD";
export * from "./containment";
export * from "./steps";

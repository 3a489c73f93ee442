export * from "./createDeletionWrite";
export * from "./cursors";
export { LIST_ORDER_KEY } from "./dataShapes";
export * from "./decideWrite";
export * from "./listFieldChanges";
export * from "./mergeRecordData";
export * from "./types";
export * from "./valuePaths";
export * from "./WriteRejection";

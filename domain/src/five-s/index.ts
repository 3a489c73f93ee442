export * from "./areas";
export * from "./assessAudit";
export * from "./checklist";
export * from "./standardChecklist";

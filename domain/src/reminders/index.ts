export * from "./auditSchedules";

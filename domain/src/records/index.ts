export * from "./DomainError";
export * from "./json";
export * from "./limits";
export * from "./reportNumber";
export * from "./roles";
export * from "./siteSettings";
export * from "./siteDates";

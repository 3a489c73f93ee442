export * from "./credentials";
export * from "./invites";

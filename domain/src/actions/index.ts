export * from "./dueState";

export * from "./sections";

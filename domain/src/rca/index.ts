export * from "./rootCause";

export * from "./evaluateSignatures";

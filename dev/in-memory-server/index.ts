export * from "./createInMemoryServer";

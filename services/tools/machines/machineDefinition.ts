import type { ToolDefinition } from "../types";

export const machineDefinition: ToolDefinition<"machine", null> = {
  getTitle: ({ root }) => root.data.name.trim() || "Unnamed machine",

  summarize: ({ root }) => ({
    status: "in_service",
    searchTexts: [root.data.area ?? ""],
    detail: null,
  }),
};

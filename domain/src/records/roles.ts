export const ROLES = ["owner", "editor", "viewer"] as const;
export type Role = (typeof ROLES)[number];

export function canEditRecords(role: Role): boolean {
  return role !== "viewer";
}

export function canManageSite(role: Role): boolean {
  return role === "owner";
}

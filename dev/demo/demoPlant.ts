export const DEMO_SITE = {
  id: "7a1c0de0-0000-4000-8000-000000000001",
  name: "Riverside plant",
  timezone: "Europe/London",
};

export const DEMO_MEMBER_IDS = {
  owner: "7a1c0de0-0000-4000-8000-000000000101",
  editor: "7a1c0de0-0000-4000-8000-000000000102",
  viewer: "7a1c0de0-0000-4000-8000-000000000103",
  nameOnly: "7a1c0de0-0000-4000-8000-000000000104",
};

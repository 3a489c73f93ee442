export const SIGNATURE_TYPE_LABELS = {
  prepared: "Prepared",
  approved: "Approved",
  verified: "Verified",
  released: "Released",
};

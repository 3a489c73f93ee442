const VIEWER_MESSAGE = "Your role in this site is view only.";
const ERASED_MESSAGE = "The record was erased from the trash.";

const FILE_MESSAGES: Record<string, string> = {
  file_too_large: "The file is too large. The limit is 15 MB.",
  payload_too_large: "The file is larger than the server accepts.",
  unsupported_media_type: "Only JPEG, PNG and PDF files are accepted.",
  file_missing: "The file is no longer on this phone.",
  forbidden: VIEWER_MESSAGE,
  record_erased: ERASED_MESSAGE,
};

const REJECTION_MESSAGES: Record<string, string> = {
  forbidden: VIEWER_MESSAGE,
  record_erased: ERASED_MESSAGE,
  site_removed: "You were no longer a member of this site.",
  limit_exceeded: "The record is too large.",
  payload_too_large: "The record is too large.",
  immutable_record: "This kind of record cannot be changed once it is saved.",
  signed_record: "Only an owner can delete a signed record.",
  signer_mismatch: "The signature was made under another account.",
  not_approver: "Only the named approver can decide this.",
};

export function getFileErrorMessage(
  code: string,
  fallbackMessage = "The server did not accept the file.",
): string {
  return FILE_MESSAGES[code] ?? fallbackMessage;
}

export function getRejectionMessage(code: string): string {
  return REJECTION_MESSAGES[code] ?? "The server did not accept it.";
}

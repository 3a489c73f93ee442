// Generated from server/openapi.json by npm run generate:api.

export interface paths {
    "/health": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Check the server and its database */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description Result */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["Health"];
                    };
                };
                /** @description Error */
                default: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ApiError"];
                    };
                };
            };
        };
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
}
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
        RecordDataByType: {
            action: {
                text: string;
                fieldKey?: string | null;
                /** Format: uuid */
                ownerId?: string | null;
                /** Format: date */
                due?: string | null;
                /** @enum {string} */
                status: "open" | "done";
                /** Format: date-time */
                doneAt?: string | null;
                doneNote?: string;
            };
            attachment: {
                fieldKey?: string | null;
                /** @enum {string} */
                mimeType: "image/jpeg" | "image/png" | "application/pdf";
                contentHash: string;
                byteCount: number;
                fileName?: string;
                caption?: string;
            };
            conflict: {
                /** @enum {string} */
                kind: "replaced_value" | "deleted_after_edit";
                path: string[];
                replacedValue?: unknown;
                winningValue?: unknown;
                /** Format: uuid */
                replacedMemberId: string;
                /** Format: uuid */
                winningMemberId: string;
                /** Format: date-time */
                resolvedAt: string | null;
            };
            fmea: {
                title: string;
                scope: string;
                /** Format: uuid */
                ownerId?: string | null;
            };
            fmea_row: {
                item: string;
                failureMode: string;
                effect: string;
                severity: number | null;
                cause: string;
                occurrence: number | null;
                control: string;
                detection: number | null;
                revisedSeverity?: number | null;
                revisedOccurrence?: number | null;
                revisedDetection?: number | null;
                position?: number;
            };
            machine: {
                name: string;
                area?: string;
                idealCycleSec: number;
                oeeTarget?: number | null;
            };
            signature: {
                /** Format: uuid */
                signerId: string;
                name: string;
                role: string;
                /** @enum {string} */
                signatureType: "prepared" | "approved" | "verified" | "released";
                signedSections: string[] | null;
                revision: number;
                imageUrl: string;
                /** Format: date-time */
                signedAt: string;
                recordHash: string;
                signedContent: {
                    [key: string]: unknown;
                };
            };
            signature_void: {
                /** Format: uuid */
                signatureId: string;
            };
            approval: {
                /** Format: uuid */
                approverId: string;
                signedSections: string[] | null;
                message: string;
                /** @enum {string} */
                status: "pending" | "signed" | "sent_back";
                reason?: string;
                /** Format: date-time */
                decidedAt?: string | null;
            };
        };
        ChangesResponse: {
            records: components["schemas"]["RecordEnvelope"][];
            site?: components["schemas"]["Site"];
            members?: components["schemas"]["Member"][];
            cursor: string;
            hasMore: boolean;
            remainingCount: number;
            /** Format: date-time */
            serverTime: string;
        };
        RecordEnvelope: {
            type: string;
            /** Format: uuid */
            id: string;
            /** Format: uuid */
            siteId: string;
            /** Format: uuid */
            parentId: string | null;
            version: number;
            /** Format: date-time */
            createdAt: string;
            /** Format: uuid */
            createdBy: string;
            /** Format: date-time */
            updatedAt: string;
            /** Format: uuid */
            updatedBy: string;
            /** Format: date-time */
            deletedAt: string | null;
            data: {
                [key: string]: unknown;
            } | null;
        };
        Site: {
            /** Format: uuid */
            id: string;
            name: string;
            timezone: string;
            rpnThreshold: number;
            /** @enum {string} */
            units: "metric" | "imperial";
            /** @enum {string} */
            paperSize: "a4" | "letter";
            /** Format: date-time */
            createdAt: string;
            /** @enum {string} */
            role: "owner" | "editor" | "viewer";
            /** Format: uuid */
            memberId: string;
        };
        Member: {
            /** Format: uuid */
            id: string;
            name: string;
            email: string | null;
            /** @enum {string} */
            role: "owner" | "editor" | "viewer";
            /** Format: date-time */
            removedAt: string | null;
        };
        PushRequest: {
            writes: components["schemas"]["RecordWrite"][];
        };
        RecordWrite: {
            /** Format: uuid */
            parentId: string | null;
            /** Format: uuid */
            writeId: string;
            base: {
                data: {
                    [key: string]: unknown;
                };
                /** Format: date-time */
                deletedAt: string | null;
            } | null;
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            updatedAt: string;
            /** Format: date-time */
            deletedAt: string | null;
            data: {
                [key: string]: unknown;
            };
            seenCursor?: string | null;
            type: string;
            /** Format: uuid */
            id: string;
        };
        PushResponse: {
            results: {
                status: number;
                record?: components["schemas"]["RecordEnvelope"];
                error?: {
                    code: string;
                    message: string;
                };
            }[];
            /** Format: date-time */
            serverTime: string;
        };
        Health: {
            /** @enum {string} */
            status: "ok";
            /** @enum {string} */
            service: "taktwell";
        };
        ApiError: {
            /** @enum {string} */
            code: "invalid_request" | "unauthenticated" | "invalid_code" | "invalid_credentials" | "forbidden" | "invite_email_mismatch" | "not_found" | "invalid_invite" | "already_member" | "id_in_use" | "last_owner" | "cursor_reset" | "record_erased" | "payload_too_large" | "unsupported_media_type" | "invalid_record" | "record_immutable" | "account_required" | "rate_limited" | "internal_error" | "mail_unavailable" | "database_unavailable";
            message: string;
        };
    };
    responses: never;
    parameters: never;
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type $defs = Record<string, never>;
export type operations = Record<string, never>;

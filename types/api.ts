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
    "/auth/code/request": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Mail a sign-in code, replacing any earlier one */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": components["schemas"]["RequestCodeRequest"];
                };
            };
            responses: {
                /** @description No content */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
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
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/code/verify": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Sign in with a mailed code */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": components["schemas"]["VerifyCodeRequest"];
                };
            };
            responses: {
                /** @description Result */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["SignInResponse"];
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
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/login": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Sign in with a password */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": components["schemas"]["LoginRequest"];
                };
            };
            responses: {
                /** @description Result */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["SignInResponse"];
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
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/logout": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Revoke the caller's session */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description No content */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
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
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/me": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Read the caller's account */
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
                        "application/json": components["schemas"]["UserResponse"];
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
        /** Delete the caller's account */
        delete: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description No content */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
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
        options?: never;
        head?: never;
        /** Change the caller's name, in every site */
        patch: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": components["schemas"]["UpdateUserRequest"];
                };
            };
            responses: {
                /** @description Result */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["UserResponse"];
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
        trace?: never;
    };
    "/me/password": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Set the password and revoke the other sessions */
        put: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": components["schemas"]["SetPasswordRequest"];
                };
            };
            responses: {
                /** @description No content */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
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
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sites": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List the caller's sites */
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
                        "application/json": components["schemas"]["SiteListResponse"];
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
        /** Create a site with the caller as its owner (idempotent) */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": components["schemas"]["CreateSiteRequest"];
                };
            };
            responses: {
                /** @description Result */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["SiteResponse"];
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
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sites/{siteId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Erase a site and all of its data (owner) */
        delete: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    siteId: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description No content */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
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
        options?: never;
        head?: never;
        /** Change a site's settings (owner) */
        patch: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    siteId: string;
                };
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": components["schemas"]["UpdateSiteRequest"];
                };
            };
            responses: {
                /** @description Result */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["SiteResponse"];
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
        trace?: never;
    };
    "/sites/{siteId}/members": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List a site's members, including removed ones */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    siteId: string;
                };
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
                        "application/json": components["schemas"]["MemberListResponse"];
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
        /** Add a person by name only (owner; idempotent with an id) */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    siteId: string;
                };
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": components["schemas"]["AddMemberRequest"];
                };
            };
            responses: {
                /** @description Result */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["MemberResponse"];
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
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sites/{siteId}/members/{memberId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Remove a member (owner), or leave the site (any role) */
        delete: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    siteId: string;
                    memberId: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description No content */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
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
        options?: never;
        head?: never;
        /** Change a role, or the name of a person without an account (owner) */
        patch: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    siteId: string;
                    memberId: string;
                };
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": components["schemas"]["UpdateMemberRequest"];
                };
            };
            responses: {
                /** @description Result */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["MemberResponse"];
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
        trace?: never;
    };
    "/sites/{siteId}/invites": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List a site's pending invites (owner) */
        get: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    siteId: string;
                };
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
                        "application/json": components["schemas"]["InviteListResponse"];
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
        /** Invite an e-mail address, or resend its invite (owner) */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    siteId: string;
                };
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": components["schemas"]["CreateInviteRequest"];
                };
            };
            responses: {
                /** @description Result */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["InviteResponse"];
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
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sites/{siteId}/invites/{inviteId}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Revoke a pending invite (owner) */
        delete: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    siteId: string;
                    inviteId: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description No content */
                204: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content?: never;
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
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/invites/accept": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Join a site with an invite sent to the caller's address */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": components["schemas"]["AcceptInviteRequest"];
                };
            };
            responses: {
                /** @description Result */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["SiteResponse"];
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
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sites/{siteId}/changes": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Pull the changes after a cursor, waiting up to timeoutSec for one */
        get: {
            parameters: {
                query?: {
                    since?: string;
                    timeoutSec?: number | null;
                };
                header?: never;
                path: {
                    siteId: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description One page of changes */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["ChangesResponse"];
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
        /** Push a batch of writes, with one result each */
        post: {
            parameters: {
                query?: never;
                header?: {
                    Prefer?: "return=minimal";
                };
                path: {
                    siteId: string;
                };
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": components["schemas"]["PushRequest"];
                };
            };
            responses: {
                /** @description Result */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["PushResponse"];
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
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sites/{siteId}/restore-point": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** After cursor_reset: how much of a cursor's history survived */
        get: {
            parameters: {
                query: {
                    since: string;
                };
                header?: never;
                path: {
                    siteId: string;
                };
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
                        "application/json": components["schemas"]["RestorePointResponse"];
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
    "/records/{type}/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Create or change a record */
        put: {
            parameters: {
                query?: never;
                header?: never;
                path: {
                    type: string;
                    id: string;
                };
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": {
                        /** Format: uuid */
                        siteId: string;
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
                    };
                };
            };
            responses: {
                /** @description The stored record */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            record: components["schemas"]["RecordEnvelope"];
                        };
                    };
                };
                /** @description The write lost a value; the winning record */
                409: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            record: components["schemas"]["RecordEnvelope"];
                        };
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
        post?: never;
        /** Move a record to the trash */
        delete: {
            parameters: {
                query?: {
                    siteId?: string;
                };
                header?: never;
                path: {
                    type: string;
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description The stored record */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            record: components["schemas"]["RecordEnvelope"];
                        };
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
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/records/{type}/{id}/history": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** List who changed what in a record, newest first */
        get: {
            parameters: {
                query?: {
                    siteId?: string;
                    cursor?: string;
                    includeDescendants?: "true" | "false";
                };
                header?: never;
                path: {
                    type: string;
                    id: string;
                };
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
                        "application/json": components["schemas"]["HistoryResponse"];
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
    "/media": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Upload the file of an attachment */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "multipart/form-data": {
                        /** Format: uuid */
                        siteId: string;
                        recordType: string;
                        /** Format: uuid */
                        recordId: string;
                        /** Format: uuid */
                        attachmentId: string;
                        /** Format: binary */
                        file: string;
                    };
                };
            };
            responses: {
                /** @description Result */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": {
                            url: string;
                        };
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
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/media/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Download the file of an attachment; HEAD tells whether the server has it */
        get: {
            parameters: {
                query?: {
                    siteId?: string;
                };
                header?: never;
                path: {
                    id: string;
                };
                cookie?: never;
            };
            requestBody?: never;
            responses: {
                /** @description A JPEG, PNG or PDF file */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "*/*": string;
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
    "/assistant": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Analyse one record, or a tool's records in a date range */
        post: {
            parameters: {
                query?: never;
                header?: never;
                path?: never;
                cookie?: never;
            };
            requestBody: {
                content: {
                    "application/json": components["schemas"]["AssistantRequest"];
                };
            };
            responses: {
                /** @description Result */
                200: {
                    headers: {
                        [name: string]: unknown;
                    };
                    content: {
                        "application/json": components["schemas"]["AssistantResponse"];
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
            report_a3: {
                title: string;
                /** @enum {string} */
                status: "draft" | "in_progress" | "closed";
                sections: {
                    background: string;
                    currentState: string;
                    goal: string;
                    rootCause: string;
                    countermeasures: string;
                    plan: string;
                    followUp: string;
                };
                /** Format: uuid */
                ownerId?: string | null;
                /** Format: uuid */
                linkedRcaId?: string | null;
            };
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
            ai_note: {
                reply: string;
                prompt: string;
                findings: {
                    rule: string;
                    /** @enum {string} */
                    severity: "high" | "medium" | "info";
                    text: string;
                    nextStep?: string;
                    record: {
                        /** @enum {string} */
                        type: "report_8d" | "report_a3" | "rca" | "fmea" | "characteristic" | "msa_study" | "machine" | "shift_log" | "loto_procedure" | "loto_run" | "audit_5s" | "vsm" | "kaizen";
                        /** Format: uuid */
                        id: string;
                        title: string;
                    };
                    partId?: string;
                }[];
                /** @enum {string} */
                replySource: "calculated" | "model";
                /** @enum {string} */
                kind: "suggestions" | "trend" | "risk";
                /** @enum {string} */
                recordType: "report_8d" | "report_a3" | "rca" | "fmea" | "characteristic" | "msa_study" | "machine" | "shift_log" | "loto_procedure" | "loto_run" | "audit_5s" | "vsm" | "kaizen";
                range?: {
                    /** Format: date */
                    from: string;
                    /** Format: date */
                    to: string;
                } | null;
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
            five_s_schedule: {
                area: string;
                intervalDays: number | null;
                /** Format: uuid */
                ownerId?: string | null;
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
            report_8d: {
                title: string;
                /** @enum {string} */
                status: "draft" | "in_progress" | "awaiting_signature" | "closed";
                steps: {
                    D0: {
                        text: string;
                        /** Format: uuid */
                        ownerId?: string | null;
                        /** Format: date */
                        due?: string | null;
                        done: boolean;
                    };
                    D1: {
                        text: string;
                        /** Format: uuid */
                        ownerId?: string | null;
                        /** Format: date */
                        due?: string | null;
                        done: boolean;
                    };
                    D2: {
                        text: string;
                        /** Format: uuid */
                        ownerId?: string | null;
                        /** Format: date */
                        due?: string | null;
                        done: boolean;
                    };
                    D3: {
                        text: string;
                        /** Format: uuid */
                        ownerId?: string | null;
                        /** Format: date */
                        due?: string | null;
                        done: boolean;
                    };
                    D4: {
                        text: string;
                        /** Format: uuid */
                        ownerId?: string | null;
                        /** Format: date */
                        due?: string | null;
                        done: boolean;
                    };
                    D5: {
                        text: string;
                        /** Format: uuid */
                        ownerId?: string | null;
                        /** Format: date */
                        due?: string | null;
                        done: boolean;
                    };
                    D6: {
                        text: string;
                        /** Format: uuid */
                        ownerId?: string | null;
                        /** Format: date */
                        due?: string | null;
                        done: boolean;
                    };
                    D7: {
                        text: string;
                        /** Format: uuid */
                        ownerId?: string | null;
                        /** Format: date */
                        due?: string | null;
                        done: boolean;
                    };
                    D8: {
                        text: string;
                        /** Format: uuid */
                        ownerId?: string | null;
                        /** Format: date */
                        due?: string | null;
                        done: boolean;
                    };
                };
                /** Format: uuid */
                ownerId?: string | null;
                /** @enum {string} */
                source?: "customer" | "internal";
                customer?: string;
                complaintReference?: string;
                part?: string;
                lots?: string;
                quantity?: number | null;
                /** Format: date-time */
                receivedAt?: string | null;
                containmentHours?: number;
                team?: {
                    /** Format: uuid */
                    id: string;
                    /** @enum {string} */
                    role: "leader" | "sponsor" | "member";
                }[];
                problem?: {
                    what?: string;
                    where?: string;
                    when?: string;
                    who?: string;
                    how?: string;
                    howMany?: string;
                };
                stock?: {
                    /** Format: uuid */
                    id: string;
                    location: string;
                    checkedCount: number | null;
                    rejectedCount: number | null;
                }[];
                /** Format: uuid */
                linkedRcaId?: string | null;
                /** Format: uuid */
                escapeRcaId?: string | null;
                proof?: {
                    /** Format: uuid */
                    characteristicId: string;
                    /** Format: date-time */
                    fixedAt: string;
                    targetCount: number;
                } | null;
            };
            audit_5s: {
                area: string;
                /** Format: date */
                date: string;
                scores: {
                    id: string;
                    /** @enum {string} */
                    category: "sort" | "set_in_order" | "shine" | "standardise" | "sustain";
                    question: string;
                    hint?: string;
                    score: number | "not_applicable" | null;
                    note?: string;
                }[];
                /** Format: uuid */
                checklistId?: string | null;
                /** Format: uuid */
                ownerId?: string | null;
            };
            five_s_checklist: {
                name: string;
                questions: {
                    id: string;
                    /** @enum {string} */
                    category: "sort" | "set_in_order" | "shine" | "standardise" | "sustain";
                    question: string;
                    hint?: string;
                }[];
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
            import_batch: {
                /** @enum {string} */
                rootType: "fmea" | "characteristic" | "msa_study";
                isRootNew: boolean;
                fileName: string;
                contentHash: string;
                countText: string;
            };
            kaizen: {
                title: string;
                problem: string;
                metricName: string;
                unit?: string;
                /** @enum {string} */
                betterDirection?: "lower" | "higher";
                beforeValue: number | null;
                targetValue?: number | null;
                afterValue?: number | null;
                yearlySaving?: number | null;
                /** @enum {string} */
                status: "idea" | "planned" | "in_progress" | "done";
                /** Format: uuid */
                ownerId?: string | null;
                loss?: {
                    /** Format: uuid */
                    machineId: string | null;
                    /** @enum {string|null} */
                    reason: "breakdown" | "setup" | "material" | "minor_stop" | "other" | null;
                    beforeShiftCount: number;
                    /** Format: date-time */
                    changedAt: string;
                } | null;
            };
            link: {
                /** @enum {string} */
                kind: "origin" | "related";
                source: {
                    /** Format: uuid */
                    id: string;
                    partId?: string | null;
                    partLabel?: string;
                };
                target: {
                    /** Format: uuid */
                    id: string;
                    partId?: string | null;
                    partLabel?: string;
                };
                previousRatings?: (number | null)[] | null;
            };
            loto_procedure: {
                equipment: string;
                /** Format: uuid */
                machineId?: string | null;
                energySources: {
                    id: string;
                    /** @enum {string} */
                    type: "electric" | "hydraulic" | "pneumatic" | "mechanical" | "thermal" | "chemical";
                    isolationPoint: string;
                    magnitude?: string;
                }[];
                steps: {
                    id: string;
                    text: string;
                    requiresPhoto: boolean;
                    energySourceId?: string | null;
                }[];
                /** Format: uuid */
                ownerId?: string | null;
            };
            loto_run: {
                /** Format: uuid */
                procedureId: string;
                /** Format: uuid */
                performerId: string;
                /** Format: date-time */
                startedAt: string;
                procedure: {
                    equipment: string;
                    /** Format: uuid */
                    machineId?: string | null;
                    energySources: {
                        id: string;
                        /** @enum {string} */
                        type: "electric" | "hydraulic" | "pneumatic" | "mechanical" | "thermal" | "chemical";
                        isolationPoint: string;
                        magnitude?: string;
                    }[];
                    steps: {
                        id: string;
                        text: string;
                        requiresPhoto: boolean;
                        energySourceId?: string | null;
                        referencePhotoIds?: string[];
                    }[];
                    revision: number;
                    approvedBy: string | null;
                };
            };
            loto_event: {
                /** @enum {string} */
                kind: "step_done" | "lock_added" | "lock_removed" | "lock_force_removed" | "verified" | "release_started" | "step_reversed" | "release_stopped" | "released" | "cancelled";
                /** Format: uuid */
                memberId: string;
                seenIds: string[];
                stepId?: string;
                /** Format: uuid */
                lockId?: string;
                reason?: string;
                checks?: string[];
            };
            machine: {
                name: string;
                area?: string;
                idealCycleSec: number;
                oeeTarget?: number | null;
            };
            shift_log: {
                /** Format: date-time */
                start: string;
                /** Format: date-time */
                end: string;
                plannedMin: number;
                totalCount: number;
                goodCount: number;
                /** @enum {string} */
                state: "running" | "stopped" | "closed";
                idealCycleSec?: number;
                product?: string;
            };
            downtime: {
                /** Format: date-time */
                start: string;
                /** Format: date-time */
                end?: string | null;
                /** @enum {string|null} */
                reason: "breakdown" | "setup" | "material" | "minor_stop" | "other" | null;
                note: string;
            };
            rca: {
                /** @enum {string} */
                mode: "five_whys" | "fishbone";
                problem: string;
                whys: {
                    /** Format: uuid */
                    id: string;
                    text: string;
                }[];
                causes: {
                    /** Format: uuid */
                    id: string;
                    /** @enum {string} */
                    category: "man" | "machine" | "method" | "material" | "measurement" | "environment";
                    text: string;
                }[];
                /** Format: uuid */
                rootWhyId?: string | null;
                /** Format: uuid */
                rootCauseId?: string | null;
                /** Format: uuid */
                ownerId?: string | null;
            };
            msa_study: {
                gauge: string;
                feature?: string;
                unit?: string;
                tolerance?: number | null;
                parts: number;
                operators: number;
                trials: number;
                operatorNames?: string[];
                readings: (number | null)[][][];
                /** Format: uuid */
                ownerId?: string | null;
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
            characteristic: {
                name: string;
                unit: string;
                /** @enum {string} */
                chartType?: "xbar_r" | "individuals" | "p" | "c" | "u";
                lsl?: number | null;
                usl?: number | null;
                subgroupSize: number;
                frozenLimits?: {
                    /** Format: uuid */
                    id: string;
                    /** Format: date-time */
                    startsAt: string | null;
                    frozen: {
                        /** Format: date-time */
                        frozenAt: string;
                        limits: {
                            xbarLcl: number;
                            xbarCl: number;
                            xbarUcl: number;
                            rLcl: number;
                            rCl: number;
                            rUcl: number;
                        } | {
                            centerLine: number;
                        };
                        baseline: {
                            /** Format: date-time */
                            firstTakenAt: string;
                            /** Format: date-time */
                            lastTakenAt: string;
                            subgroupCount: number;
                        };
                    } | null;
                }[] | null;
                /** Format: uuid */
                machineId?: string | null;
                /** Format: uuid */
                ownerId?: string | null;
            };
            subgroup: {
                /** Format: date-time */
                takenAt: string;
                values: number[];
                defectCount?: number | null;
                sampleSize?: number | null;
                lot?: string;
                /** Format: uuid */
                importId?: string;
                note?: string;
                exclusionReason?: string | null;
                acknowledgement?: {
                    cause: string;
                    /** Format: uuid */
                    memberId: string;
                    /** Format: date-time */
                    acknowledgedAt: string;
                    violationKeys: string[];
                } | null;
            };
            vsm: {
                name: string;
                steps: {
                    id: string;
                    name: string;
                    cycleSec: number;
                    waitSec: number;
                    valueAdding: boolean;
                    operators: number;
                    inventory: number;
                }[];
                dailyDemand?: number | null;
                workingSecPerDay?: number | null;
                /** Format: uuid */
                currentStateId?: string | null;
                /** Format: uuid */
                ownerId?: string | null;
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
                /** @description With `Prefer: return=minimal`, replaces a `record` that equals the write and whose `createdBy` and `updatedBy` are `memberId` */
                version?: number;
                error?: {
                    code: string;
                    message: string;
                };
            }[];
            /** Format: uuid */
            memberId: string;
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
            code: "invalid_request" | "unauthenticated" | "invalid_code" | "invalid_credentials" | "forbidden" | "signer_mismatch" | "not_approver" | "signed_record" | "wrong_password" | "invite_email_mismatch" | "not_found" | "site_removed" | "invalid_invite" | "already_member" | "id_in_use" | "last_owner" | "cursor_reset" | "record_erased" | "payload_too_large" | "unsupported_media_type" | "invalid_record" | "limit_exceeded" | "immutable_field" | "hash_mismatch" | "record_immutable" | "account_required" | "rate_limited" | "internal_error" | "mail_unavailable" | "assistant_unavailable" | "database_unavailable";
            message: string;
        };
        RequestCodeRequest: {
            email: string;
        };
        SignInResponse: {
            token: string;
            user: components["schemas"]["User"];
        };
        User: {
            /** Format: uuid */
            id: string;
            email: string;
            name: string;
            hasPassword: boolean;
        };
        VerifyCodeRequest: {
            email: string;
            code: string;
        };
        LoginRequest: {
            email: string;
            password: string;
        };
        UserResponse: {
            user: components["schemas"]["User"];
        };
        UpdateUserRequest: {
            name: string;
        };
        SetPasswordRequest: {
            password: string;
            /** @description Required to replace a password, except just after a sign-in by code. */
            currentPassword?: string;
        };
        SiteListResponse: {
            sites: components["schemas"]["Site"][];
        };
        SiteResponse: {
            site: components["schemas"]["Site"];
        };
        CreateSiteRequest: {
            /** Format: uuid */
            id: string;
            name: string;
            timezone: string;
            /** Format: uuid */
            memberId?: string;
            /** Format: date-time */
            createdAt?: string;
            namedMembers?: {
                /** Format: uuid */
                id: string;
                name: string;
                /** Format: date-time */
                removedAt: string | null;
            }[];
            rpnThreshold?: number;
            /** @enum {string} */
            units?: "metric" | "imperial";
            /** @enum {string} */
            paperSize?: "a4" | "letter";
        };
        UpdateSiteRequest: {
            name?: string;
            timezone?: string;
            rpnThreshold?: number;
            /** @enum {string} */
            units?: "metric" | "imperial";
            /** @enum {string} */
            paperSize?: "a4" | "letter";
        };
        MemberListResponse: {
            members: components["schemas"]["Member"][];
        };
        MemberResponse: {
            member: components["schemas"]["Member"];
        };
        AddMemberRequest: {
            /** Format: uuid */
            id?: string;
            name: string;
        };
        UpdateMemberRequest: {
            /** @enum {string} */
            role?: "owner" | "editor" | "viewer";
            name?: string;
        };
        InviteListResponse: {
            invites: components["schemas"]["Invite"][];
        };
        Invite: {
            /** Format: uuid */
            id: string;
            email: string;
            /** @enum {string} */
            role: "owner" | "editor" | "viewer";
            code: string;
            link: string;
            /** Format: date-time */
            createdAt: string;
            /** Format: date-time */
            expiresAt: string;
        };
        InviteResponse: {
            invite: components["schemas"]["Invite"];
        };
        CreateInviteRequest: {
            email: string;
            /** @enum {string} */
            role: "owner" | "editor" | "viewer";
        };
        AcceptInviteRequest: {
            code: string;
        };
        RestorePointResponse: {
            restoredVersion: number;
        };
        HistoryResponse: {
            entries: components["schemas"]["HistoryEntry"][];
            nextCursor: string | null;
        };
        HistoryEntry: {
            recordType: string;
            /** Format: uuid */
            recordId: string;
            version: number;
            /** Format: uuid */
            memberId: string;
            /** Format: date-time */
            updatedAt: string;
            /** @enum {string} */
            kind: "created" | "edited" | "deleted" | "restored";
            changes: {
                path: string[];
                oldValue?: unknown;
                newValue?: unknown;
            }[];
        };
        AssistantResponse: {
            reply: string;
            prompt: string;
            findings: {
                rule: string;
                /** @enum {string} */
                severity: "high" | "medium" | "info";
                text: string;
                nextStep?: string;
                record: {
                    /** @enum {string} */
                    type: "report_8d" | "report_a3" | "rca" | "fmea" | "characteristic" | "msa_study" | "machine" | "shift_log" | "loto_procedure" | "loto_run" | "audit_5s" | "vsm" | "kaizen";
                    /** Format: uuid */
                    id: string;
                    title: string;
                };
                partId?: string;
            }[];
            /** @enum {string} */
            replySource: "calculated" | "model";
        };
        AssistantRequest: {
            /** Format: uuid */
            siteId: string;
            /** @enum {string} */
            kind: "suggestions" | "trend" | "risk";
            /** @enum {string} */
            recordType: "report_8d" | "report_a3" | "rca" | "fmea" | "characteristic" | "msa_study" | "machine" | "shift_log" | "loto_procedure" | "loto_run" | "audit_5s" | "vsm" | "kaizen";
            /** Format: uuid */
            recordId?: string;
            range?: {
                /** Format: date */
                from: string;
                /** Format: date */
                to: string;
            };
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

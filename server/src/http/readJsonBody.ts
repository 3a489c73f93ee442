import { promisify } from "node:util";

import { MAX_JSON_DEPTH } from "@taktwell/domain";
import express, { type Request, type Response } from "express";

import { ApiError } from "./ApiError";

function exceedsDepth(value: unknown, maxDepth: number): boolean {
  if (typeof value !== "object" || value === null) return false;
  return (
    maxDepth === 0 ||
    Object.values(value).some((member) => exceedsDepth(member, maxDepth - 1))
  );
}

function isTooLargeError(error: unknown): boolean {
  return (
    error instanceof Error &&
    "type" in error &&
    error.type === "entity.too.large"
  );
}

export async function readJsonBody(
  request: Request,
  response: Response,
  maxBodyBytes: number,
): Promise<unknown> {
  if (request.is("application/json") === false) {
    throw new ApiError(
      "unsupported_media_type",
      "Content-Type must be application/json",
    );
  }
  try {
    await promisify(express.json({ limit: maxBodyBytes }))(request, response);
  } catch (error) {
    if (!isTooLargeError(error)) throw error;
    throw new ApiError(
      "payload_too_large",
      `the body must be at most ${maxBodyBytes} bytes`,
    );
  }
  if (exceedsDepth(request.body, MAX_JSON_DEPTH)) {
    throw new ApiError(
      "invalid_request",
      `JSON nesting must be at most ${MAX_JSON_DEPTH} levels`,
    );
  }
  return request.body;
}

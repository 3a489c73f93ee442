import type { Response } from "supertest";
import { expect } from "vitest";

export function expectError(response: Response, status: number, code: string) {
  expect({ status: response.status, body: response.body }).toEqual({
    status,
    body: { code, message: expect.any(String) },
  });
}

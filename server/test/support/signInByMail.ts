import { z } from "zod";

import type { TestServer } from "./startTestServer";
import { signInResponseSchema } from "../../src/accounts/accountSchemas";

export function readSignInCode(mailText: string | undefined): string {
  return z.string().parse(mailText?.match(/code is (\d{6})/)?.[1]);
}

export async function requestCode(server: TestServer, email: string) {
  await server.anonymous.post("/auth/code/request").send({ email }).expect(204);
  return readSignInCode(server.mailer.listMailsTo(email).at(-1)?.text);
}

export function verifyCode(server: TestServer, email: string, code: string) {
  return server.anonymous.post("/auth/code/verify").send({ email, code });
}

export async function signInByMail(server: TestServer, email: string) {
  const code = await requestCode(server, email);
  const response = await verifyCode(server, email, code).expect(200);
  const { token, user } = signInResponseSchema.parse(response.body);
  return { token, user, client: server.createClient(token) };
}

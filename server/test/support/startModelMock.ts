import { once } from "node:events";
import { createServer, type ServerResponse } from "node:http";
import type { AddressInfo } from "node:net";
import { json } from "node:stream/consumers";

export type Responder = (response: ServerResponse) => void;

export function createJsonResponder(status: number, body: unknown): Responder {
  return (response) =>
    response
      .writeHead(status, { "Content-Type": "application/json" })
      .end(JSON.stringify(body));
}

export function createCompletionResponder(
  content: string | null,
  finishReason = "stop",
): Responder {
  return createJsonResponder(200, {
    object: "chat.completion",
    choices: [
      {
        index: 0,
        finish_reason: finishReason,
        message: { role: "assistant", content },
      },
    ],
  });
}

/** A chat-completions server on a free loopback port. It records each request. */
export async function startModelMock() {
  const requests: { path?: string; authorization?: string; body: unknown }[] =
    [];
  let respond = createCompletionResponder("");
  const server = createServer(async (request, response) => {
    const { url: path, headers } = request;
    requests.push({
      path,
      authorization: headers.authorization,
      body: await json(request),
    });
    respond(response);
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  const { port } = server.address() as AddressInfo;
  return {
    url: `http://127.0.0.1:${port}/v1/chat/completions`,
    requests,
    /** Also clears `requests`. */
    setResponder(responder: Responder) {
      requests.length = 0;
      respond = responder;
    },
    stop() {
      server.close();
      server.closeAllConnections();
    },
  };
}

import axios, {
  AxiosError,
  CanceledError,
  type AxiosAdapter,
  type InternalAxiosRequestConfig,
} from "axios";

import { HttpError, type Route, type RouteResponse } from "./routing";
import type { ServerState } from "./state";

function matchPattern(pattern: string, target: string): string[] | undefined {
  const expression = new RegExp(`^${pattern.replace(/:\w+/g, "([^/]+)")}$`);
  return expression.exec(target)?.slice(1);
}

async function dispatchRequest(
  routes: Route[],
  state: ServerState,
  config: InternalAxiosRequestConfig,
): Promise<RouteResponse> {
  const url = new URL(axios.getUri(config), "http://localhost");
  const method = (config.method ?? "get").toUpperCase();
  const target = `${method === "HEAD" ? "GET" : method} ${url.pathname}`;
  const authorization = config.headers.get("Authorization");
  const request = {
    query: url.searchParams,
    body:
      typeof config.data === "string" ? JSON.parse(config.data) : config.data,
    token: authorization?.toString().replace("Bearer ", ""),
    signal: config.signal,
  };
  try {
    for (const route of routes) {
      const pathValues = matchPattern(route.pattern, target);
      if (pathValues)
        return await route.handle({ ...request, pathValues }, state);
    }
    throw new HttpError(404, "not_found", `no route matches ${target}`);
  } catch (error) {
    if (!(error instanceof HttpError)) throw error;
    const { status, code, message } = error;
    return { status, body: { code, message } };
  }
}

/** Bodies are serialized as on the wire, so the caller never shares an object with the server. */
function encodeBody(
  body: unknown,
  config: InternalAxiosRequestConfig,
): unknown {
  if (body === undefined || config.method === "head") return "";
  const content = body instanceof Uint8Array ? body : JSON.stringify(body);
  return config.responseType === "arraybuffer"
    ? Uint8Array.from(Buffer.from(content)).buffer
    : content;
}

export function createHttpAdapter(
  routes: Route[],
  state: ServerState,
): AxiosAdapter {
  return async (config) => {
    const { status, body, contentType } = await dispatchRequest(
      routes,
      state,
      config,
    );
    if (config.signal?.aborted) throw new CanceledError();
    const response = {
      status,
      statusText: "",
      headers: { "content-type": contentType ?? "application/json" },
      data: encodeBody(body, config),
      config,
    };
    if (config.validateStatus?.(status) ?? true) return response;
    throw new AxiosError(
      `Request failed with status code ${status}`,
      status < 500 ? AxiosError.ERR_BAD_REQUEST : AxiosError.ERR_BAD_RESPONSE,
      config,
      undefined,
      response,
    );
  };
}

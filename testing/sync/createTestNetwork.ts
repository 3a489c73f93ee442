import {
  type AxiosAdapter,
  AxiosError,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from "axios";

type RequestConfig = InternalAxiosRequestConfig;

/** Returns a response in place of the server's, or undefined to let the request through. */
type Interceptor = (
  config: RequestConfig,
) => { status: number; body: unknown } | undefined;

function createNetworkError(config: RequestConfig): AxiosError {
  return new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);
}

function createResponse(
  config: RequestConfig,
  status: number,
  data: unknown,
): AxiosResponse {
  const response = { status, statusText: "", headers: {}, data, config };
  if (status < 400) return response;
  throw new AxiosError(
    `status ${status}`,
    undefined,
    config,
    undefined,
    response,
  );
}

/** Returns the writes of a push request, and none for any other request. */
export function getPushedWrites({
  data,
  url,
}: RequestConfig): { id: string }[] {
  return url?.endsWith("/changes") && data ? JSON.parse(data).writes : [];
}

interface NetworkFaults {
  isOffline: boolean;
  /** The next POST requests that reach the server but get no reply. */
  lostReplyCount: number;
  intercept?: Interceptor;
}

/** The network between one phone and the server, with its faults. */
export function createTestNetwork(serverAdapter: AxiosAdapter) {
  const faults: NetworkFaults = { isOffline: false, lostReplyCount: 0 };

  const httpAdapter: AxiosAdapter = async (config) => {
    const interception = faults.intercept?.(config);
    if (faults.isOffline) throw createNetworkError(config);
    if (interception)
      return createResponse(config, interception.status, interception.body);

    const response = await serverAdapter(config);
    const isReplyLost = config.method === "post" && faults.lostReplyCount > 0;
    if (isReplyLost) faults.lostReplyCount--;
    if (isReplyLost || faults.isOffline) throw createNetworkError(config);
    return response;
  };

  return Object.assign(faults, { httpAdapter });
}

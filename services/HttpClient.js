import { createEmitter } from '@/utils/createEmitter';
import { CancelledError, NetworkError, ResponseError } from '@/utils/errors';

const RESPONSE_TIMEOUT_MS = 10_000;
const TRANSFER_TIMEOUT_MS = 60_000;

function buildQueryString(query = {}) {
  const pairs = Object.entries(query).filter(([, value]) => value);
  return pairs.length > 0 ? `?${new URLSearchParams(pairs)}` : '';
}

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

// A proxy that compresses a response makes its ETag weak: W/"…".
const parseEtag = (headers) => headers.get('ETag')?.match(/"(.*)"/)?.[1];

function interpretResponse({ status, headers, text }, { includesEtag }) {
  if (status === 204) return null;
  const payload = parseJson(text);
  if (status < 300 && payload !== undefined) {
    return includesEtag ? { ...payload, etag: parseEtag(headers) } : payload;
  }
  if (payload?.code || status >= 500) throw new ResponseError(status, payload?.code);
  throw new NetworkError({ isIntercepted: true });
}

export function createHttpClient({ apiUrl, network }) {
  const reachabilityEmitter = createEmitter();
  let requestCount = 0;
  let latestReportedRequest = 0;

  async function fetchText(path, { method = 'GET', query, body, formData, accessToken, signal }) {
    const controller = new AbortController();
    const startTimeout = (timeoutMs) => setTimeout(() => controller.abort(), timeoutMs);
    let timeoutId = startTimeout(formData ? TRANSFER_TIMEOUT_MS : RESPONSE_TIMEOUT_MS);
    try {
      const response = await network.fetch(`${apiUrl}${path}${buildQueryString(query)}`, {
        method,
        headers: {
          Accept: 'application/json',
          ...(body && { 'Content-Type': 'application/json' }),
          ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
        },
        body: formData ?? (body && JSON.stringify(body)),
        signal: AbortSignal.any([signal, controller.signal]),
      });
      clearTimeout(timeoutId);
      timeoutId = startTimeout(TRANSFER_TIMEOUT_MS);
      return { status: response.status, headers: response.headers, text: await response.text() };
    } finally {
      clearTimeout(timeoutId);
      // Expo's AbortSignal.any keeps its listener on `signal` until one of the signals aborts.
      controller.abort();
    }
  }

  /**
   * Resolves with the JSON body, to which `options.includesEtag` adds `etag`. Rejects with a ResponseError,
   * NetworkError or CancelledError.
   */
  async function sendRequest(path, options = {}) {
    const requestNumber = ++requestCount;
    const response = await fetchText(path, options).catch(() => null);
    if (options.signal?.aborted) throw new CancelledError();

    let isReachable = true;
    try {
      if (!response) throw new NetworkError({ isIntercepted: false });
      return interpretResponse(response, options);
    } catch (error) {
      isReachable = !(error instanceof NetworkError);
      throw error;
    } finally {
      // The timeout of an old request says nothing once a newer request has had its outcome.
      if (requestNumber > latestReportedRequest) {
        latestReportedRequest = requestNumber;
        reachabilityEmitter.emit(isReachable);
      }
    }
  }

  return { sendRequest, subscribeToReachability: reachabilityEmitter.subscribe };
}

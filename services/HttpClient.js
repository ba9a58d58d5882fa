import { createLinkedController } from '@/utils/concurrency';
import { createEmitter } from '@/utils/createEmitter';
import { CancelledError, NetworkError, ResponseError } from '@/utils/errors';

const RESPONSE_TIMEOUT_MS = 10_000;
const TRANSFER_TIMEOUT_MS = 60_000;

function buildQueryString(query = {}) {
  const pairs = Object.entries(query)
    .filter(([, value]) => value)
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`);
  return pairs.length > 0 ? `?${pairs.join('&')}` : '';
}

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function interpretResponse({ status, text }) {
  if (status === 204) return null;
  const payload = parseJson(text);
  if (status < 300 && payload !== undefined) return payload;
  if (payload?.code || status >= 500) throw new ResponseError(status, payload?.code);
  throw new NetworkError({ isIntercepted: true });
}

export function createHttpClient({ apiUrl, network }) {
  const reachabilityEmitter = createEmitter();
  let requestCount = 0;
  let latestReportedRequest = 0;

  async function fetchText(path, { method = 'GET', query, body, formData, accessToken, signal }) {
    const { controller, unlinkController } = createLinkedController(signal);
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
        signal: controller.signal,
      });
      clearTimeout(timeoutId);
      timeoutId = startTimeout(TRANSFER_TIMEOUT_MS);
      return { status: response.status, text: await response.text() };
    } finally {
      clearTimeout(timeoutId);
      unlinkController();
    }
  }

  /** Resolves with the JSON body, or rejects with a ResponseError, NetworkError or CancelledError. */
  async function sendRequest(path, options = {}) {
    const requestNumber = ++requestCount;
    const response = await fetchText(path, options).catch(() => null);
    if (options.signal?.aborted) throw new CancelledError();

    let isReachable = true;
    try {
      if (!response) throw new NetworkError({ isIntercepted: false });
      return interpretResponse(response);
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

import { createInertModule, SharedObject } from '../nativeObjects.js';

/** Expo's fetch and NetInfo, connected to the fake `server`. A WebSocket is recorded and never opens. */
export function createNetworkStub({ server }) {
  const stub = { isOnline: true, requests: [], socketUrls: [], sendRequest, createModules };
  const getConnection = () => ({ type: stub.isOnline ? 'wifi' : 'none', isConnected: stub.isOnline });

  async function sendRequest(url, { method = 'GET', headers, body }) {
    stub.requests.push(new Request(url, { method, headers, body }));
    if (!stub.isOnline) throw new Error('the phone is offline');
    const isJson = headers['Content-Type'] === 'application/json';
    return server.fetch(url, { method, headers, body: isJson ? body.toString() : body });
  }

  const responsesByHandle = new WeakMap();

  class NativeResponse extends SharedObject {
    get status() {
      return responsesByHandle.get(this).status;
    }

    get _rawHeaders() {
      return [...responsesByHandle.get(this).headers];
    }

    text() {
      return responsesByHandle.get(this).text();
    }
  }

  class NativeRequest extends SharedObject {
    #responseHandle;

    constructor(responseHandle) {
      super();
      this.#responseHandle = responseHandle;
    }

    async start(url, { method, headers }, bytes) {
      const request = { method, headers: Object.fromEntries(headers), body: bytes && Buffer.from(bytes) };
      responsesByHandle.set(this.#responseHandle, await sendRequest(url, request));
    }

    cancel() {}
  }

  function createModules({ emitDeviceEvent }) {
    stub.changeConnection = (isOnline) => {
      stub.isOnline = isOnline;
      emitDeviceEvent('netInfo.networkStatusDidChange', getConnection());
    };
    return {
      expoModules: { ExpoFetchModule: { NativeRequest, NativeResponse } },
      turboModules: {
        RNCNetInfo: createInertModule({ getCurrentState: async () => getConnection() }),
        WebSocketModule: createInertModule({ connect: (url) => stub.socketUrls.push(url) }),
      },
    };
  }

  return stub;
}

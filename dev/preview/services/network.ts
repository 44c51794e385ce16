import type { FakeDevice } from '../../fakes/FakeDevice';

/** Requesting a blob URL that names no blob is a network error. */
const MISSING_BLOB_URL = `blob:${location.origin}/offline`;

/**
 * Fails API requests and sockets, including those in flight, while the device is offline.
 * The browser's own offline mode would also stop the page from reloading.
 */
export function interceptNetwork(device: FakeDevice, apiUrl: string): void {
  const apiHost = new URL(apiUrl).host;
  const isApiUrl = (url: string | URL) => new URL(url, location.href).host === apiHost;
  const isOffline = () => device.settings.getState().connectivity === 'offline';
  const subscribeToOffline = (listener: () => void) =>
    device.settings.subscribe(() => isOffline() && listener());

  const browserFetch = window.fetch;
  window.fetch = (input: RequestInfo | URL, init?: RequestInit) => {
    const url = input instanceof Request ? input.url : input;
    return browserFetch(isApiUrl(url) && isOffline() ? MISSING_BLOB_URL : input, init);
  };

  window.XMLHttpRequest = class extends XMLHttpRequest {
    override open(method: string, url: string | URL): void {
      if (!isApiUrl(url)) {
        super.open(method, url);
        return;
      }
      super.open(method, isOffline() ? MISSING_BLOB_URL : url);
      const unsubscribe = subscribeToOffline(() => {
        this.dispatchEvent(new ProgressEvent('error'));
        this.abort();
      });
      this.addEventListener('loadend', unsubscribe);
    }
  };

  window.WebSocket = class extends WebSocket {
    constructor(url: string | URL, protocols?: string | string[]) {
      super(url, protocols);
      if (!isApiUrl(url)) {
        return;
      }
      if (isOffline()) {
        this.close();
      }
      const unsubscribe = subscribeToOffline(() => this.close());
      this.addEventListener('close', unsubscribe);
    }
  };
}

import type { LiveMessage } from '../api/generated';
import { zLiveMessage } from '../api/generated/zod.gen';
import type { Services } from '../services';
import type { Socket } from '../services/sockets';
import type { Unsubscribe } from '../services/subscription';

const UNAUTHENTICATED_CLOSE_CODE = 4401;
const FIRST_RECONNECT_DELAY_MS = 2000;
const MAX_RECONNECT_DELAY_MS = 120_000;

export type LiveEventKind = Exclude<LiveMessage['kind'], 'subscribed'>;

export interface LiveListener {
  onEvent(kind: LiveEventKind): void;
  /** Data that was loaded before `gapEndMs` may have missed an event. */
  onSubscribed(gapEndMs: number): void;
  onSessionEnded(): void;
}

/** The jitter keeps all devices from returning at once after a server restart. */
function computeReconnectDelayMs(failureCount: number): number {
  const delayMs = Math.min(FIRST_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}

/** Keeps a socket to `/live` open until the session ends or the returned function is called. */
export function connectLiveSocket(
  { apiUrl, openSocket }: Services,
  token: string,
  listener: LiveListener,
): Unsubscribe {
  let socket: Socket;
  let reconnectTimeoutId: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let handshakeStartMs: number | null = null;

  function handleMessage(text: string) {
    // A newer server can send a kind that this release does not know.
    const kind = zLiveMessage.safeParse(JSON.parse(text)).data?.kind;
    if (kind === 'subscribed') {
      // Data that loaded during the handshake counts as current, or each launch would load twice.
      listener.onSubscribed(handshakeStartMs ?? Date.now());
      handshakeStartMs = null;
      failureCount = 0;
    } else if (kind) {
      listener.onEvent(kind);
    }
  }

  function handleClose(code: number) {
    if (code === UNAUTHENTICATED_CLOSE_CODE) {
      listener.onSessionEnded();
    } else {
      reconnectTimeoutId = setTimeout(connectSocket, computeReconnectDelayMs(failureCount++));
    }
  }

  function connectSocket() {
    handshakeStartMs = Date.now();
    socket = openSocket(`${apiUrl.replace(/^http/, 'ws')}/live`, {
      onOpen: () => socket.sendText(token),
      onMessage: handleMessage,
      onClose: handleClose,
    });
  }

  connectSocket();
  return () => {
    clearTimeout(reconnectTimeoutId);
    socket.close();
  };
}

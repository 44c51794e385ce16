export interface SocketListener {
  onOpen(): void;
  onMessage(text: string): void;
  /** Also follows a failure to connect. */
  onClose(code: number): void;
}

export interface Socket {
  sendText(text: string): void;
  /** The listener receives nothing after this call. */
  close(): void;
}

export type OpenSocket = (url: string, listener: SocketListener) => Socket;

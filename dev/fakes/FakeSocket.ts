import type { Socket, SocketListener } from '../../src/services/sockets';

/** Never connects. A test plays the server through `listener`. */
export class FakeSocket implements Socket {
  readonly sentTexts: string[] = [];
  isClosed = false;

  constructor(
    readonly url: string,
    readonly listener: SocketListener,
  ) {}

  sendText(text: string): void {
    this.sentTexts.push(text);
  }

  receiveKind(kind: string): void {
    this.listener.onMessage(JSON.stringify({ kind }));
  }

  close(): void {
    this.isClosed = true;
  }
}

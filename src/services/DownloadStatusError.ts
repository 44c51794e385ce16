/** A download that the server answered with a status outside 2xx. */
export class DownloadStatusError extends Error {
  constructor(readonly status: number) {
    super(`The download was answered with status=${status}`);
    this.name = 'DownloadStatusError';
  }
}

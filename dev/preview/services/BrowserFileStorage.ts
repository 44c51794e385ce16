import { DownloadStatusError } from '../../../src/services/DownloadStatusError';
import { FakeFileStorage } from '../../fakes/FakeFileStorage';

const CACHE_NAME = 'documents';

function getCacheKey(fileName: string): string {
  return `/${encodeURIComponent(fileName)}`;
}

/** Reads real content, and mirrors every file to Cache Storage so that it survives a reload. */
export class BrowserFileStorage extends FakeFileStorage {
  private constructor(private readonly cache: Cache) {
    super();
  }

  static async open(): Promise<BrowserFileStorage> {
    const cache = await caches.open(CACHE_NAME);
    const files = new BrowserFileStorage(cache);
    for (const request of await cache.keys()) {
      const response = await cache.match(request);
      const fileName = decodeURIComponent(new URL(request.url).pathname.slice(1));
      files.blobsByFileName.set(fileName, await response!.blob());
    }
    return files;
  }

  override async deleteFile(fileName: string): Promise<void> {
    await this.cache.delete(getCacheKey(fileName));
    await super.deleteFile(fileName);
  }

  protected override async readExternalUri(uri: string, headers: Record<string, string>) {
    const response = await fetch(uri, { headers });
    if (!response.ok) {
      throw new DownloadStatusError(response.status);
    }
    return response.blob();
  }

  protected override async writeBlob(fileName: string, blob: Blob): Promise<void> {
    await this.cache.put(getCacheKey(fileName), new Response(blob));
    await super.writeBlob(fileName, blob);
  }
}

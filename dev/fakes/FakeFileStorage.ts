import type { FileStorage, UploadPart } from '../../src/services/storage';

/** Holds each file as a Blob. A copied or downloaded file contains its source URI as text. */
export class FakeFileStorage implements FileStorage {
  /** Change it to simulate an iOS app update, which moves the documents directory. */
  documentsUri = 'file:///documents/';
  readonly blobsByFileName = new Map<string, Blob>();

  async copyFile(sourceUri: string, fileName: string): Promise<void> {
    await this.writeBlob(fileName, await this.readUri(sourceUri));
  }

  async downloadFile(url: string, fileName: string, headers: Record<string, string>) {
    await this.writeBlob(fileName, await this.readUri(url, headers));
  }

  async writeTextFile(fileName: string, text: string): Promise<void> {
    await this.writeBlob(fileName, new Blob([text]));
  }

  async deleteFile(fileName: string): Promise<void> {
    this.blobsByFileName.delete(fileName);
  }

  hasFile(fileName: string): boolean {
    return this.blobsByFileName.has(fileName);
  }

  hasFileAtUri(uri: string): boolean {
    return !uri.startsWith(this.documentsUri) || this.hasFile(uri.slice(this.documentsUri.length));
  }

  getFileUri(fileName: string): string {
    return this.documentsUri + fileName;
  }

  createJpegUploadPart(fileName: string): UploadPart {
    return this.getBlob(fileName).slice(0, undefined, 'image/jpeg');
  }

  async readUri(uri: string, headers: Record<string, string> = {}): Promise<Blob> {
    if (uri.startsWith(this.documentsUri)) {
      return this.getBlob(uri.slice(this.documentsUri.length));
    }
    return this.readExternalUri(uri, headers);
  }

  protected async readExternalUri(uri: string, _headers: Record<string, string>): Promise<Blob> {
    return new Blob([uri]);
  }

  protected async writeBlob(fileName: string, blob: Blob): Promise<void> {
    this.blobsByFileName.set(fileName, blob);
  }

  private getBlob(fileName: string): Blob {
    const blob = this.blobsByFileName.get(fileName);
    if (!blob) {
      throw new Error(`No stored file has fileName=${fileName}`);
    }
    return blob;
  }
}

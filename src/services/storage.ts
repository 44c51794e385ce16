export type SqlValue = string | number | null;

export interface SqlExecutor {
  /** Runs one or more statements that take no parameters. */
  executeScript(sql: string): void;
  execute(sql: string, parameters?: SqlValue[]): void;
  selectRows<Row>(sql: string, parameters?: SqlValue[]): Row[];
}

/** The device's SQLite database. Calls are synchronous, so a write is committed when it returns. */
export interface Database extends SqlExecutor {
  /** Commits when `task` returns and rolls back when it throws. */
  runTransaction(task: () => void): void;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

/** What `FormData.append` accepts as a file: React Native reads `uri` itself. */
export type UploadPart = Blob | { uri: string; name: string; type: string };

/**
 * Durable files in the documents directory. A `fileName` is relative to that directory, whose
 * absolute path changes between iOS app updates.
 */
export interface FileStorage {
  copyFile(sourceUri: string, fileName: string): Promise<void>;
  /** Replaces an existing file, and leaves no partial one. Can reject with `DownloadStatusError`. */
  downloadFile(url: string, fileName: string, headers: Record<string, string>): Promise<void>;
  writeTextFile(fileName: string, text: string): Promise<void>;
  /** Does nothing when the file is missing. */
  deleteFile(fileName: string): Promise<void>;
  hasFile(fileName: string): boolean;
  /** For a `file:` URI in any directory. */
  hasFileAtUri(uri: string): boolean;
  getFileUri(fileName: string): string;
  createJpegUploadPart(fileName: string): UploadPart;
}

export interface FileTransfer {
  url: string;
  headers: Record<string, string>;
  path: string;
  /** Called with a fraction from 0 to 1. */
  onProgress?: (fraction: number) => void;
}

export interface FileUpload extends FileTransfer {
  fileName: string;
  mimeType: string;
  /** Form fields sent beside the part named "file". */
  fields: Record<string, string>;
}

/**
 * Durable app storage. Paths are relative, because iOS moves the app's directory on each update.
 * Writes create missing directories. Transfers reject on a network failure, and resolve on any HTTP status.
 */
export interface FileStore {
  /** Returns a URI that images, viewers and the share sheet can open. */
  getUri(path: string): Promise<string>;
  exists(path: string): Promise<boolean>;
  /** Copies a picked or captured file into the store. */
  copyFromUri(sourceUri: string, path: string): Promise<void>;
  readBytes(path: string): Promise<Uint8Array>;
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Removes a file or directory, if it exists. */
  remove(path: string): Promise<void>;
  /** Returns the size of a file or directory ('' is the whole store), or 0 if it does not exist. */
  getByteCount(path: string): Promise<number>;
  /** The file exists afterwards only if the status is 200 and the body was complete. */
  download(transfer: FileTransfer): Promise<{ status: number }>;
  upload(upload: FileUpload): Promise<{ status: number; body: string }>;
}

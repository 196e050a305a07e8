export interface PickedFile {
  /** Readable for a short time only. Keep the file with FileStore.copyFromUri. */
  uri: string;
  name: string;
  /** Null if the file's provider does not report a size. */
  byteCount: number | null;
}

export interface FilePicker {
  /** Resolves with no files if the user cancels. */
  pickFiles(options: { kind: 'pdf' | 'any'; allowsMultiple?: boolean }): Promise<PickedFile[]>;
}

export interface SharedFile {
  /** From FileStore.getUri. */
  uri: string;
  /** The name that the recipient sees, with its extension. */
  fileName: string;
  mimeType: string;
}

export interface Share {
  /** Opens the system share sheet. Also resolves if the user cancels. */
  shareFile(file: SharedFile): Promise<void>;
}

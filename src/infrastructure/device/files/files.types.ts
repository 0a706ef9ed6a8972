export interface LocalFile {
  uri: string;
  name: string;
  sizeBytes: number;
  /** The file name of a copy that `retain` made. It outlasts `uri`, because iOS moves the app's directories on update. */
  retainedName?: string;
}

export interface UploadRequest {
  file: LocalFile;
  url: string;
  headers: Record<string, string>;
  signal?: AbortSignal;
  /** Receives a fraction from 0 to 1. */
  onProgress?: (progress: number) => void;
}

export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  fileName: string;
  mimeType: string;
}

export interface FileAdapter {
  /** Copies a picked file to where it survives a restart of the app. */
  retain(file: LocalFile): Promise<LocalFile>;
  /** Deletes a copy that `retain` made. */
  release(file: LocalFile): Promise<void>;
  readBytes(file: LocalFile): Promise<Uint8Array<ArrayBuffer>>;
  /** Sends the file as the body of a PUT. Rejects when no response arrives. */
  upload(request: UploadRequest): Promise<{ status: number; body: string }>;
  /** Downloads a file and opens the system's share sheet with it. */
  downloadAndShare(request: DownloadRequest): Promise<void>;
  shareText(text: string): Promise<void>;
  /** Deletes every downloaded file, copy of a picked file, and cached image. */
  clear(): Promise<void>;
}

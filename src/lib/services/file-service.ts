export interface PickedFile {
  name: string;
  /** Valid as a `FormData` part. */
  content: Blob;
}

export interface OutputFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array<ArrayBuffer>;
}

/** Moves files between the app and the rest of the device. */
export interface FileService {
  /** Resolves with undefined when the user cancels. */
  pickFile: () => Promise<PickedFile | undefined>;
  /** Lets the user save or send `file`. */
  shareFile: (file: OutputFile) => Promise<void>;
}

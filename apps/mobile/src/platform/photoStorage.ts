/** Photo files in a directory that the system never purges. */
export interface PhotoStorage {
  /** Stores a shrunk JPEG copy of the image at `sourceUri`. */
  savePhoto(key: string, sourceUri: string): Promise<void>;
  /** Null if the photo is not stored. Do not persist it: an iOS update moves the directory. */
  getUri(key: string): string | null;
  /** Returns a value that `FormData` can upload, or null if the photo is not stored. */
  getFile(key: string): Blob | null;
  listKeys(): string[];
  deletePhoto(key: string): void;
}

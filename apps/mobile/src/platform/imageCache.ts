/** The cache of downloaded images, such as event thumbnails. */
export interface ImageCache {
  clearImages(): Promise<void>;
}

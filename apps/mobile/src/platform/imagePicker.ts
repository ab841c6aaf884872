/** The photos are URIs of temporary files. A canceled picker returns none. */
export interface ImagePicker {
  /** Prompts if the system still allows it. Resolves to whether access is granted. */
  requestCameraAccess(): Promise<boolean>;
  takePhoto(): Promise<string[]>;
  choosePhotos(maxCount: number): Promise<string[]>;
  /** Returns, once, the photos of a picker during which Android ended the app. */
  getPendingPhotos(): Promise<string[]>;
}

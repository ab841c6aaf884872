/** A transparent drawing surface that fills its parent. Remount it to clear it. */
export type SignaturePadProps = Readonly<{
  /** A PNG data URL from an earlier `onSign`, shown when the pad mounts. */
  signature: string | null;
  inkColor: string;
  /** Receives the whole drawing as a PNG data URL after each stroke. */
  onSign: (signature: string) => void;
  onDrawingChange: (isDrawing: boolean) => void;
}>;

export interface CsvFile {
  /** With the extension. */
  name: string;
  content: string;
}

export interface FileSharing {
  /** Opens the share sheet, and resolves when it closes. The system does not report the outcome. */
  shareCsvFile(file: CsvFile): Promise<void>;
}

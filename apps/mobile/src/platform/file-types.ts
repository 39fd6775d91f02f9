/** The part of the DOM's `File` that every platform can give. */
export interface PickedFile {
  readonly name: string;
  /** In bytes. */
  readonly size: number;
  text(): Promise<string>;
  slice(start: number, end: number): { arrayBuffer(): Promise<ArrayBuffer> };
}

export interface TextFile {
  readonly name: string;
  readonly mimeType: string;
  /** A function writes a text that is too long for memory, part by part. */
  readonly text: string | ((appendText: (part: string) => Promise<void>) => Promise<void>);
}

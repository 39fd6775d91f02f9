/** The part of the DOM's `File` that every platform can give. */
export interface PickedFile {
  readonly name: string;
  /** In bytes. */
  readonly size: number;
  text(): Promise<string>;
}

export interface TextFile {
  readonly name: string;
  readonly mimeType: string;
  readonly text: string;
}

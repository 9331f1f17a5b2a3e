export interface Clipboard {
  /** Resolves to an empty string when it holds no text, or when the owner refuses the paste. */
  readText(): Promise<string>;
}

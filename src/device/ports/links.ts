export interface Links {
  open(url: string): Promise<void>;
  /** An app link arrived, including the one that launched the app. */
  onReceive(listener: (url: string) => void): () => void;
}

/** Hints that the link changed. Only the server's answer decides whether the app is offline. */
export interface Network {
  onChange(listener: () => void): () => void;
}

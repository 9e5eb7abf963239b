export interface PushMessage {
  title: string;
  body: string;
  data: Record<string, string>;
}

export interface PushGateway {
  /** Resolves to the token that the server's `PushSender` reaches this phone by. */
  register(): Promise<string>;
  /** A push arrived while the app is open. Returns a function that unsubscribes. */
  onMessage(listener: (message: PushMessage) => void): () => void;
  /** The user tapped a push, including the one that launched the app. */
  onOpen(listener: (message: PushMessage) => void): () => void;
}

import type { OpenOrder } from "@ride-cargo/core";
import type { SoundName } from "./types";

export interface PushMessage {
  /** Messages on one topic replace each other. */
  topic: string;
  title: string;
  body: string;
  /** Stays on screen until the user has read it. */
  lasting: boolean;
  sound?: SoundName;
  /** What a tap on it opens. */
  offer?: OpenOrder;
}

export interface PushService {
  register(): Promise<string | null>;
  /** Returns the function that removes the handler. */
  onMessage(handler: (message: PushMessage) => void): () => void;
  unregister(): Promise<void>;
}

/** Push without a vendor: polling notices a change and delivers the message itself. */
export interface LocalPushService extends PushService {
  deliver(message: PushMessage): void;
}

export function createLocalPush(newId: () => string): LocalPushService {
  const handlers = new Set<(message: PushMessage) => void>();
  let token: string | null = null;
  return {
    register: async () => (token ??= `local:${newId()}`),
    onMessage(handler) {
      handlers.add(handler);
      return () => handlers.delete(handler);
    },
    async unregister() {
      token = null;
    },
    deliver(message) {
      if (token) handlers.forEach((handler) => handler(message));
    },
  };
}

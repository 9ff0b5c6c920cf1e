export interface Speech {
  /** Speaks `text`, replacing any utterance in progress. */
  speak(text: string): Promise<void>;
  stop(): Promise<void>;
}

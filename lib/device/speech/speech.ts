export interface Speech {
  /** Starts to speak `text`, replacing any utterance in progress. It does not wait for the end. */
  speak(text: string): Promise<void>;
  stop(): Promise<void>;
}

import type { Speech } from '@/lib/device/speech/speech';

export class SimulatedSpeech implements Speech {
  readonly utterances: string[] = [];
  stopCount = 0;

  async speak(text: string): Promise<void> {
    this.utterances.push(text);
  }

  async stop(): Promise<void> {
    this.stopCount += 1;
  }
}

import type { Formatter } from '@/domain/format/formatter';
import { type CueKey, findDueCue } from '@/domain/sessions/cue-schedule';
import { composeCueText } from '@/domain/sessions/cue-text';
import type { Timeline } from '@/domain/sessions/timeline';

import type { RuntimeCore } from '../runtime/core';
import type { LiveWalk } from '../walks/recorder-state';

const STORAGE_KEY = 'session-last-cue';

interface PlayedCue {
  walkId: string;
  key: CueKey;
}

/** Plays each cue at most once, across relaunches too. A cue that fails is logged and dropped. */
export class VoiceCoach {
  private lastCue: PlayedCue | null = null;

  constructor(private readonly core: Pick<RuntimeCore, 'services' | 'preferences'>) {}

  async loadLastCue(): Promise<void> {
    this.lastCue = JSON.parse((await this.core.services.storage.getItem(STORAGE_KEY)) ?? 'null');
  }

  /** With the voice off, a cue still plays its haptic effect and counts as played. */
  playDueCue(walk: LiveWalk, timeline: Timeline, formatter: Formatter): void {
    const { storage, haptics, speech } = this.core.services;
    const lastKey = this.lastCue?.walkId === walk.id ? this.lastCue.key : null;
    const cue = findDueCue(timeline, walk.activeSec, lastKey);
    if (!cue) return;
    this.lastCue = { walkId: walk.id, key: cue.key };
    storage.setItem(STORAGE_KEY, JSON.stringify(this.lastCue)).catch(console.warn);

    if (cue.type === 'segment') haptics.play('impact');
    if (cue.type === 'completion') haptics.play('success');
    const text = composeCueText(cue, walk, formatter);
    if (text && this.core.preferences.store.getState().isVoiceEnabled) {
      speech.speak(text).catch(console.warn);
    }
  }

  stopSpeaking(): void {
    this.core.services.speech.stop().catch(console.warn);
  }
}

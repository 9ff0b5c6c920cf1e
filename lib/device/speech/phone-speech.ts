import { Mutex } from 'async-mutex';
import { setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import { speak as startUtterance, stop as stopUtterances } from 'expo-speech';
import { Platform } from 'react-native';

import type { LocaleSettings } from '@/domain/locale';

import type { Speech } from './speech';

/** Cues are English. Android takes a language code only, and iOS a full language tag. */
function selectLanguage({ languageTag }: LocaleSettings): string {
  if (Platform.OS === 'android') return 'en';
  return languageTag.startsWith('en-') ? languageTag : 'en-GB';
}

/**
 * On iOS, speech uses the app's audio session: this mode plays it despite the silent switch and
 * the lock screen, and lowers other audio. Android's speech engine ignores expo-audio.
 */
async function activateAudioSession(): Promise<void> {
  if (Platform.OS !== 'ios') return;
  await setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'duckOthers',
  });
  await setIsAudioActiveAsync(true);
}

/** Other audio stays lowered for as long as the session is active. */
async function deactivateAudioSession(): Promise<void> {
  if (Platform.OS === 'ios') await setIsAudioActiveAsync(false);
}

export function createPhoneSpeech(locale: LocaleSettings): Speech {
  const language = selectLanguage(locale);
  const mutex = new Mutex();
  let latestUtteranceId = 0;

  function handleEnd(utteranceId: number): void {
    // A replaced utterance ends while its successor needs the audio session.
    const deactivateIfLatest = async (): Promise<void> => {
      if (utteranceId === latestUtteranceId) await deactivateAudioSession();
    };
    mutex.runExclusive(deactivateIfLatest).catch(console.warn);
  }

  async function replaceUtterance(text: string): Promise<void> {
    await stopUtterances();
    await activateAudioSession();
    latestUtteranceId += 1;
    const utteranceId = latestUtteranceId;
    startUtterance(text, {
      language,
      onDone: () => handleEnd(utteranceId),
      onStopped: () => handleEnd(utteranceId),
      onError(error) {
        console.warn('Speech failed', error);
        handleEnd(utteranceId);
      },
    });
  }

  return {
    speak: (text) => mutex.runExclusive(() => replaceUtterance(text)),
    stop: () => mutex.runExclusive(() => stopUtterances()),
  };
}

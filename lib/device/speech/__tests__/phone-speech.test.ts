import { setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import { speak, stop } from 'expo-speech';
import { Platform } from 'react-native';

import { createPhoneSpeech } from '../phone-speech';

jest.mock('expo-audio', () => ({ setAudioModeAsync: jest.fn(), setIsAudioActiveAsync: jest.fn() }));
jest.mock('expo-speech', () => ({ speak: jest.fn(), stop: jest.fn() }));

function createSpeech(platform, languageTag = 'en-US') {
  jest.replaceProperty(Platform, 'OS', platform);
  return createPhoneSpeech({ languageTag });
}

/** Ends an utterance through a callback, and waits for the adapter's queue. */
async function endUtterance(speech, index, callbackName) {
  speak.mock.calls[index][1][callbackName](new Error('The engine failed'));
  await speech.stop();
}

beforeEach(() => jest.resetAllMocks());
afterEach(() => jest.restoreAllMocks());

test.each([
  ['ios', 'en-US', 'en-US'],
  ['ios', 'de-DE', 'en-GB'],
  ['android', 'en-US', 'en'],
])('on %s the locale %s speaks %s', async (platform, languageTag, language) => {
  await createSpeech(platform, languageTag).speak('Hello');

  expect(speak).toHaveBeenCalledWith('Hello', expect.objectContaining({ language }));
});

test('an utterance replaces the queue instead of joining it', async () => {
  await createSpeech('android').speak('Hello');

  expect(stop.mock.invocationCallOrder[0]).toBeLessThan(speak.mock.invocationCallOrder[0]);
});

test('iOS speaks in silent mode, in the background and over other audio', async () => {
  await createSpeech('ios').speak('Hello');

  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'duckOthers',
  });
});

test.each(['onDone', 'onStopped', 'onError'])('iOS restores other audio after %s', async (name) => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  const speech = createSpeech('ios');
  await speech.speak('Hello');

  await endUtterance(speech, 0, name);

  expect(setIsAudioActiveAsync.mock.calls).toEqual([[true], [false]]);
});

test('the end of a replaced utterance leaves the audio session active', async () => {
  const speech = createSpeech('ios');
  await speech.speak('First');
  await speech.speak('Second');

  await endUtterance(speech, 0, 'onStopped');

  expect(setIsAudioActiveAsync).not.toHaveBeenCalledWith(false);
});

test('nothing is spoken when iOS refuses the audio session, as during a call', async () => {
  setIsAudioActiveAsync.mockRejectedValue(new Error('Failed to change audio state'));

  await expect(createSpeech('ios').speak('Hello')).rejects.toThrow('audio state');
  expect(speak).not.toHaveBeenCalled();
});

test('Android leaves the audio session alone', async () => {
  await createSpeech('android').speak('Hello');

  expect(setIsAudioActiveAsync).not.toHaveBeenCalled();
});

import { type ReactElement, useEffect, useState } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

import { SECOND_MS } from '@/domain/time';
import type { VideoResult } from '@/lib/device/store/rewarded-ads';
import { PALETTES } from '@/lib/theme';

import type { FakeRewardedAds } from './fake-rewarded-ads';

const VIDEO_DURATION_SEC = 3;

interface Playback {
  remainingSec: number;
  resolve(result: VideoResult): void;
}

/** Covers the app with a countdown, as an ad vendor's full-screen video would. */
export function FakeVideoPlayer({
  rewardedAds,
}: {
  rewardedAds: FakeRewardedAds;
}): ReactElement | null {
  const [playback, setPlayback] = useState<Playback | null>(null);

  useEffect(() => {
    rewardedAds.setPlayer(() =>
      new Promise<VideoResult>((resolve) => {
        setPlayback({ remainingSec: VIDEO_DURATION_SEC, resolve });
      }).finally(() => setPlayback(null)),
    );
    return () => rewardedAds.setPlayer(null);
  }, [rewardedAds]);

  useEffect(() => {
    if (!playback) return;
    const timer = setTimeout(() => {
      if (playback.remainingSec === 1) playback.resolve('completed');
      else setPlayback({ ...playback, remainingSec: playback.remainingSec - 1 });
    }, SECOND_MS);
    return () => clearTimeout(timer);
  }, [playback]);

  if (!playback) return null;
  return (
    <View style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Text style={styles.label}>Test video</Text>
      <Text style={styles.countdown}>{playback.remainingSec}</Text>
      <Pressable role="button" onPress={() => playback.resolve('skipped')} style={styles.button}>
        <Text style={styles.label}>Skip video</Text>
      </Pressable>
    </View>
  );
}

const { background, fill, text } = PALETTES.dark;
const styles = StyleSheet.create({
  overlay: { alignItems: 'center', justifyContent: 'center', gap: 16, backgroundColor: background },
  label: { color: text, fontSize: 16 },
  countdown: { color: text, fontSize: 72, fontWeight: '700' },
  button: { borderRadius: 24, backgroundColor: fill, paddingHorizontal: 24, paddingVertical: 14 },
});

import { once } from 'es-toolkit';
import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import type { HapticPattern } from '@/types/adapters';

const HAPTICS: Record<HapticPattern, () => Promise<void>> = {
  tap: () => impactAsync(ImpactFeedbackStyle.Light),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

let keepAwakeCount = 0;

/** Missing feedback must never interrupt a sale. */
function logFailure(error: unknown): void {
  console.warn('device feedback failed', error);
}

const loadPlayer = once(async (): Promise<AudioPlayer> => {
  // The board has its own mute button, and the tent's music may come from the same tablet.
  await setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' });
  return createAudioPlayer(require('@/assets/sounds/new-order.wav'));
});

export function playHaptic(pattern: HapticPattern): void {
  HAPTICS[pattern]().catch(logFailure);
}

export function playNewOrderSound(): void {
  loadPlayer()
    .then(async (player) => {
      await player.seekTo(0);
      player.play();
    })
    .catch(logFailure);
}

export function keepScreenAwake(): () => void {
  keepAwakeCount += 1;
  const tag = `wimpel-${keepAwakeCount}`;
  activateKeepAwakeAsync(tag).catch(logFailure);
  return () => {
    deactivateKeepAwake(tag).catch(logFailure);
  };
}

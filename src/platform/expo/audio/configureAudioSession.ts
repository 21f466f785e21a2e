import { setAudioModeAsync } from 'expo-audio';

/** On iOS, the `playback` mode stops any active recorder. */
export function configureAudioSession(mode: 'recording' | 'playback'): Promise<void> {
  return setAudioModeAsync({
    allowsRecording: mode === 'recording',
    playsInSilentMode: true,
    interruptionMode: 'doNotMix',
    shouldPlayInBackground: false,
    shouldRouteThroughEarpiece: false,
  });
}

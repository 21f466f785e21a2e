import { setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';

/** Android sends the app to the background for a picker. On iOS, only the user does. */
export const CAN_RECORD_IN_BACKGROUND = Platform.OS === 'android';

/** On iOS, the `playback` mode stops any active recorder. */
export function configureAudioSession(mode: 'recording' | 'playback'): Promise<void> {
  return setAudioModeAsync({
    allowsRecording: mode === 'recording',
    allowsBackgroundRecording: mode === 'recording' && CAN_RECORD_IN_BACKGROUND,
    playsInSilentMode: true,
    interruptionMode: 'doNotMix',
    shouldPlayInBackground: false,
    shouldRouteThroughEarpiece: false,
  });
}

type MediaPermission = 'camera' | 'microphone';

export function stopTracks(stream: MediaStream): void {
  for (const track of stream.getTracks()) track.stop();
}

export async function isMediaAccessGranted(name: MediaPermission): Promise<boolean> {
  return (await navigator.permissions.query({ name })).state === 'granted';
}

/** A browser prompts only when a stream is opened. */
export async function requestMediaAccess(name: MediaPermission): Promise<boolean> {
  if (await isMediaAccessGranted(name)) return true;
  const constraints = name === 'camera' ? { video: true } : { audio: true };
  try {
    stopTracks(await navigator.mediaDevices.getUserMedia(constraints));
    return true;
  } catch (error) {
    if (error instanceof DOMException && error.name === 'NotAllowedError') return false;
    throw error;
  }
}

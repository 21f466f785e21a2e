export function stopTracks(stream: MediaStream): void {
  for (const track of stream.getTracks()) track.stop();
}

import type { FileAccess } from '../../rpc/protocol';

/** Makes the request of `requestBytes` for one byte, and replies with the response's length. */
const PROBE_SCRIPT = `onmessage = ({ data }) => {
  const request = new XMLHttpRequest();
  request.open('GET', data, false);
  request.responseType = 'arraybuffer';
  request.setRequestHeader('Range', 'bytes=0-0');
  request.send();
  postMessage(request.response.byteLength);
};`;

/** Detects how a worker can read the file at `url`, which must be longer than one byte. */
export async function probeFileAccess(url: string): Promise<FileAccess> {
  const worker = new Worker(
    URL.createObjectURL(new Blob([PROBE_SCRIPT], { type: 'text/javascript' })),
  );
  const length = await new Promise<number>((resolve) => {
    worker.onmessage = ({ data }: MessageEvent<number>) => resolve(data);
    worker.onerror = () => resolve(0);
    worker.postMessage(url);
  });
  worker.terminate();
  if (length === 0) return 'none';
  return length === 1 ? 'ranges' : 'wholeFiles';
}

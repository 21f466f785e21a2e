/** `fetch` does not read `file:` URLs. */
export function requestAsset(url: string): Promise<ArrayBuffer> {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('GET', url);
    request.responseType = 'arraybuffer';
    request.onloadend = () => {
      // A `file:` response has status 0 in WebKit.
      if (request.response && request.status < 400) resolve(request.response as ArrayBuffer);
      else reject(new Error(`GET ${url} failed with status ${request.status}`));
    };
    request.send();
  });
}

/** Returns a function that calls `load` once, and again only after a failure. */
export function memoiseLoad<Result>(load: () => Promise<Result>): () => Promise<Result> {
  let result: Promise<Result> | null = null;
  return () =>
    (result ??= load().catch((error: unknown) => {
      result = null;
      throw error;
    }));
}

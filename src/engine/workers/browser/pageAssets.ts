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

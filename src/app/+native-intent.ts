/** No system URL is a route: files go to `IncomingFiles`, and sign-in redirects to their session. */
export function redirectSystemPath({ initial }: { path: string; initial: boolean }): string | null {
  return initial ? '/' : null;
}

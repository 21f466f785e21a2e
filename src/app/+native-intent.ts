/** No system URL is a route: `IncomingFiles` handles files, and the auth session its redirects. */
export function redirectSystemPath({ initial }: { path: string; initial: boolean }): string | null {
  return initial ? '/' : null;
}

// React Native's URL class accepts invalid input and misreads "@" in a path.
const WEB_URL =
  /^https?:\/\/(?:[^/?#\\\s]*@)?([^/?#\\\s:@]+)(?::\d+)?(?:[/?#\\]|$)/i;

/** Returns the host of an http or https URL, and null for any other text. */
export function getHostName(url: string): string | null {
  return WEB_URL.exec(url)?.[1]?.toLowerCase() ?? null;
}

export function isWebUrl(url: string): boolean {
  return getHostName(url) !== null;
}

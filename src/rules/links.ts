/** The https rule for links. It reads addresses as a browser does, which React Native's URL does not. */

/** A backslash ends the authority as a slash does, and the host follows the last @. */
const SCHEME_AND_HOST =
  /^([a-z][a-z\d+.-]*):\/\/(?:[^/\\?#]*@)?(\[[\da-f:.]+\]|[^\s/\\?#@:[\]]+)(?::\d*)?(?:[/\\?#]|$)/i;

export function isHttps(url: string | undefined): url is string {
  return url?.trim().match(SCHEME_AND_HOST)?.[1]?.toLowerCase() === 'https';
}

/** The host that the address really leads to, in lower case. Empty when it has none. */
export function hostOf(url: string): string {
  return url.trim().match(SCHEME_AND_HOST)?.[2]?.toLowerCase() ?? '';
}

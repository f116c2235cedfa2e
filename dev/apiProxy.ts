/** The page reaches the API at /api on its own origin, so the server needs no CORS. */
import type { ProxyOptions } from 'vite';

export function apiProxy(apiUrl: string): Record<string, ProxyOptions> {
  return { '/api/': { target: apiUrl, rewrite: path => path.slice('/api'.length) } };
}

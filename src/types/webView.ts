/** What the in-app browser asks of a web view. */

/** The view fills its parent. */
export interface WebViewProps {
  url: string;
  /** From 0 to 1. */
  onProgress: (progress: number) => void;
  onPage: (page: { url: string; title: string }) => void;
  /** `insecure`: the page led to an address that is not https, and that was not loaded. */
  onFailure: (reason: 'insecure' | 'unreachable') => void;
}

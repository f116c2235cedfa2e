/** What the in-app browser asks of a web view. */

/** The view fills its parent. */
export interface WebViewProps {
  url: string;
  /** From 0 to 1. */
  onProgress: (progress: number) => void;
  onPage: (page: { url: string; title: string }) => void;
  /** A loaded page tried to navigate to a URL that is not https. The page stays open. */
  onNavigationBlocked: () => void;
  /** `insecure`: loading led to a URL that is not https, so there is no page to show. */
  onFailure: (reason: 'insecure' | 'unreachable') => void;
}

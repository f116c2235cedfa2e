/** The in-app browser's web view, which loads https and nothing else. */
import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';
import { isHttps } from '../../rules/links';
import { colors } from '../../theme';
import type { WebViewProps } from '../../types/webView';

/** The library hands a URL outside this list to other apps, so every URL must come to us. */
const EVERY_ORIGIN = ['*'];

/** The web view's own empty and error pages, which load nothing. */
const isBlank = (url: string | undefined): boolean => !url || /^(about|chrome-error):/.test(url);
const isAllowed = (url: string): boolean => isBlank(url) || isHttps(url);

export function HttpsWebView(props: WebViewProps): ReactElement | null {
  const { url, onProgress, onPage, onNavigationBlocked, onFailure } = props;
  const view = useRef<WebView>(null);
  const [strayedFrom, setStrayedFrom] = useState<string>();
  const [canGoBack, setCanGoBack] = useState(false);
  const hasLoadedPage = useRef(false);

  // Android does not ask about the first page, and loads any other if JavaScript is slow to answer.
  const refused = !isHttps(url) || strayedFrom === url;
  const reportRefusal = useEffectEvent(() => onFailure('insecure'));
  useEffect(() => {
    if (refused) reportRefusal();
  }, [refused, url]);
  useEffect(() => {
    if (!canGoBack) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      view.current?.goBack();
      return true;
    });
    return () => subscription.remove();
  }, [canGoBack]);

  function reportBlockedUrl(): void {
    if (hasLoadedPage.current) onNavigationBlocked();
    else onFailure('insecure');
  }

  if (refused) return null;

  return (
    <WebView
      ref={view}
      source={{ uri: url.trim() }}
      originWhitelist={EVERY_ORIGIN}
      mixedContentMode="never"
      mediaCapturePermissionGrantType="deny"
      allowsBackForwardNavigationGestures
      onShouldStartLoadWithRequest={request => {
        if (isAllowed(request.url)) return true;
        // A frame that is kept out leaves the page around it readable. Android may omit the field.
        if (request.isTopFrame !== false) reportBlockedUrl();
        return false;
      }}
      onNavigationStateChange={page => {
        setCanGoBack(page.canGoBack);
        if (isHttps(page.url)) onPage({ url: page.url, title: page.title });
        else if (!isBlank(page.url)) setStrayedFrom(url);
      }}
      onOpenWindow={({ nativeEvent: { targetUrl } }) => {
        if (isHttps(targetUrl)) {
          view.current?.injectJavaScript(`location.assign(${JSON.stringify(targetUrl)}); true;`);
        } else if (!isBlank(targetUrl)) {
          reportBlockedUrl();
        }
      }}
      onLoad={() => {
        hasLoadedPage.current = true;
      }}
      onLoadProgress={({ nativeEvent }) => onProgress(nativeEvent.progress)}
      onError={({ nativeEvent }) =>
        onFailure(isAllowed(nativeEvent.url) ? 'unreachable' : 'insecure')
      }
      onRenderProcessGone={() => onFailure('unreachable')}
      onContentProcessDidTerminate={() => onFailure('unreachable')}
      renderError={() => <View style={styles.blank} />}
    />
  );
}

const styles = StyleSheet.create({
  blank: { position: 'absolute', inset: 0, backgroundColor: colors.canvas },
});

import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

// An injected script is exempt from the document's Content-Security-Policy.
const REPORT_HEIGHT_SCRIPT = `
  new ResizeObserver(function () {
    window.ReactNativeWebView.postMessage(String(document.body.offsetHeight));
  }).observe(document.body);
  true;`;

/** Shows the document `html` without navigating: a tapped link is passed to `onOpenUrl`. */
export default function HtmlView({ html, onHeightChange, onOpenUrl }) {
  // The system can end the web content process of a background app, which leaves the view blank.
  const [mountCount, setMountCount] = useState(0);
  const remountWebView = () => setMountCount(mountCount + 1);

  function handleNavigation({ url }) {
    if (url === 'about:blank') return true;
    onOpenUrl(url);
    return false;
  }

  return (
    <WebView
      key={mountCount}
      source={{ html }}
      // The library itself opens any URL outside this list, without calling handleNavigation.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={handleNavigation}
      injectedJavaScript={REPORT_HEIGHT_SCRIPT}
      onMessage={(event) => onHeightChange(Number(event.nativeEvent.data))}
      onContentProcessDidTerminate={remountWebView}
      onRenderProcessGone={remountWebView}
      allowsLinkPreview={false}
      scrollEnabled={false}
      overScrollMode="never"
      textZoom={100}
      style={styles.webView}
    />
  );
}

const styles = StyleSheet.create({
  webView: { backgroundColor: 'transparent' },
});

import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { WebView } from 'react-native-webview';

// An injected script is exempt from the document's Content-Security-Policy. It stops a tap before it navigates,
// because Android loads the link when onShouldStartLoadWithRequest takes more than 250 ms.
const PAGE_SCRIPT = `
  function sendMessage(message) {
    window.ReactNativeWebView.postMessage(JSON.stringify(message));
  }
  new ResizeObserver(function () {
    sendMessage({ height: document.body.offsetHeight });
  }).observe(document.body);
  document.onclick = function (event) {
    var link = event.target.closest('a[href]');
    if (!link) return;
    event.preventDefault();
    sendMessage({ url: link.getAttribute('href') });
  };
  true;`;

/** Shows the document `html` without navigating: a tapped link is passed to `onOpenUrl`. */
export default function HtmlView({ html, onHeightChange, onOpenUrl }) {
  // The system can end the web content process of a background app, which leaves the view blank.
  const [mountCount, setMountCount] = useState(0);
  const remountWebView = () => setMountCount(mountCount + 1);

  function handleMessage({ nativeEvent }) {
    const { height, url } = JSON.parse(nativeEvent.data);
    if (url) onOpenUrl(url);
    else onHeightChange(height);
  }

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
      injectedJavaScript={PAGE_SCRIPT}
      onMessage={handleMessage}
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

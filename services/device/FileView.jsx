import { useState } from 'react';
import { WebView } from 'react-native-webview';

/** Shows the PDF or image at `fileUri`, with zoom. Only iOS's WebView renders a PDF. */
export default function FileView({ fileUri, label, onError }) {
  // The system can end the web content process of a background app, which leaves the view blank.
  const [mountCount, setMountCount] = useState(0);
  return (
    <WebView
      key={mountCount}
      aria-label={label}
      source={{ uri: fileUri }}
      allowingReadAccessToURL={fileUri}
      // The library itself opens any URL outside this list, without asking onShouldStartLoadWithRequest.
      originWhitelist={['*']}
      onShouldStartLoadWithRequest={({ url }) => url.startsWith('file:')}
      javaScriptEnabled={false}
      allowsLinkPreview={false}
      onError={onError}
      onContentProcessDidTerminate={() => setMountCount(mountCount + 1)}
    />
  );
}

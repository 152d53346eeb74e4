import {WebView} from 'react-native-webview';

// The library opens a URL outside this list in the browser, so every URL must
// match it and reach isInitialDocument.
const ORIGIN_WHITELIST = ['*'];

function isInitialDocument({url}) {
  return url === 'about:blank';
}

export function HtmlView({html, accessibilityLabel, style}) {
  return (
    <WebView
      source={{html}}
      accessibilityLabel={accessibilityLabel}
      containerStyle={style}
      javaScriptEnabled={false}
      originWhitelist={ORIGIN_WHITELIST}
      onShouldStartLoadWithRequest={isInitialDocument}
      allowsLinkPreview={false}
      dataDetectorTypes={['none']}
      setSupportMultipleWindows={false}
      setBuiltInZoomControls
      textZoom={100}
    />
  );
}

import {useState} from 'react';
import {View} from 'react-native';

const VIEWPORT_WIDTH = /<meta[^>]+name="viewport"[^>]+width=(\d+)/;

/** Scales a page with a fixed viewport width to fit, as a phone's web view does. */
export function HtmlView({html, accessibilityLabel, style}) {
  const [size, setSize] = useState(null);
  const pageWidth = Number(html.match(VIEWPORT_WIDTH)?.[1] ?? size?.width);
  const scale = size?.width / pageWidth;

  return (
    <View
      style={[{flex: 1, overflow: 'hidden'}, style]}
      onLayout={event => setSize(event.nativeEvent.layout)}>
      {scale > 0 && (
        <iframe
          className="html-view"
          title={accessibilityLabel}
          aria-label={accessibilityLabel}
          sandbox="allow-same-origin"
          srcDoc={html}
          style={{
            width: pageWidth,
            height: size.height / scale,
            transform: `scale(${scale})`,
          }}
        />
      )}
    </View>
  );
}

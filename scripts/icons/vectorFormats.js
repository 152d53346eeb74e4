const GRID_SIZE = 108;

function formatAttributes(attributes, separator) {
  return Object.entries(attributes)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${name}="${value}"`)
    .join(separator);
}

/** `inset` grid units are cropped from each edge. */
function renderSvg({layers, inset, backgroundColor, cornerRadius = 0}) {
  const size = GRID_SIZE - 2 * inset;
  const paths = layers.map(({path, fill = 'none', stroke, strokeWidth}) => {
    const attributes = {d: path, fill, stroke, 'stroke-width': strokeWidth};
    return `<path ${formatAttributes(attributes, ' ')}/>`;
  });
  return `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="${inset} ${inset} ${size} ${size}" stroke-linecap="round" stroke-linejoin="round">
<rect x="${inset}" y="${inset}" width="${size}" height="${size}" rx="${cornerRadius}" fill="${backgroundColor}"/>
${paths.join('\n')}
</svg>`;
}

function renderDrawablePath({path, fill, stroke, strokeWidth}) {
  const indentation = '\n            ';
  const attributes = {
    'android:pathData': path,
    'android:fillColor': fill,
    'android:strokeColor': stroke,
    'android:strokeWidth': strokeWidth,
    'android:strokeLineCap': stroke && 'round',
    'android:strokeLineJoin': stroke && 'round',
  };
  return `        <path${indentation}${formatAttributes(attributes, indentation)} />`;
}

/** `inset` grid units are cropped from each edge. */
function renderVectorDrawable({layers, inset, sizeDp}) {
  const viewportSize = GRID_SIZE - 2 * inset;
  return `<?xml version="1.0" encoding="utf-8"?>
<!-- Written by \`npm run icons\`. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${sizeDp}dp"
    android:height="${sizeDp}dp"
    android:viewportWidth="${viewportSize}"
    android:viewportHeight="${viewportSize}">
    <group android:translateX="${-inset}" android:translateY="${-inset}">
${layers.map(renderDrawablePath).join('\n')}
    </group>
</vector>
`;
}

module.exports = {renderSvg, renderVectorDrawable};

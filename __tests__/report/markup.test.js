import {buildHtml} from '../../src/report/markup';

test('a value is escaped in text and in attributes', () => {
  const value = `<b class="x">R&D's</b>`;
  const escaped = '&lt;b class=&quot;x&quot;&gt;R&amp;D&#39;s&lt;/b&gt;';
  expect(buildHtml`<p title="${value}">${value}</p>`.html).toBe(
    `<p title="${escaped}">${escaped}</p>`,
  );
});

test('nested markup and arrays are escaped once', () => {
  const items = ['<', '>'].map(text => buildHtml`<li>${text}</li>`);
  expect(buildHtml`<ul>${items}</ul>`.html).toBe(
    '<ul><li>&lt;</li><li>&gt;</li></ul>',
  );
});

test('null prints nothing and zero prints', () => {
  expect(buildHtml`${null}|${0}`.html).toBe('|0');
});

const ENTITIES = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

class Markup {
  constructor(html) {
    this.html = html;
  }
}

function toHtml(value) {
  if (value instanceof Markup) {
    return value.html;
  }
  if (Array.isArray(value)) {
    return value.map(toHtml).join('');
  }
  return String(value ?? '').replace(/[&<>"']/g, symbol => ENTITIES[symbol]);
}

/**
 * A template tag that escapes every value except other markup. An array gives
 * its items in order, and null gives nothing. The result's `html` is the text.
 */
export function buildHtml(strings, ...values) {
  return new Markup(
    strings.reduce(
      (html, string, index) => html + toHtml(values[index - 1]) + string,
    ),
  );
}

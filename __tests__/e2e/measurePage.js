/**
 * Runs in the page, so it uses nothing outside itself and no syntax for which
 * Babel adds a helper. Returns the visible `controls` and `texts`.
 */
export function measurePage() {
  const CONTROL_SELECTOR = [
    'a, button, input, select, textarea',
    '[role=button], [role=link], [role=tab], [role=radio]',
    '[role=checkbox], [role=switch], [role=slider]',
  ].join(', ');
  // The date picker is the platform's own on a phone.
  const IGNORED_SELECTOR = '[aria-hidden=true], .date-picker, script, style';
  // The toast library wraps each message in a touchable that only pauses its timeout.
  const TOAST_SELECTOR = '[data-testid=toast-container]';

  const hasPointer = element => getComputedStyle(element).cursor === 'pointer';
  // react-native-web gives every Pressable a pointer cursor, with or without a role.
  const isControl = element =>
    element.matches(CONTROL_SELECTOR) ||
    (hasPointer(element) &&
      !hasPointer(element.parentElement) &&
      !element.matches(TOAST_SELECTOR));

  function isInHorizontalScroller({parentElement: parent}) {
    return (
      parent !== document.body &&
      (getComputedStyle(parent).overflowX === 'auto' ||
        isInHorizontalScroller(parent))
    );
  }

  function isOverflowing(element) {
    const {left, right} = element.getBoundingClientRect();
    return (
      (left < -1 || right > window.innerWidth + 1) &&
      !isInHorizontalScroller(element)
    );
  }

  function describeControl(element) {
    const {width, height} = element.getBoundingClientRect();
    const isInput = element.matches('input, textarea');
    return {
      role: element.getAttribute('role') ?? (isInput ? 'textbox' : null),
      label: element.getAttribute('aria-label') ?? element.innerText.trim(),
      width: Math.round(width),
      height: Math.round(height),
      isOverflowing: isOverflowing(element),
    };
  }

  function describeText(element) {
    const text = Array.from(element.childNodes)
      .filter(node => node.nodeType === Node.TEXT_NODE)
      .map(node => node.textContent)
      .concat(element.getAttribute('aria-label'), element.placeholder)
      .filter(Boolean)
      .join(' ');
    return {text, isOverflowing: isOverflowing(element)};
  }

  const elements = Array.from(document.body.querySelectorAll('*')).filter(
    element => element.checkVisibility() && !element.closest(IGNORED_SELECTOR),
  );
  return {
    controls: elements.filter(isControl).map(describeControl),
    texts: elements.map(describeText).filter(({text}) => text),
  };
}

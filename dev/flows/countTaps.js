// Both functions run in the page.
function startCounting() {
  window.tapCount = 0;
  ['pointerdown', 'keydown'].forEach(type =>
    document.addEventListener(type, () => window.tapCount++, true),
  );
}

function getTapCount() {
  return window.tapCount;
}

/**
 * Resolves `{result, tapCount}`: what `performFlow` resolves, and the presses and
 * keystrokes that the page received meanwhile. Scrolling is not counted.
 */
export async function countTaps({page}, performFlow) {
  await page.evaluate(startCounting);
  const result = await performFlow();
  return {result, tapCount: await page.evaluate(getTapCount)};
}

// Runs in the page. The count of pending remote calls is an attribute, so each call is a mutation too.
const WAIT_EXPRESSION = `new Promise(resolve => {
  const startTime = performance.now();
  let changeTime = startTime;
  let quietFrameCount = 0;
  const observer = new MutationObserver(() => {
    changeTime = performance.now();
    quietFrameCount = 0;
  });
  observer.observe(document, {subtree: true, childList: true, attributes: true, characterData: true});
  function checkIdle() {
    const isLoading =
      Number(document.documentElement.dataset.pendingCallCount) > 0 ||
      document.fonts.status === 'loading' ||
      [...document.images].some(image => !image.complete);
    const now = performance.now();
    quietFrameCount += 1;
    const isQuiet = quietFrameCount > 8 && now - changeTime > (isLoading ? 1500 : 150);
    if (isQuiet || now - startTime > 8000) {
      observer.disconnect();
      resolve();
    } else {
      requestAnimationFrame(checkIdle);
    }
  }
  requestAnimationFrame(checkIdle);
})`;

/** Resolves once the page has stopped changing, also while a stalled call stays pending. */
export async function waitUntilIdle(page) {
  await page.evaluate(WAIT_EXPRESSION);
}

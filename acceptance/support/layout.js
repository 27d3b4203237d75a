const LEAST_SCROLLING_ROOM = 120;

/** Runs in the page. */
function findFaults(leastRoom) {
  const layer = [...document.querySelectorAll('[aria-modal=true]')].at(-1) ?? document.body;
  const shown = (element) =>
    element.checkVisibility({ visibilityProperty: true }) && !element.closest('[aria-hidden=true]');
  const scrolls = (element) =>
    /auto|scroll/.test(getComputedStyle(element).overflowY) &&
    element.scrollHeight > element.clientHeight + 1;
  const inScroller = (element) =>
    element && (scrolls(element) || inScroller(element.parentElement));
  const splitsWord = ({ firstChild: text }) =>
    [...(text?.nodeValue ?? '').matchAll(/(?<!\S)[\p{L}\d]{2,12}(?![^\s.,?])/gu)].some((word) => {
      const range = new Range();
      range.setStart(text, word.index);
      range.setEnd(text, word.index + word[0].length);
      return new Set([...range.getClientRects()].map(({ top }) => top)).size > 1;
    });
  const faults = [];

  for (const element of [...layer.querySelectorAll('*')].filter(shown)) {
    const words = element.ariaLabel ?? element.textContent.slice(0, 40);
    const { left, right, top, bottom, width } = element.getBoundingClientRect();
    if (scrolls(element) && element.clientHeight < leastRoom && !element.matches('textarea')) {
      faults.push(`Only ${element.clientHeight} points to scroll in: ${words}`);
    }
    // A card shows as many rows of interests as fit, and cuts off the rest.
    if (element.closest('[role=group] [role=list]')) continue;
    if (!element.matches('[dir=auto], [role=button]') || width <= 1) continue;
    if (splitsWord(element)) faults.push(`A word is split: ${words}`);
    if (left < -1 || right > innerWidth + 1) faults.push(`Off the side: ${words}`);
    if ((top < -1 || bottom > innerHeight + 1) && !inScroller(element)) {
      faults.push(`Out of reach: ${words}`);
    }
  }
  return faults;
}

/** Texts and buttons that are off the screen for good, words split over lines, and content squeezed into a slit. */
export const layoutFaults = (page) => page.evaluate(findFaults, LEAST_SCROLLING_ROOM);

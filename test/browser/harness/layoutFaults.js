/** Runs in the page: lists raw keys, clipped or broken words, and sideways scrolling. */
export function layoutFaults(areas) {
  const rawKey = new RegExp(`\\b(${areas.join("|")})\\.[a-z]\\w+|{{|\\b(undefined|NaN)\\b`);
  const faults = [];
  const isShown = (element) =>
    element.checkVisibility({ visibilityProperty: true }) && !element.closest("[inert], svg");
  const cutsOff = (element) => ["hidden", "clip"].includes(getComputedStyle(element).overflowX);

  // A pager, such as the week strip, scrolls horizontally by design.
  const pagers = [...document.querySelectorAll("div")].filter((element) =>
    getComputedStyle(element).scrollSnapType.startsWith("x"),
  );

  function isOnHiddenPage(element) {
    const { left, right } = element.getBoundingClientRect();
    return pagers.some((pager) => pager.contains(element)) && (right <= 0 || left >= innerWidth);
  }

  function boxesOf(node, start = 0, end = node.length) {
    const range = new Range();
    range.setStart(node, start);
    range.setEnd(node, end);
    return [...range.getClientRects()].filter(({ width }) => width > 0);
  }

  function isClipped(node) {
    const element = node.parentElement;
    const overflows =
      element.scrollWidth > element.clientWidth + 1 ||
      element.scrollHeight > element.clientHeight + 8;
    if (cutsOff(element) && overflows) return true;
    const control = element.closest("button, a, [role=radio], [role=checkbox], [role=switch]");
    const { left, right } = control?.getBoundingClientRect() ?? { left: 0, right: innerWidth };
    // A space at the end of a wrapped line hangs a little outside its box.
    return boxesOf(node).some(
      (box) => box.left < Math.max(0, left) - 1 || box.right > Math.min(innerWidth, right) + 5,
    );
  }

  const brokenWord = (node) =>
    [...node.data.matchAll(/[\p{Script=Latin}\p{Script=Cyrillic}]{3,}/gu)].find(
      ({ 0: word, index }) =>
        new Set(boxesOf(node, index, index + word.length).map(({ top }) => Math.round(top / 8)))
          .size > 1,
    );

  const texts = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  while (texts.nextNode()) {
    const node = texts.currentNode;
    if (!/[\p{L}\p{N}]/u.test(node.data) || !isShown(node.parentElement)) continue;
    if (rawKey.test(node.data)) faults.push(`raw key: ${node.data}`);
    if (node.parentElement.closest("[aria-hidden=true], [role=slider]")) continue;
    if (isOnHiddenPage(node.parentElement)) continue;
    if (isClipped(node)) faults.push(`clipped: ${node.data}`);
    else if (brokenWord(node)) faults.push(`broken word: ${node.data}`);
  }

  for (const element of document.querySelectorAll("html, div, [aria-label]")) {
    if (rawKey.test(element.ariaLabel ?? "")) faults.push(`raw key: ${element.ariaLabel}`);
    if (element.scrollWidth <= element.clientWidth + 1 || !isShown(element)) continue;
    const scrolls =
      element === document.documentElement ||
      /auto|scroll/.test(getComputedStyle(element).overflowX);
    if (scrolls && !pagers.includes(element))
      faults.push(`scrolls sideways: ${element.innerText.slice(0, 40)}`);
  }
  return faults;
}

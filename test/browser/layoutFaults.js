// Runs in the page. It lists text that is cut off or overlaps, and controls too small for a thumb.
globalThis.layoutFaults = async (textScale) => {
  const top = document.querySelector('[role="dialog"]') ?? document.body;
  const isText = (element) =>
    [...element.childNodes].some(
      (node) => node.nodeType === Node.TEXT_NODE && /[^\s\ue000-\uf8ff]/.test(node.data),
    );
  const shown = (selector) =>
    [...top.querySelectorAll(selector)].filter((element) => element.checkVisibility());
  const texts = () => shown("*").filter(isText);
  const name = (element) => element.ariaLabel ?? element.textContent.slice(0, 40);

  // A phone scales each text and its line height, and leaves the icons alone.
  const before = [...texts(), ...shown("input")].map((element) => [
    element,
    element.style.fontSize,
    element.style.lineHeight,
  ]);
  for (const [{ style }, size, height] of before) {
    style.fontSize = `${parseFloat(size) * textScale}px`;
    if (height) style.lineHeight = `${parseFloat(height) * textScale}px`;
  }
  if (textScale !== 1) await new Promise((done) => setTimeout(done, 300));

  function scrollerOf(element) {
    const parent = element.parentElement;
    return !parent || /auto|scroll/.test(getComputedStyle(parent).overflow)
      ? parent
      : scrollerOf(parent);
  }
  const items = texts().map((element) => ({
    element,
    box: element.getBoundingClientRect(),
    scroller: scrollerOf(element),
  }));
  const faults = [];

  for (const [index, { element, box, scroller }] of items.entries()) {
    const scrollsSideways = scroller && getComputedStyle(scroller).overflowX !== "hidden";
    const leavesScreen =
      (!scrollsSideways && (box.left < -1 || box.right > innerWidth + 1)) ||
      (!scroller && box.bottom > innerHeight + 1);
    if (leavesScreen || element.scrollWidth > element.clientWidth + 2)
      faults.push(`cut off: ${name(element)}`);

    for (const other of items.slice(index + 1)) {
      if (other.scroller !== scroller || element.contains(other.element)) continue;
      const across = Math.min(box.right, other.box.right) - Math.max(box.left, other.box.left);
      const down = Math.min(box.bottom, other.box.bottom) - Math.max(box.top, other.box.top);
      if (across > 2 && down > 2) faults.push(`overlap: ${name(element)} / ${name(other.element)}`);
    }
  }
  for (const control of shown(
    'button, input, select, [role="tab"], [role="radio"], [role="link"]',
  )) {
    const { width, height } = control.getBoundingClientRect();
    if (Math.min(width, height) < 47.5) faults.push(`too small: ${name(control)}`);
  }

  for (const [{ style }, fontSize, lineHeight] of before)
    Object.assign(style, { fontSize, lineHeight });
  return faults;
};

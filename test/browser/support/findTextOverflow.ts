export interface TextOverflow {
  kind: 'outside container' | 'outside dial' | 'clipped field' | 'split word';
  text: string;
}

/** Runs in the page through `evaluate`, so it must not use outer variables. */
export function findTextOverflow(root: Element): TextOverflow[] {
  const TOLERANCE_PX = 1.5;
  const DIAL_RING_PX = 12;
  // Chinese, Japanese and Korean text may wrap between any two characters.
  const WORD = /[^\s\-–/\u2e80-\ud7af\uff00-\uffef]{2,}/g;

  const isDisplayed = (element: Element) =>
    element.checkVisibility({visibilityProperty: true}) &&
    !element.closest('[role="navigation"][aria-hidden="true"]');

  function getLineBoxes(node: Text, start = 0, end = node.length) {
    const range = new Range();
    range.setStart(node, start);
    range.setEnd(node, end);
    return [...range.getClientRects()].filter(box => box.width > 0);
  }

  /** Excludes spaces, which may hang past the end of a line. */
  const getGlyphBoxes = (node: Text) =>
    [...node.data.matchAll(/\S+/g)].flatMap(({0: glyphs, index}) =>
      getLineBoxes(node, index, index + glyphs.length),
    );

  function isOutsideAncestor(box: DOMRect, element: Element) {
    const centerY = box.top + box.height / 2;
    let scrollsX = false;
    let scrollsY = false;
    for (
      let parent = element;
      parent !== root;
      parent = parent.parentElement!
    ) {
      const {overflowX, overflowY, display} = getComputedStyle(parent);
      const bounds = parent.getBoundingClientRect();
      scrollsX ||= overflowX === 'auto';
      scrollsY ||= overflowY === 'auto';
      const excessX = Math.max(
        bounds.left - box.left,
        box.right - bounds.right,
      );
      const excessY = Math.max(bounds.top - centerY, centerY - bounds.bottom);
      const isOutside =
        (!scrollsX && excessX > TOLERANCE_PX) || (!scrollsY && excessY > 0);
      if (isOutside && display !== 'contents') {
        return true;
      }
    }
    return false;
  }

  function isOutsideDial(box: DOMRect, element: Element) {
    const ring = element.closest('[data-testid="dial"]')?.querySelector('svg');
    if (!ring) {
      return false;
    }
    const {left, top, width} = ring.getBoundingClientRect();
    const radius = width / 2;
    const distanceX = Math.max(
      left + radius - box.left,
      box.right - left - radius,
    );
    // Glyphs occupy about the middle half of their line box.
    const distanceY =
      Math.abs(box.top + box.height / 2 - top - radius) + box.height / 4;
    return Math.hypot(distanceX, distanceY) > radius - DIAL_RING_PX;
  }

  function hasSplitWord(node: Text) {
    return [...node.data.matchAll(WORD)].some(({0: word, index}) => {
      const [first, ...others] = getLineBoxes(node, index, index + word.length);
      return others.some(box => box.top - first!.top > first!.height / 2);
    });
  }

  function getTextOverflowKind(node: Text): TextOverflow['kind'] | null {
    const element = node.parentElement!;
    const boxes = getGlyphBoxes(node);
    if (boxes.some(box => isOutsideAncestor(box, element))) {
      return 'outside container';
    }
    if (boxes.some(box => isOutsideDial(box, element))) {
      return 'outside dial';
    }
    return hasSplitWord(node) ? 'split word' : null;
  }

  function isFieldClipped(field: Element, text: string) {
    const SELECT_ARROW_PX = 20;
    const style = getComputedStyle(field);
    const canvas = new OffscreenCanvas(1, 1).getContext('2d')!;
    canvas.font = `${style.fontSize} ${style.fontFamily}`;
    const paddingPx =
      field instanceof HTMLSelectElement
        ? SELECT_ARROW_PX
        : parseFloat(style.paddingLeft) + parseFloat(style.paddingRight);
    return (
      canvas.measureText(text).width + paddingPx >
      field.clientWidth + TOLERANCE_PX
    );
  }

  const overflows: TextOverflow[] = [];
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode as Text;
    const kind = isDisplayed(node.parentElement!) && getTextOverflowKind(node);
    if (kind) {
      overflows.push({kind, text: node.data});
    }
  }
  for (const field of root.querySelectorAll<
    HTMLInputElement | HTMLSelectElement
  >('input, select')) {
    const text =
      field instanceof HTMLSelectElement
        ? field.selectedOptions[0]!.text
        : field.value || field.placeholder;
    if (isDisplayed(field) && isFieldClipped(field, text)) {
      overflows.push({kind: 'clipped field', text});
    }
  }
  return overflows;
}

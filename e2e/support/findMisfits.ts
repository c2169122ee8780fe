/** Runs in the page, so it can use nothing from outside itself. */
export function findMisfits() {
  const CONTROLS =
    'input, textarea, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch], [role=link]';
  /** An amount, or a word short enough that a line must hold it whole. */
  const UNBREAKABLE = /\$[\d.]+|(?<=^|\s)\p{L}\p{Ll}{1,13}(?=[.,:]?(\s|$))/gu;

  /** Where a line breaks depends on the font, and a desktop's can be far wider than a phone's. */
  function isInRoboto(node: Element) {
    const ROBOTO_WIDTH = 818;
    const canvas = new OffscreenCanvas(1, 1).getContext('2d')!;
    canvas.font = `100px ${getComputedStyle(node).fontFamily}`;
    return (
      Math.abs(canvas.measureText('Suministro normal').width - ROBOTO_WIDTH) < 4
    );
  }

  function splitWords(node: Element) {
    return [...node.childNodes]
      .filter(child => child instanceof Text)
      .flatMap(text =>
        [...text.data.matchAll(UNBREAKABLE)].filter(({ 0: word, index }) => {
          const range = new Range();
          range.setStart(text, index);
          range.setEnd(text, index + word.length);
          const tops = [...range.getClientRects()].map(({ top }) => top);
          return Math.max(...tops) - Math.min(...tops) > 4;
        }),
      )
      .map(([word]) => `split: ${word}`);
  }

  return [...document.querySelectorAll(`${CONTROLS}, [dir=auto]`)].flatMap(
    node => {
      if (
        !node.checkVisibility({ visibilityProperty: true }) ||
        node.closest('[aria-hidden=true]')
      )
        return [];
      const { left, right, width, height } = node.getBoundingClientRect();
      const name = node.ariaLabel ?? node.textContent;
      if (left < -1 || right > innerWidth + 1) return [`sticks out: ${name}`];
      if (node.matches(CONTROLS))
        return Math.min(width, height) < 43.5 ? [`too small: ${name}`] : [];
      if (!isInRoboto(node)) return [];
      if (
        node.scrollWidth > node.clientWidth + 1 ||
        node.scrollHeight > node.clientHeight + 4
      )
        return [`cut off: ${name}`];
      return splitWords(node);
    },
  );
}

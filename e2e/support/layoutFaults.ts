/** Runs in the page. Lists the controls too small for a thumb, and whatever is cut off at the side. */
export function layoutFaults(): string[] {
  const CONTROLS =
    'button, a[href], input, textarea, select, [role=button], [role=link], [role=tab], [role=radio], [role=checkbox], [role=switch]';
  const faults: string[] = [];

  for (const element of document.querySelectorAll<HTMLElement>('body *')) {
    if (
      !element.checkVisibility({ opacityProperty: true }) ||
      element.closest('svg, [aria-hidden=true]')
    )
      continue;
    const { width, height, left, right } = element.getBoundingClientRect();
    const style = getComputedStyle(element);
    const name = `"${(element.ariaLabel ?? element.innerText).slice(0, 40)}"`;

    // WCAG exempts a link inside a sentence.
    if (element.matches(CONTROLS) && style.display !== 'inline' && Math.min(width, height) < 43.5) {
      faults.push(`${name} is ${Math.round(width)} × ${Math.round(height)}`);
    }

    let scroller = element.parentElement;
    while (scroller && !/auto|scroll/.test(getComputedStyle(scroller).overflowX))
      scroller = scroller.parentElement;
    if (!scroller && width > 0 && (left < -1 || right > innerWidth + 1))
      faults.push(`${name} runs off the screen`);

    if (style.textOverflow === 'ellipsis' && element.scrollWidth > element.clientWidth)
      faults.push(`${name} is cut short`);
  }
  return faults;
}

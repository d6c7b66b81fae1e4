/** Runs in the page. Lists targets under 44 pt, and text that overflows the screen or its box. */
export function findLayoutFaults() {
  const faults = [];
  const controlSelector =
    'input, textarea, select, [role=button], [role=tab], [role=radio], [role=switch], [role=slider]';

  if (document.documentElement.scrollWidth > innerWidth)
    faults.push('The page scrolls horizontally');
  for (const element of document.querySelectorAll('#root *')) {
    if (!element.checkVisibility() || element.closest('[aria-hidden=true], [role=img]')) continue;
    const { width, height, left, right } = element.getBoundingClientRect();
    const name = element.getAttribute('aria-label') ?? element.textContent;
    const isControl = element.matches(controlSelector);
    const hasText = [...element.childNodes].some(({ nodeType }) => nodeType === Node.TEXT_NODE);
    const isEllipsized = getComputedStyle(element).textOverflow === 'ellipsis';

    if (isControl && Math.round(Math.min(width, height)) < 44)
      faults.push(`"${name}" is ${width} × ${height}`);
    if ((isControl || hasText) && (left < -1 || right > innerWidth + 1))
      faults.push(`"${name}" extends past the screen`);
    if (hasText && !isControl && !isEllipsized && element.scrollWidth > element.clientWidth + 1) {
      faults.push(`"${name}" overflows its box`);
    }
  }
  return faults;
}

import { data, TOPICS } from './reader.mjs';

export const FIRST_DAY = '2027-03-01T10:00Z';

export const liveIn = (topic) => data(`quotes/${topic}`).filter(({ retired }) => !retired);
export const LIVE = TOPICS.flatMap(liveIn);
export const LONGEST_FIRST = [...LIVE].sort((a, b) => b.textEn.length - a.textEn.length);

/** SQL that gives the first day and those after it these quotes, or the own quote for "mine". */
export function picksSql(quotes) {
  const rows = quotes.map((quote, day) => {
    const ref = quote === 'mine' ? 'user:mine' : `lib:${quote.id}`;
    return `(date('${FIRST_DAY}', '+${day} days'), '${ref}', 1, 1, 0)`;
  });
  return `INSERT INTO daily_pick VALUES ${rows.join(',')};`;
}

/** Runs in the page. Judges the card in view by what is on the screen, and scrolls nothing. */
function inspect() {
  const inView = (selector) =>
    [...document.querySelectorAll(selector)].filter(
      (part) => !part.closest('[aria-hidden="true"]') && part.offsetWidth > 0,
    );
  const byId = (id) => inView(`[data-testid="${id}"]`)[0];
  const box = (part) => part.getBoundingClientRect();
  const scroll = byId('quote-scroll');
  const quote = scroll.querySelector('[style*="text-align"]');
  const credit = scroll.parentElement.nextElementSibling;
  const problems = [];

  const controls = inView('[role="main"] :is([role="button"], [role="checkbox"])');
  const parts = [scroll, ...controls, byId('ad-slot'), byId('tab-today')].filter(Boolean);
  if (!controls.includes(byId('heart'))) problems.push('no heart');
  const nameOf = (part) => part.ariaLabel ?? part.dataset.testid ?? part.textContent;
  for (const part of [...controls, ...credit.querySelectorAll('[style*="text-align"]')]) {
    const { left, right, top, bottom } = box(part);
    const hit = document.elementFromPoint((left + right) / 2, (top + bottom) / 2);
    const onScreen = left >= 0 && top >= 0 && right <= innerWidth && bottom <= innerHeight;
    if (!onScreen || !(part.contains(hit) || hit.contains(part)))
      problems.push(`out of view: ${nameOf(part)}`);
  }
  parts.forEach((part, index) => {
    for (const other of parts.slice(index + 1)) {
      const [a, b] = [box(part), box(other)];
      const across = Math.min(a.right, b.right) - Math.max(a.left, b.left);
      const down = Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top);
      if (across > 0.5 && down > 0.5) problems.push(`${nameOf(part)} overlaps ${nameOf(other)}`);
    }
  });
  if (quote.scrollWidth > quote.clientWidth + 1) problems.push('the quote is wider than its room');

  const lines = [];
  const range = document.createRange();
  let lineTop = -Infinity;
  const fontSize = parseFloat(getComputedStyle(quote).fontSize);
  for (const { segment, index } of new Intl.Segmenter().segment(quote.textContent)) {
    range.setStart(quote.firstChild, index);
    range.setEnd(quote.firstChild, index + segment.length);
    const top = [...range.getClientRects()].at(-1)?.top ?? lineTop;
    if (segment.trim() && top > lineTop + fontSize / 2) {
      lines.push('');
      lineTop = top;
    }
    lines[lines.length - 1] += segment;
  }

  return {
    text: quote.textContent,
    lines,
    fontSize,
    problems,
    whole: scroll.scrollHeight <= scroll.clientHeight + 2,
    fades: Boolean(byId('fade-bottom')),
    banner: Boolean(byId('ad-slot')?.offsetHeight),
  };
}

/** `problems` names whatever is out of view or overlapped; `whole` is false if the words scroll. */
export const layoutOf = (page) => page.evaluate(inspect);

/** Lets the page turn its own days, which is far quicker than Playwright's clock. */
export function installDayTurner(page) {
  return page.addInitScript((firstDay) => {
    const realNow = Date.now;
    let ahead = Date.parse(firstDay) - realNow();
    Date.now = () => realNow() + ahead;
    globalThis.turnDay = (days = 1) =>
      new Promise((resolve) => {
        const date = document.querySelector('[role="heading"]');
        const observer = new MutationObserver(() => resolve(observer.disconnect()));
        observer.observe(date, { characterData: true, childList: true, subtree: true });
        ahead += days * 86_400_000;
        document.dispatchEvent(new Event('visibilitychange'));
      });
  }, FIRST_DAY);
}

/** Today's layout on each of that many days, starting with the one in view. */
export function layoutsOfDays(page, days) {
  return page.evaluate(`(async () => {
    const inspect = ${inspect};
    const layouts = [inspect()];
    while (layouts.length < ${days}) {
      await turnDay();
      layouts.push(inspect());
    }
    return layouts;
  })()`);
}

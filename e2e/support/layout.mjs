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

/** Call before the app opens. Finds Today's store among the bundle's modules, for `layoutsOf`. */
export function exposeTodayStore(page) {
  return page.addInitScript(() => {
    let define;
    const defineAndNote = (factory, id, ...rest) => {
      if (String(factory).includes('"refreshState"'))
        globalThis.todayStore = () => globalThis.__r(id).refreshState;
      define(factory, id, ...rest);
    };
    Object.defineProperty(globalThis, '__d', {
      get: () => define && defineAndNote,
      set: (metros) => (define = metros),
    });
  });
}

/**
 * Today's layout with each of these quotes. They are put straight into its store, since turning a
 * day for each would take an hour over the whole library.
 */
export function layoutsOf(page, quotes) {
  return page.evaluate(`(async () => {
    const inspect = ${inspect};
    const layouts = [];
    for (const id of ${JSON.stringify(quotes.map(({ id }) => id))}) {
      const todayPick = { ref: 'lib:' + id };
      todayStore().setState(({ daily }) => ({ daily: { ...daily, todayPick } }));
      await scheduler.yield();
      layouts.push(inspect());
    }
    return layouts;
  })()`);
}

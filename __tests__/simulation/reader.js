import { draft } from '../support/app';

export const TOPICS = ['hope', 'love', 'work'];

/** Which quote some words are: see `useLibrary`, and `write` below. */
export function quoteIn(text = '') {
  const [, kind, id] = /^(Quote|Own) ([\w-]+)/.exec(text) ?? [];
  return kind && `${kind === 'Own' ? 'user' : 'lib'}:${id}`;
}

/** The reader's own record of what they did, and the pool that the spec makes of it. */
export function createReader(dice, oracle) {
  const library = new Map();
  const own = new Map();
  const [favorites, hidden, retired] = [new Set(), new Set(), new Set()];
  const chosen = { selectedTopicIds: TOPICS, includeUserQuotes: true, drawFrom: 'topics' };
  const sizes = Object.fromEntries(TOPICS.map((topic) => [topic, 0]));
  let written = 0;

  function pool() {
    const allowed = (ref) => !hidden.has(ref) && !retired.has(ref);
    const special = { mine: [...own.keys()], favorites: [...favorites], topics: [] };
    const drawn = special[chosen.drawFrom].filter(allowed);
    if (drawn.length > 0) return drawn;
    return [...library, ...(chosen.includeUserQuotes ? own : [])]
      .filter(([ref, topic]) => allowed(ref) && (!topic || chosen.selectedTopicIds.includes(topic)))
      .map(([ref]) => ref);
  }

  function grow(topic, by) {
    for (let n = 0; n < by; n++) library.set(`lib:${topic}-${sizes[topic]++}`, topic);
  }
  for (const topic of TOPICS) grow(topic, 1 + dice.below(dice.pick([4, 25, 60])));

  async function change(app, settings) {
    if (await app.changeSettings(settings)) Object.assign(chosen, settings);
  }

  const edits = {
    topics: (app) =>
      change(app, { selectedTopicIds: dice.pick([TOPICS, ['hope'], ['love', 'work']]) }),
    ownSwitch: (app) => change(app, { includeUserQuotes: !chosen.includeUserQuotes }),
    source: (app) =>
      change(app, { drawFrom: dice.pick(['topics', 'topics', 'mine', 'favorites']) }),

    async write(app) {
      const id = dice.chance(0.3) && own.size > 0 ? dice.pick([...own.keys()]).slice(5) : written++;
      const topicId = dice.pick([null, ...TOPICS]);
      if (await app.saveOwnQuote(`${id}`, draft(`Own ${id} ${dice.below(99)}`, { topicId })))
        own.set(`user:${id}`, topicId);
    },

    async erase(app) {
      const ref = dice.pick([...own.keys()]);
      if (!ref || !(await app.removeOwnQuote(ref.slice(5)))) return;
      own.delete(ref);
      favorites.delete(ref);
      oracle.withdraw(ref);
    },

    async heart(app) {
      const ref = dice.pick([...library.keys(), ...own.keys()]);
      if (await app.favorite(ref)) favorites.add(ref);
    },

    async hide(app) {
      const ref = dice.chance(0.6) ? app.todayRef() : dice.pick([...library.keys()]);
      if (!library.has(ref) || !(await app.hide(ref))) return;
      hidden.add(ref);
      oracle.withdraw(ref);
    },

    async bringBack(app) {
      const ref = dice.pick([...hidden]);
      if (ref && (await app.unhide(ref))) hidden.delete(ref);
    },
  };

  return {
    pool,

    async edit(app) {
      const name = dice.pick(Object.keys(edits));
      await app.did(edits[name](app));
      return name;
    },

    updateLibrary() {
      grow(dice.pick(TOPICS), dice.below(4));
      retired.add(dice.pick([...library.keys()]));
    },

    installLibrary(app) {
      app.useLibrary(sizes);
      for (const ref of retired) app.LIBRARY.get(ref).retired = true;
    },

    /** What the stores must hold, in the form of `storedIn`. */
    stored: () => [[...own.keys()], [...favorites], [...hidden]].map((refs) => refs.sort()),
  };
}

export const storedIn = (app) =>
  [app.useOwnQuotes, app.useFavorites, app.useHidden].map((store) =>
    [...store.getState().keys()].sort(),
  );

import { dismissMessage, showMessage, useOverlays } from '@/store/overlays';

const shown = () => useOverlays.getState().message;
let undone;
const offerUndo = (key, what) => showMessage(key, () => undone.push(what));

function undo() {
  const message = shown();
  dismissMessage(message);
  message.undo();
}

beforeEach(() => {
  undone = [];
  useOverlays.setState(useOverlays.getInitialState());
});

test('Taps: two changes of one kind are both undone, the later first', () => {
  offerUndo('hidden.done', 'first');
  offerUndo('hidden.done', 'second');
  expect(shown().count).toBe(2);
  undo();
  expect([undone, shown()]).toEqual([['second', 'first'], null]);
});

test('Taps: an Undo that another message covers gets its turn again, and a plain message does not', () => {
  offerUndo('favorites.removed', 'favorite');
  showMessage('share.copied');
  offerUndo('reminders.removed', 'reminder');
  undo();
  expect([undone, shown().key]).toEqual([['reminder'], 'favorites.removed']);
  undo();
  expect([undone, shown()]).toEqual([['reminder', 'favorite'], null]);
});

test('an Undo that has run out is not joined to a later one', () => {
  offerUndo('favorites.removed', 'old');
  dismissMessage(shown());
  offerUndo('favorites.removed', 'new');
  undo();
  expect(undone).toEqual(['new']);
});

test('every covered Undo comes back in turn, and a plain message does not', () => {
  offerUndo('favorites.removed', 'favorite');
  offerUndo('hidden.done', 'hidden');
  showMessage('hidden.done');
  offerUndo('reminders.removed', 'reminder');
  for (let turn = 0; turn < 3; turn++) undo();
  expect([undone, shown()]).toEqual([['reminder', 'hidden', 'favorite'], null]);
});

test('a repeated message is a new toast, which the end of the old one does not close', () => {
  showMessage('share.copied');
  const old = shown();
  showMessage('share.copied');
  dismissMessage(old);
  expect(shown()).toMatchObject({ key: 'share.copied' });
  expect(shown().id).not.toBe(old.id);
});

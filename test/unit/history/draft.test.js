import { createDraft } from '../../../services/draft';
import { createTestAppState } from '../../standins/appState';
import { createTestClock } from '../../standins/clock';

function openDraft() {
  const parts = { clock: createTestClock(), appState: createTestAppState() };
  const saved = [];
  const draft = createDraft({ ...parts, save: (text) => saved.push(text) });
  return { ...parts, saved, draft, leaveScreen: draft.guard() };
}

test('saves once at a lull, and leaves the text being typed as it is', async () => {
  const { draft, clock, saved } = openDraft();
  for (const text of ['A', 'Ar', 'Art', 'Art ']) {
    draft.type(text);
    await clock.advance(300);
  }
  await clock.advance(1000);
  expect(saved).toEqual(['Art ']);
  expect(draft.state.getState().text).toBe('Art ');
});

test.each([
  ['the field', ({ draft }) => draft.finish()],
  ['the screen', ({ leaveScreen }) => leaveScreen()],
  ['the app', ({ appState }) => appState.set('inactive')],
])('saves at once on leaving %s, even a text that was cleared', (_, leave) => {
  const open = openDraft();
  open.draft.type('');
  leave(open);
  expect(open.saved).toEqual(['']);
  expect(open.clock.pending()).toBe(0);
});

test('saves nothing that was not typed, and stops watching once the screen is left', () => {
  const { appState, leaveScreen, saved } = openDraft();
  appState.set('background');
  leaveScreen();
  expect(saved).toEqual([]);
  expect(appState.isWatched()).toBe(false);
});

test('shows the stored value again once saved, unless the typing has gone on', async () => {
  const { draft } = openDraft();
  draft.type('Art');
  const finishing = draft.finish();
  draft.type('Art history');
  await finishing;
  expect(draft.state.getState().text).toBe('Art history');
  await draft.finish();
  expect(draft.state.getState().text).toBeNull();
});

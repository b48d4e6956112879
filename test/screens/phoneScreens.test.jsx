import { isIos } from './nativeSide';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import { HOUR } from '../../constants/limits';
import { createNotices } from '../../services/notices';
import { createSessionRepository } from '../../services/storage/sessionRepository';
import { newSession } from '../../utils/session';
import { createTestClock } from '../standins/clock';
import { openApp, press } from './phoneApp';

const everyView = () => screen.UNSAFE_root.findAll(({ type }) => typeof type === 'string');

const HOLDS_TEXT = /Text|TSpan/;

// A browser forgives both. A phone refuses bare text, and iOS freezes when two modals close together.
function expectFitForPhone() {
  const views = everyView();
  const bare = views.flatMap(({ type, children }) => (HOLDS_TEXT.test(type) ? [] : children));
  expect(bare.filter((child) => typeof child === 'string')).toEqual([]);
  expect(views.filter(({ type }) => type === 'Modal').length).toBeLessThan(2);
}

async function visit(...names) {
  for (const name of names) {
    const isTab = !isIos && ['Session', 'History', 'Settings'].includes(name);
    await press(name, isTab ? 'tab' : 'button');
    expectFitForPhone();
  }
}

async function storeKilledSession() {
  const parts = { store: AsyncStorage, notices: createNotices(), clock: createTestClock() };
  const repository = createSessionRepository(parts);
  const startedAt = new Date(2027, 0, 7, 9).getTime();
  await repository.load();
  await repository.save(
    newSession({
      id: 'killed',
      subject: 'Biology',
      status: 'recording',
      startedAt,
      lastAliveAt: startedAt + HOUR,
    }),
  );
}

test('shows recovery, History and Settings with no bare text, second modal or warning', async () => {
  const complaints = ['warn', 'error'].map((level) => jest.spyOn(console, level));
  await storeKilledSession();
  await openApp();
  expect(everyView().filter(({ type }) => type === 'Modal')).toHaveLength(1);

  await visit('I studied until…', 'Save', 'Add session');
  fireEvent.changeText(screen.getByLabelText('Note'), 'Past paper');
  await visit('Close', 'Discard', 'Choose a day', 'Close', 'Progress', 'Back');
  await visit('Rename or merge', 'Rename Biology', 'Close', 'Back');
  await visit(/^Biology, /, 'Change the end', 'Close', 'Delete', 'Delete session');
  await visit('Settings');
  expect(screen.getByLabelText('Delete all videos (keep history)')).toBeDisabled();
  await visit('Session');

  for (const complaint of complaints) expect(complaint).not.toHaveBeenCalled();
});

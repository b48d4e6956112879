import { createStore } from 'zustand/vanilla';
import { appState as pageState } from '../../services/device/appState';
import { createClock } from '../../services/device/clock';

/** The make-believe phone. The controls change it, and the stand-ins below report it. */
export const phone = createStore(() => ({
  /** Why the app is not in front: 'lock', 'call', 'switch' or null. */
  away: null,
  pageVisible: pageState.current() === 'active',
  cameraTaken: false,
  cameraMounted: false,
  /** Set by hand, in place of the browser's own permission. */
  permission: null,
  hot: false,
  power: { level: 0.8, charging: false },
  clockShiftMs: 0,
  textScale: 1,
  sideways: false,
  notch: false,
  awake: false,
  dim: false,
  settingsOpened: 0,
}));

pageState.subscribe((state) => phone.setState({ pageVisible: state === 'active' }));

/** Calls `listener` with `read(phone)` whenever that changes. */
const watchPhone = (read, listener) =>
  phone.subscribe((now, before) => read(now) !== read(before) && listener(read(now)));

export const clock = createClock({
  now: () => Date.now() + phone.getState().clockShiftMs,
  monotonic: () => Date.now(),
  // A message, unlike a timer, still arrives while a test has frozen the page's clock.
  breathe: () =>
    new Promise((resolve) => {
      const { port1, port2 } = new MessageChannel();
      port1.onmessage = () => resolve(port1.close());
      port2.postMessage(null);
    }),
});

const stateOf = ({ away, pageVisible }) => (away || !pageVisible ? 'background' : 'active');

export const appState = {
  current: () => stateOf(phone.getState()),
  subscribe: (listener) => watchPhone(stateOf, listener),
};

const SIGNALS = {
  lock: ({ away }) => away === 'lock',
  call: ({ away }) => away === 'call',
  heat: ({ hot }) => hot,
  // As on an iPhone, only a camera view that exists hears of the loss.
  camera_taken: ({ cameraTaken, cameraMounted }) => cameraTaken && cameraMounted,
};

export const signals = {
  flush() {},
  watch(listener) {
    const stops = Object.entries(SIGNALS).map(([kind, read]) => {
      const report = (on) => listener({ kind, on, at: clock.monotonic() });
      if (read(phone.getState())) report(true);
      return watchPhone(read, report);
    });
    return () => stops.forEach((stop) => stop());
  },
};

export const battery = { read: async () => phone.getState().power };

export const display = {
  keepAwake: async (awake) => phone.setState({ awake }),
  dim: async (dim) => phone.setState({ dim }),
};

export const links = {
  openSettings: async () => phone.setState((s) => ({ settingsOpened: s.settingsOpened + 1 })),
};

import { isIos, phone } from '../nativeSide';

import fc from 'fast-check';
import { display } from '../../../services/device/display';
import '../../seed';

const OWN = 0.7;

const settle = () => new Promise((resolve) => setTimeout(resolve));
const isDim = () => phone.brightness() < 0.1;

async function become(...states) {
  states.forEach((state) => phone.setAppState(state));
  await settle();
}

beforeEach(async () => {
  await become('active');
  await Promise.all([display.dim(false), display.keepAwake(false)]);
  phone.systemBrightness = OWN;
});

test('dims, and gives back the same level however often it was dimmed', async () => {
  await display.dim(true);
  await display.dim(true);
  expect(isDim()).toBe(true);
  await display.dim(false);
  expect(phone.brightness()).toBe(OWN);
});

test('gives the brightness back on leaving, and dims again on return', async () => {
  await display.dim(true);
  await become(isIos ? 'inactive' : 'background');
  expect(phone.brightness()).toBe(OWN);
  await become('active');
  expect(isDim()).toBe(true);
});

test('keeps a level that the student chose while away', async () => {
  await display.dim(true);
  await become('inactive');
  phone.systemBrightness = 0.4;
  await become('active');
  await display.dim(false);
  expect(phone.brightness()).toBe(0.4);
});

test('still gives the brightness back when the app left too fast to do so', async () => {
  await display.dim(true);
  await become('inactive', 'background');
  await become('active');
  await display.dim(false);
  expect(phone.brightness()).toBe(OWN);
});

test('gives the brightness back after any run of toggles, departures and returns', async () => {
  const steps = fc.array(fc.constantFrom(true, false, 'active', 'inactive', 'background', null));
  const endsBright = fc.asyncProperty(steps, async (run) => {
    for (const step of run) {
      if (step === null) await settle();
      else if (typeof step === 'boolean') display.dim(step);
      else phone.setAppState(step);
      await Promise.resolve();
    }
    display.dim(false);
    await become('active');
    expect(phone.brightness()).toBe(OWN);
  });
  await fc.assert(endsBright, { numRuns: 300 });
});

test('keeps the screen awake in a window that was made anew while the app was away', async () => {
  await display.keepAwake(true);
  await become('background');
  phone.isKeptAwake = false;
  await become('active');
  expect(phone.isKeptAwake).toBe(true);
  await display.keepAwake(false);
  expect(phone.isKeptAwake).toBe(false);
});

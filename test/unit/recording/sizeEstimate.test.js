import { SECOND } from '../../../constants/limits';
import { startPhone } from './phone';

async function film(frames, frameBytes, store) {
  const phone = await startPhone({ store, intervalSec: 1, encoder: { frameBytes } });
  await phone.wait((frames - 1) * SECOND);
  await phone.end();
  return { store: phone.store, ...(await phone.repository.getSettings()) };
}

// Each frame has about 100 bytes of boxes around it. The file's fixed part is 519 KB at 1 s.
const expectNear = (estimate, bytes) => expect(Math.abs(estimate - bytes - 100)).toBeLessThan(50);

test('the size estimate is weighted by frames and leaves out the fixed overhead', async () => {
  const first = await film(30, 10_000);
  expectNear(first.bytesPerFrameEstimate, 10_000);
  const second = await film(90, 2000, first.store);
  expectNear(second.bytesPerFrameEstimate, 4000);
});

test('the size estimate ignores a clip under 30 frames', async () => {
  expect((await film(29, 50_000)).bytesPerFrameEstimate).toBe(14_400);
});

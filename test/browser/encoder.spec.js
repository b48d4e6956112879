import { codedError } from '../../modules/timelapse/src/errors';
import { PACKET_CONTRACT, PICTURE_CONTRACT } from '../support/encoderContract';
import { expect, test } from './support/app';

/** The page's encoder, callable from here. An error loses its code on the way, so that is sent alone. */
function encoderIn(page) {
  const remote =
    (name) =>
    async (...args) => {
      const { result, code } = await page.evaluate(
        ([call, given]) =>
          window.deskreel.services.encoder[call](...given).then(
            (answer) => ({ result: answer }),
            (error) => ({ code: error.code ?? error.message }),
          ),
        [name, args],
      );
      if (code) throw codedError(code, `${name} failed with ${code}.`);
      return result;
    };
  const names = ['measure', 'start', 'encode', 'stop', 'thumbnail'];
  return Object.fromEntries(names.map((name) => [name, remote(name)]));
}

test('the dev encoder keeps the encoder contract while timers are frozen', async ({
  app,
  page,
}) => {
  await app.open();
  for (const [promise, check] of Object.entries({ ...PACKET_CONTRACT, ...PICTURE_CONTRACT })) {
    await test.step(promise, () => check(encoderIn(page), expect));
  }
});

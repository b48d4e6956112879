import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { ffmpeg } from '../../support/ffmpeg';
import { test as base } from './app';
import { launchOptions } from './chromium';

/** Tests in which expo-camera itself films, through a webcam that plays busy 720p footage. */
export const test = base.extend({
  permissions: [['camera'], { scope: 'test' }],
  launchOptions: [
    async ({}, provide) => {
      const folder = mkdtempSync(path.join(tmpdir(), 'deskreel-'));
      const footage = path.join(folder, 'busy.y4m');
      ffmpeg([
        ['-f', 'lavfi', '-i', 'testsrc2=size=1280x720:rate=20:duration=3'],
        ['-vf', 'noise=alls=8:allf=t', '-pix_fmt', 'yuv420p', footage],
      ]);
      await provide(
        launchOptions([
          '--use-fake-device-for-media-stream',
          `--use-file-for-fake-video-capture=${footage}`,
        ]),
      );
      rmSync(folder, { recursive: true });
    },
    { scope: 'worker' },
  ],
});

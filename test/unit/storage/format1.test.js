import { readFileSync } from 'node:fs';
import { frameTime } from '../../../utils/anchors';
import values from '../../fixtures/format-1/store.json';
import { createMemoryStore } from '../../standins/store';
import { launch } from './storage';

// Students' phones hold data like these fixtures. Never write them again, nor loosen this test.

const START = Date.UTC(2026, 11, 1, 9);

async function expectWhole({ repository, shown }) {
  await repository.loadAll();
  const { sessions, settings } = repository.state.getState();
  expect(sessions.map(({ studiedMs }) => studiedMs / 60_000)).toEqual([
    ...Array(20).fill(60),
    ...[50, 120, 50],
  ]);
  expect(await repository.get('filmed')).toMatchObject({
    subject: '한국사 📚',
    note: 'Chapter 3\n“Joseon”',
    startedAt: START,
    endedAt: START + 3_600_000,
    pausedMs: 600_000,
    pauseStartedAt: null,
    status: 'completed',
    videoEnabled: true,
    intervalSec: 5,
    camera: 'front',
    frameCount: 599,
    videoPath: 'videos/filmed.mp4',
    videoBytes: 8_640_000,
    videoDurationSec: 19.97,
    thumbnailPath: 'videos/filmed.jpg',
    landscape: true,
    clockInClip: true,
    clockOffsetMs: -3_600_000,
    origin: 'timed',
    edited: false,
    lastAliveAt: START + 3_600_000,
  });
  expect(await repository.get('manual-1')).toMatchObject({
    note: '',
    pausedMs: 0,
    frameCount: 0,
    videoPath: null,
    videoBytes: 0,
    videoDurationSec: 0,
    thumbnailPath: null,
    landscape: false,
    clockInClip: false,
    clockOffsetMs: 0,
    origin: 'manual',
    edited: true,
  });
  expect(await repository.get('imported')).toMatchObject({ origin: 'imported', pausedMs: 300_000 });
  expect(await repository.get('gappy')).toMatchObject({ subject: '', status: 'interrupted' });
  expect(await repository.getGaps('gappy')).toHaveLength(101);
  expect(await repository.getGaps('filmed')).toMatchObject([
    { startedAt: START + 1_200_000, endedAt: START + 1_800_000, reason: 'user_pause' },
  ]);
  const anchors = await repository.getAnchors('filmed');
  expect([3, 300].map((frame) => frameTime(anchors, frame) - START)).toEqual([20_000, 1_805_000]);
  expect(settings).toMatchObject({
    intervalSec: 5,
    defaultCamera: 'front',
    bytesPerFrameEstimate: 14_424.04,
    estimateFrames: 599,
    clockInClip: true,
    timerOnly: true,
    autoDim: false,
    dailyGoalMin: 120,
    weekStart: 0,
    dayEndHour: 4,
  });
  expect(shown()).toEqual([]);
}

test('a store of format version 1 opens whole, with its running session', async () => {
  const texts = Object.entries(values).map(([key, value]) => [key, JSON.stringify(value)]);
  const app = await launch({ store: createMemoryStore(texts) });
  expect(app.repository.unfinished()).toMatchObject([
    { id: 'running', status: 'paused', endedAt: null, pauseStartedAt: Date.UTC(2027, 0, 7, 8, 59) },
  ]);
  expect(await app.repository.getGaps('running')).toMatchObject([{ endedAt: null }]);
  expect(await app.repository.getAnchorTail('running')).toHaveLength(1);
  await expectWhole(app);
});

test('a backup of format version 1 restores whole', async () => {
  const app = await launch();
  const text = readFileSync(`${__dirname}/../../fixtures/format-1/backup.json`, 'utf8');
  await app.backup.restore(await app.backup.preview(text));
  await expectWhole(await app.relaunch());
});

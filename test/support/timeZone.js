import { runInThisContext } from 'node:vm';

// Jest hands each test a copy of the environment, and only the real one sets Node's time zone.
const { env } = runInThisContext('process');

/** Runs `work` as on a phone in an IANA time `zone`, and resolves to its result. */
export async function inTimeZone(zone, work) {
  const before = env.TZ;
  env.TZ = zone;
  try {
    return await work();
  } finally {
    if (before === undefined) delete env.TZ;
    else env.TZ = before;
  }
}

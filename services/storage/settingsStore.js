import * as v from 'valibot';
import { DEFAULT_SETTINGS } from '../../constants/settings';
import { Refusal } from '../../utils/refusal';
import { Settings } from './schema';

const KEY = 'settings';

/** The key `settings`. It holds only what has been set, so a restore can tell what has not. */
export function createSettingsStore({ guarded, writes, state, onChange }) {
  let stored = { failed: true };
  let restored = {};
  let changed = {};

  const chosen = () => ({ ...restored, ...stored.value, ...changed });
  const publish = () => state.setState({ settings: { ...DEFAULT_SETTINGS, ...chosen() } });

  async function load() {
    if (!stored.failed) return;
    [stored] = await guarded.read([KEY]);
    if (stored.value) publish();
    // Writing sets the damage aside, so that it is not reported at every launch.
    if (stored.damaged) writes.write([write]);
  }

  async function write() {
    await load();
    if (stored.failed) throw new Error('The settings cannot be written until they are read.');
    if (!stored.newer) await guarded.write([[KEY, chosen()]]);
  }

  function apply() {
    publish();
    onChange();
    return writes.write([write]);
  }

  return {
    chosen,
    load: () => writes.inTurn(load),

    async save(changes) {
      const { success, output, issues } = v.safeParse(Settings, changes);
      if (!success) throw new Refusal(issues[0].message);
      changed = { ...changed, ...output };
      return apply();
    },

    async restore(settings) {
      if (Object.keys(settings).every((name) => name in chosen())) return true;
      restored = { ...settings, ...restored };
      return apply();
    },
  };
}

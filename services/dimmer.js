import { createStore } from 'zustand/vanilla';
import { MINUTE } from '../constants/limits';

/**
 * Decides when the screen is dim: while the student holds it so with the toggle, or after a minute
 * without a touch. `drift` counts dim minutes, by which the picture moves against burn-in.
 */
export function createDimmer({ clock, display }) {
  const state = createStore(() => ({ held: false, dimmed: false, drift: 0 }));
  let allowed = { byHand: false, byItself: false };
  let cancel = null;

  function update({ idle = false, ...changes }) {
    const { held, drift } = { ...state.getState(), ...changes };
    const dimmed = (allowed.byHand && held) || (allowed.byItself && idle);
    if (dimmed !== state.getState().dimmed) display.dim(dimmed);
    state.setState({ held, dimmed, drift });

    cancel?.();
    const minuteOver = () => update({ idle: true, drift: drift + (dimmed ? 1 : 0) });
    cancel = dimmed || allowed.byItself ? clock.after(MINUTE, minuteOver) : null;
  }

  return {
    state,
    /** Recording says which kinds of Dim it can take just now. */
    allow(kinds) {
      allowed = kinds;
      update({});
    },
    hold: (held) => update({ held }),
    touch: () => update({}),
  };
}

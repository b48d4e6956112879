import { useState } from 'react';
import { createPortal } from 'react-dom';
import { useStore } from 'zustand';
import { HOUR, MB } from '../constants/limits';
import { phone } from './standins/phone';
import { useWideWindow } from './usePhoneFrame';

/** Each button's words, and the control that it calls with its arguments. */
const GROUPS = {
  Foreground: {
    Lock: ['leave', 'lock'],
    Call: ['leave', 'call'],
    'Switch app': ['leave', 'switch'],
    Return: ['comeBack'],
  },
  Camera: {
    Take: ['takeCamera'],
    Release: ['releaseCamera'],
    Forbid: ['setCameraPermission', 'denied'],
    Permit: ['setCameraPermission', null],
  },
  'Wall clock': { '−1 h': ['shiftClock', -HOUR], '+1 h': ['shiftClock', HOUR] },
  Disk: {
    Full: ['setFreeBytes', 0],
    Low: ['setFreeBytes', 40 * MB],
    Plenty: ['setFreeBytes', 64_000 * MB],
  },
  'Battery and heat': {
    Drain: ['setBattery', 0.04, false],
    Charge: ['setBattery', 0.8, true],
    Hot: ['setHot', true],
    Cool: ['setHot', false],
  },
  Screen: {
    Turn: ['turn'],
    Notch: ['toggleNotch'],
    'Text ×1': ['setTextScale', 1],
    'Text ×2': ['setTextScale', 2],
  },
  'Sample data': { '+200': ['seedHistory', 200], '+5,000': ['seedHistory', 5000] },
};

/** Plays the phone's part: beside the app on a wide window, and folded away on a narrow one. */
export function Panel({ controls }) {
  const wide = useWideWindow();
  const [unfolded, setUnfolded] = useState(wide);
  return createPortal(
    <details className="panel" open={wide} onToggle={(event) => setUnfolded(event.target.open)}>
      <summary>Phone controls</summary>
      {unfolded && <Buttons controls={controls} />}
      {unfolded && <Status />}
    </details>,
    document.body,
  );
}

function Buttons({ controls }) {
  return Object.entries(GROUPS).map(([legend, buttons]) => (
    <fieldset key={legend}>
      <legend>{legend}</legend>
      {Object.entries(buttons).map(([words, [name, ...values]]) => (
        <button key={words} onClick={() => controls[name](...values)}>
          {words}
        </button>
      ))}
    </fieldset>
  ));
}

function Status() {
  const { away, cameraMounted, awake, dim, settingsOpened } = useStore(phone);
  const facts = [
    away ? `Away (${away})` : 'In front',
    cameraMounted && 'lens on',
    awake && 'kept awake',
    dim && 'brightness low',
    settingsOpened > 0 && `system page opened ×${settingsOpened}`,
  ];
  return <p>{facts.filter(Boolean).join(', ')}</p>;
}

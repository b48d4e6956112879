import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useForeground } from '../../../context/foreground';
import { useServices } from '../../../context/services';
import { useSettings } from '../../../context/settings';

/** Lets the screen dim while Recording is in front. The toggle ends with the session. */
export function useDim(dialogOpen) {
  const { dimmer } = useServices();
  const [{ autoDim }] = useSettings();
  const foreground = useForeground();
  const inFront = useIsFocused() && foreground;

  useEffect(() => {
    dimmer.allow({ byHand: inFront, byItself: inFront && autoDim && !dialogOpen });
  }, [dimmer, inFront, autoDim, dialogOpen]);

  useEffect(
    () => () => {
      dimmer.allow({ byHand: false, byItself: false });
      dimmer.hold(false);
    },
    [dimmer],
  );

  const held = useStore(dimmer.state, (s) => s.held);
  const dimmed = useStore(dimmer.state, (s) => s.dimmed);
  return { held, dimmed, toggle: () => dimmer.hold(!held) };
}

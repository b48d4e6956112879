import Ionicons from '@expo/vector-icons/Ionicons';
import { usePalette } from '../context/palette';

/** Decoration: the words beside an icon, or its button's label, carry the meaning. */
export function Icon({ name, size = 20, color = 'accent' }) {
  return <Ionicons name={name} size={size} color={usePalette()[color]} aria-hidden />;
}

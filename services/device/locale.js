import { getCalendars } from 'expo-localization';
import { appState } from './appState';

const ask = () => getCalendars()[0].uses24hourClock ?? true;

// Asking is too slow for every render, and the setting can change only while the app is away.
let uses24HourClock = ask();
appState.subscribe(() => (uses24HourClock = ask()));

export const locale = { uses24HourClock: () => uses24HourClock };

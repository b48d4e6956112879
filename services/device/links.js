import { openSettings } from 'expo-linking';

export const links = { openSettings };

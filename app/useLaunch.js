import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useState } from 'react';

// Each font comes from its own path: the packages' indexes would bundle every weight and icon set.
const FONT_FILES = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  ...Ionicons.font,
};

SplashScreen.preventAutoHideAsync();

/** Holds the splash until the first screen can be drawn whole. */
export function useLaunch(services) {
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const [launched, setLaunched] = useState(false);
  const ready = launched && (fontsLoaded || Boolean(fontError));

  useEffect(() => {
    services.launch().finally(() => setLaunched(true));
  }, [services]);

  useEffect(() => {
    if (!ready) return;
    SplashScreen.hide();
    services.catchUp();
  }, [ready, services]);

  return ready;
}

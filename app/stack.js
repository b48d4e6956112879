import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useReducedMotion } from 'react-native-reanimated';

export const Stack = createNativeStackNavigator();

/** Screens draw their own titles. */
export const useStackOptions = () => ({
  headerShown: false,
  animation: useReducedMotion() ? 'none' : 'default',
});

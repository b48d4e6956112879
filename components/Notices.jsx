import { useIsFocused } from '@react-navigation/native';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { NOTICES } from '../constants/notices';
import { SPACE } from '../constants/theme';
import { useServices } from '../context/services';
import { useViewport } from '../context/viewport';
import { Banner } from './Banner';
import { SafetyCopyOffer } from './SafetyCopyOffer';

/** The app's notices, at the top of whichever screen is in front. */
export function Notices() {
  const { notices } = useServices();
  const kinds = useStore(notices.state, (s) => s.kinds);
  const { height } = useViewport();
  if (!useIsFocused() || kinds.length === 0) return null;
  return (
    <ScrollView style={{ maxHeight: height * 0.4 }} contentContainerStyle={styles.notices}>
      {kinds.map((kind) => (
        <Banner key={kind} {...NOTICES[kind]} onDismiss={() => notices.dismiss(kind)}>
          {kind === 'safety_copy' && <SafetyCopyOffer />}
        </Banner>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ notices: { gap: SPACE.sm, paddingVertical: SPACE.sm } });

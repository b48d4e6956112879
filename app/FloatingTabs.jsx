import { Platform, View } from 'react-native';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { RunningTime } from '../components/RunningTime';
import { Tappable } from '../components/Tappable';
import { CORNER, SPACE } from '../constants/theme';
import { useKeyboardOpen } from '../context/keyboard';
import { themedStyles } from '../context/palette';
import { useRecorder } from '../context/recording';
import { useViewport } from '../context/viewport';

const TABS = {
  SessionTab: { label: 'Session', icon: 'timer' },
  HistoryTab: { label: 'History', icon: 'calendar' },
  SettingsTab: { label: 'Settings', icon: 'settings' },
};

// VoiceOver has no trait for a tab, and reads one as plain text.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

// As in the phones' own tab bars, the labels barely grow with the text size.
const MOST_SCALE = 1.2;

export function FloatingTabs({ state, navigation }) {
  const styles = useStyles();
  const { tabBar, landscape } = useViewport();
  const running = useRecorder((s) => s.session !== null);
  if (useKeyboardOpen()) return null;

  function open(route, selected) {
    // A stack hears this too, and goes back to its first screen when its tab is pressed again.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!selected) navigation.navigate(route.name);
  }

  return (
    <View role="tablist" style={[styles.bar, tabBar]}>
      {state.routes.map((route, index) => {
        const { label, icon } = TABS[route.name];
        const selected = index === state.index;
        return (
          <Tappable
            key={route.key}
            role={TAB_ROLE}
            aria-label={label}
            aria-selected={selected}
            onPress={() => open(route, selected)}
            style={[styles.tab, landscape && styles.flat]}
          >
            {running && route.name === 'SessionTab' ? (
              <RunningTime
                weight="bold"
                color="accentText"
                mostScale={MOST_SCALE}
                style={styles.time}
              />
            ) : (
              <Icon
                name={selected ? icon : `${icon}-outline`}
                size={23}
                color={selected ? 'accent' : 'quiet'}
              />
            )}
            <AppText
              variant="small"
              weight={selected ? 'bold' : 'medium'}
              color={selected ? 'accentText' : 'quiet'}
              mostScale={MOST_SCALE}
            >
              {label}
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  bar: {
    position: 'absolute',
    alignSelf: 'center',
    flexDirection: 'row',
    width: '88%',
    maxWidth: 440,
    paddingHorizontal: SPACE.sm,
    borderRadius: CORNER.pill,
    backgroundColor: palette.card,
    boxShadow: palette.floatShadow,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 1 },
  flat: { flexDirection: 'row', gap: SPACE.sm },
  time: { lineHeight: 25 },
}));

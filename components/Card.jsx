import { View } from 'react-native';
import { CORNER, SPACE } from '../constants/theme';
import { OnCardContext, themedStyles } from '../context/palette';

export function Card({ style, ...props }) {
  const styles = useStyles();
  return (
    <OnCardContext value>
      <View style={[styles.card, style]} {...props} />
    </OnCardContext>
  );
}

const useStyles = themedStyles((palette) => ({
  card: {
    backgroundColor: palette.card,
    borderRadius: CORNER.card,
    boxShadow: palette.cardShadow,
    padding: SPACE.lg,
    gap: SPACE.md,
  },
}));

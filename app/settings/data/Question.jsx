import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Group } from '../../../components/Group';
import { SPACE } from '../../../constants/theme';
import { useAnnouncement } from '../../../context/announcement';
import { ChoiceRow } from './ChoiceRow';

/** Asks how a cell is meant, and shows what it becomes under each answer. */
export function Question({ question: { title, evidence, options, answer }, onAnswer }) {
  useAnnouncement(title);
  return (
    <View style={styles.question}>
      <View style={styles.words}>
        <AppText variant="heading" role="heading" aria-level={3}>
          {title}
        </AppText>
        <AppText variant="detail" color="quiet">
          {evidence}
        </AppText>
      </View>
      <View role="radiogroup" aria-label={title}>
        <Group>
          {options.map((option) => (
            <ChoiceRow
              key={option.answer}
              role="radio"
              label={option.label}
              detail={option.example}
              chosen={option.answer === answer}
              onPress={() => onAnswer(option.answer)}
            />
          ))}
        </Group>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  question: { gap: SPACE.sm },
  words: { gap: 2, paddingHorizontal: SPACE.xs },
});

import { StyleSheet } from 'react-native';
import AppText from '@/components/AppText';
import Card from '@/components/Card';
import TextField from '@/components/TextField';
import { SPACING } from '@/constants/theme';
import { MAX_TEXT_ANSWER_LENGTH } from '@/utils/domain/evaluations';
import OptionGroup from './OptionGroup';

function TextAnswer({ label, answer, isReadOnly, onChange }) {
  const text = typeof answer === 'string' ? answer : '';
  if (isReadOnly) return <AppText color={text ? 'text' : 'textSecondary'}>{text || 'No answer'}</AppText>;
  return (
    <>
      <TextField
        label={label}
        isLabelHidden
        multiline
        maxLength={MAX_TEXT_ANSWER_LENGTH}
        value={text}
        onChangeText={onChange}
      />
      <AppText variant="caption" color="textSecondary" style={styles.counter}>
        {text.length.toLocaleString('en')} / {MAX_TEXT_ANSWER_LENGTH.toLocaleString('en')}
      </AppText>
    </>
  );
}

export default function QuestionCard({ ref, caption, question, ...answerProps }) {
  const Answer = question.type === 'text' ? TextAnswer : OptionGroup;
  const label = question.required ? `${question.label} (required)` : undefined;
  return (
    <Card ref={ref} style={styles.card}>
      {caption && (
        <AppText variant="caption" color="textSecondary">
          {caption}
        </AppText>
      )}
      <AppText role="heading" aria-level={2} aria-label={label} variant="heading">
        {question.label}
        {question.required && ' *'}
      </AppText>
      <Answer question={question} label={question.label} {...answerProps} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  counter: { textAlign: 'right' },
});

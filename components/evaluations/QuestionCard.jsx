import { StyleSheet } from 'react-native';
import AppText from '@/components/AppText';
import Card from '@/components/Card';
import TextField from '@/components/TextField';
import { SPACING } from '@/constants/theme';
import { useTranslation } from '@/hooks/useTranslation';
import { MAX_TEXT_ANSWER_LENGTH } from '@/utils/domain/evaluations';
import OptionGroup from './OptionGroup';

function TextAnswer({ label, answer, isReadOnly, onChange }) {
  const { t, i18n } = useTranslation();
  const text = typeof answer === 'string' ? answer : '';
  if (isReadOnly) {
    return <AppText color={text ? 'text' : 'textSecondary'}>{text || t('evaluation.noAnswer')}</AppText>;
  }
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
        {i18n.formatNumber(text.length)} / {i18n.formatNumber(MAX_TEXT_ANSWER_LENGTH)}
      </AppText>
    </>
  );
}

export default function QuestionCard({ ref, caption, question, ...answerProps }) {
  const { t } = useTranslation();
  const Answer = question.type === 'text' ? TextAnswer : OptionGroup;
  const label = question.required
    ? t('evaluation.requiredQuestion', { question: question.label })
    : undefined;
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

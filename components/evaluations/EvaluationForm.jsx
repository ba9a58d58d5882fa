import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '@/components/AppText';
import Banner from '@/components/Banner';
import Button from '@/components/Button';
import { SPACING } from '@/constants/theme';
import { useEvaluationDraft } from '@/hooks/useEvaluations';
import { useIsOffline } from '@/hooks/useIsOffline';
import { useTranslation } from '@/hooks/useTranslation';
import { hasAnswer } from '@/utils/domain/evaluations';
import EvaluationHeader from './EvaluationHeader';
import QuestionCard from './QuestionCard';

/** The open `evaluation`, as a child of the ScrollView in `scrollViewRef`. */
export default function EvaluationForm({ evaluation, scrollViewRef }) {
  const { t } = useTranslation();
  const { draftAnswers, setAnswer, submitAnswers, isSubmitting } = useEvaluationDraft(evaluation);
  const isOffline = useIsOffline();
  const unansweredViewRef = useRef();
  const { questions, isSmallGroup } = evaluation;
  const unansweredIndex = questions.findIndex(
    (question) => question.required && !hasAnswer(question, draftAnswers),
  );

  function scrollToUnansweredQuestion() {
    const scrollView = scrollViewRef.current;
    unansweredViewRef.current.measureLayout(scrollView.getInnerViewRef(), (_, top) =>
      scrollView.scrollTo({ y: top - SPACING.md }),
    );
  }

  return (
    <>
      <EvaluationHeader evaluation={evaluation} draftAnswers={draftAnswers} />
      {isSmallGroup ? (
        <Banner
          icon="eye-outline"
          color="warning"
          isAnnounced={false}
          message={t('evaluation.smallGroupAnonymity')}
        />
      ) : (
        <AppText variant="detail" color="textSecondary">
          {t('evaluation.anonymity')}
        </AppText>
      )}
      {questions.map((question, index) => (
        <QuestionCard
          key={question.id}
          ref={index === unansweredIndex ? unansweredViewRef : undefined}
          caption={t('evaluation.questionNumber', { number: index + 1, total: questions.length })}
          question={question}
          answer={draftAnswers[question.id]}
          isReadOnly={isSubmitting}
          onChange={(answer) => setAnswer(question.id, answer)}
        />
      ))}
      <View style={styles.footer}>
        {unansweredIndex >= 0 && (
          <Banner
            icon="arrow-up-circle-outline"
            color="primary"
            isAnnounced={false}
            message={t('evaluation.needsAnswer', { number: unansweredIndex + 1 })}
            action={{
              label: t('evaluation.goToQuestion', { number: unansweredIndex + 1 }),
              onPress: scrollToUnansweredQuestion,
            }}
          />
        )}
        {isOffline && (
          <Banner icon="cloud-offline-outline" color="warning" message={t('evaluation.offline')} />
        )}
        <Button
          label={t('evaluation.submit')}
          isBusy={isSubmitting}
          isDisabled={isOffline || unansweredIndex >= 0}
          onPress={submitAnswers}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  footer: { flexGrow: 1, justifyContent: 'flex-end', gap: SPACING.md },
});

import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '@/components/AppText';
import Banner from '@/components/Banner';
import Button from '@/components/Button';
import { SPACING } from '@/constants/theme';
import { useEvaluationDraft } from '@/hooks/useEvaluations';
import { useIsOffline } from '@/hooks/useIsOffline';
import { hasAnswer } from '@/utils/domain/evaluations';
import EvaluationHeader from './EvaluationHeader';
import QuestionCard from './QuestionCard';

/** The open `evaluation`, as a child of the ScrollView in `scrollViewRef`. */
export default function EvaluationForm({ evaluation, scrollViewRef }) {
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
          message="Your course provider sees the answers without names. This group is so small that they may be able to tell which are yours."
        />
      ) : (
        <AppText variant="detail" color="textSecondary">
          Your course provider sees the answers without names.
        </AppText>
      )}
      {questions.map((question, index) => (
        <QuestionCard
          key={question.id}
          ref={index === unansweredIndex ? unansweredViewRef : undefined}
          caption={`Question ${index + 1} of ${questions.length}`}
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
            message={`Question ${unansweredIndex + 1} needs an answer.`}
            action={{ label: `Go to question ${unansweredIndex + 1}`, onPress: scrollToUnansweredQuestion }}
          />
        )}
        {isOffline && (
          <Banner
            icon="cloud-offline-outline"
            color="warning"
            message="Your answers are saved on this phone. Go online to submit them."
          />
        )}
        <Button
          label="Submit"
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

import AppText from '@/components/AppText';
import MessageList from '@/components/messages/MessageList';
import Screen from '@/components/Screen';
import { useCourseTitle } from '@/hooks/useEnrolments';
import { useTranslation } from '@/hooks/useTranslation';

export default function CourseMessagesScreen({ route }) {
  const { t } = useTranslation();
  const { runId } = route.params;
  const courseTitle = useCourseTitle(runId);
  return (
    <Screen title={t('messages.title')}>
      <MessageList
        runId={runId}
        header={
          <AppText variant="detail" color="textSecondary">
            {courseTitle}
          </AppText>
        }
      />
    </Screen>
  );
}

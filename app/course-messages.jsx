import AppText from '@/components/AppText';
import MessageList from '@/components/messages/MessageList';
import Screen from '@/components/Screen';
import { useCourseTitle } from '@/hooks/useEnrolments';

export default function CourseMessagesScreen({ route }) {
  const { runId } = route.params;
  const courseTitle = useCourseTitle(runId);
  return (
    <Screen title="Messages">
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

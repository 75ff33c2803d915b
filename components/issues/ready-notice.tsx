import { router } from 'expo-router';

import { Notice } from '@/components/ui/notice';
import { HomeText } from '@/constants/strings/issues';
import { useReadyIssue } from '@/hooks/issues/use-ready-issue';

export const ReadyNotice = () => {
  const issue = useReadyIssue();
  if (!issue?.number) return null;
  return (
    <Notice
      label={HomeText.ready.label}
      message={HomeText.ready.message(issue.number)}
      onPress={() => router.navigate(`/issues/${issue.weekStart}`)}
    />
  );
};

import { Redirect, Stack, useLocalSearchParams } from 'expo-router';

import { IssueScreen } from '@/components/issues/viewer/issue-screen';
import { isDay, weekOf } from '@/lib/calendar';

// On iOS, a swipe anywhere on the screen would otherwise go back in place of turning the page.
const OPTIONS = { fullScreenGestureEnabled: false };

const IssueRoute = () => {
  const { week } = useLocalSearchParams<{ week: string }>();
  if (!isDay(week)) return <Redirect href="/+not-found" />;
  return (
    <>
      <Stack.Screen options={OPTIONS} />
      <IssueScreen key={week} weekStart={weekOf(week)} />
    </>
  );
};

export default IssueRoute;

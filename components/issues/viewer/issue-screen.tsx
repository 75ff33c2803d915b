import { router } from 'expo-router';
import { useEffect } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { PigeonResting } from '@/components/drawings/pigeon-resting';
import { PigeonWriting } from '@/components/drawings/pigeon-writing';
import { IssueReader } from '@/components/issues/viewer/issue-reader';
import { LargePrintSwitch } from '@/components/issues/viewer/large-print-switch';
import { Awaiting } from '@/components/ui/awaiting';
import { Button } from '@/components/ui/button';
import { Scene } from '@/components/ui/scene';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { HomeText } from '@/constants/strings/issues';
import { PaperText } from '@/constants/strings/paper';
import { ViewerText } from '@/constants/strings/viewer';
import { useThisWeek } from '@/hooks/family/use-today';
import { setLargePrint, useLargePrint } from '@/hooks/issues/use-large-print';
import { markIssueOpened } from '@/hooks/issues/use-ready-issue';
import { useViewerRoom } from '@/hooks/issues/use-viewer-room';
import { useWeek } from '@/hooks/issues/use-week';
import { useRefresh } from '@/hooks/use-refresh';
import { weekLabel } from '@/press/copy/dates';
import type { Day } from '@/types/calendar';

const NoIssue = ({ isThisWeek }: { isThisWeek: boolean }) =>
  isThisWeek ? (
    <Scene drawing={PigeonWriting} {...HomeText.empty}>
      <Button icon="pencil" label={HomeText.send} onPress={() => router.navigate('/write')} />
    </Scene>
  ) : (
    <Scene drawing={PigeonResting} {...ViewerText.noIssue} />
  );

export const IssueScreen = ({ weekStart }: { weekStart: Day }) => {
  const { query, queryKey, issue, edition } = useWeek(weekStart);
  useRefresh(queryKey);
  const largePrint = useLargePrint();
  const { narrow } = useViewerRoom();
  const isThisWeek = weekStart === useThisWeek();

  useEffect(() => {
    if (issue) void markIssueOpened(issue);
  }, [issue]);

  const title = () => {
    if (issue?.number) return PaperText.issueNumber(issue.number);
    if (!isThisWeek) return weekLabel(weekStart, { short: true });
    return narrow ? ViewerText.thisWeek : HomeText.thisIssue;
  };
  const readable = issue && edition && largePrint !== null;

  return (
    <Screen>
      <ScreenHeader title={title()}>
        {readable && <LargePrintSwitch value={largePrint} onChange={setLargePrint} />}
      </ScreenHeader>
      {readable && (
        <IssueReader
          issue={issue}
          edition={edition}
          largePrint={largePrint}
          readOnly={!isThisWeek || issue.status === 'closed'}
        />
      )}
      {!issue && (
        <ScrollView tabIndex={0} contentContainerStyle={styles.fill}>
          {edition ? <NoIssue isThisWeek={isThisWeek} /> : <Awaiting query={query} />}
        </ScrollView>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
});

import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { QuietButton } from '@/components/ui/quiet-button';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { showToast } from '@/components/ui/toasts';
import { Type } from '@/components/ui/type';
import { InviteText, MembersText } from '@/constants/strings/family';
import { Space } from '@/constants/theme';
import { useFamily } from '@/hooks/family/use-family';
import { useFamilyChange } from '@/hooks/family/use-family-change';
import { dayIn } from '@/lib/calendar';
import { removeMember } from '@/lib/family/membership';
import { monthLabel } from '@/press/copy/dates';
import type { Member } from '@/types/family';

const { removal } = MembersText;

const RemovalSheet = ({ member, onClose }: { member: Member; onClose: () => void }) => {
  const { mutate, isPending, error } = useFamilyChange(removeMember, {
    onDone: () => {
      onClose();
      showToast(removal.done(member.displayName));
    },
  });
  return (
    <ConfirmSheet
      title={removal.title(member.displayName)}
      body={removal.body}
      confirmLabel={removal.confirm}
      busy={isPending}
      error={error}
      onConfirm={() => mutate(member.id)}
      onClose={onClose}
    />
  );
};

export const MembersSection = () => {
  const { family, me, isEditor } = useFamily();
  const { members, memberLimit, timeZone } = family;
  const [removing, setRemoving] = useState<Member | null>(null);
  const editor = members.find(({ role }) => role === 'editor');

  const describe = ({ id, role, joinedAt }: Member) => {
    const standing =
      role === 'editor'
        ? MembersText.editor
        : MembersText.joined(monthLabel(dayIn(timeZone, joinedAt)));
    return id === me.id ? `${MembersText.you} · ${standing}` : standing;
  };

  return (
    <Section title={MembersText.title} note={MembersText.count(members.length, memberLimit)}>
      <View role="list" aria-label={MembersText.title}>
        {members.map((member) => (
          <View key={member.id} role="listitem">
            <Row label={member.displayName} detail={describe(member)}>
              {isEditor && member.id !== me.id && (
                <QuietButton
                  label={removal.action}
                  spokenLabel={removal.spoken(member.displayName)}
                  onPress={() => setRemoving(member)}
                />
              )}
            </Row>
          </View>
        ))}
      </View>
      {editor && !isEditor && (
        <Type kind="aside" tone="secondary" style={styles.hint}>
          {InviteText.askEditor(editor.displayName)}
        </Type>
      )}
      {removing && <RemovalSheet member={removing} onClose={() => setRemoving(null)} />}
    </Section>
  );
};

const styles = StyleSheet.create({
  hint: { paddingTop: Space.md },
});

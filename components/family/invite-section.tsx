import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { FullFamilyNotice } from '@/components/family/full-family-notice';
import { InviteCard } from '@/components/family/invite-card';
import { InviteQrSheet } from '@/components/family/invite-qr-sheet';
import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { ErrorText } from '@/components/ui/error-text';
import { useContentWidth } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { showToast } from '@/components/ui/toasts';
import type { IconName } from '@/constants/icons';
import { InviteText } from '@/constants/strings/family';
import { Space } from '@/constants/theme';
import { useFamily } from '@/hooks/family/use-family';
import { useFamilyChange } from '@/hooks/family/use-family-change';
import { useHasPassed } from '@/hooks/family/use-today';
import { dayIn } from '@/lib/calendar';
import { messageOf } from '@/lib/failure';
import { inviteLink, shareMessage } from '@/lib/family/invite-sharing';
import { regenerateInvite } from '@/lib/family/membership';
import { Feel } from '@/lib/haptics';
import { dayLabel } from '@/press/copy/dates';
import type { Invite } from '@/types/family';

/** The least width in which the three lesser buttons share a line with their icons. */
const ROOM_FOR_ICONS = 320;

const { regenerate, qr } = InviteText;

const copy = async (text: string, confirmation: string) => {
  const copied = await setStringAsync(text).catch(() => false);
  Feel.chose();
  showToast(copied ? confirmation : InviteText.notCopied);
};

export const InviteSection = ({ invite: { code, expiresAt } }: { invite: Invite }) => {
  const { paperName, timeZone } = useFamily().family;
  const expired = useHasPassed(expiresAt);
  const width = useContentWidth();
  const [sheet, setSheet] = useState<'qr' | 'regenerate' | null>(null);
  const { mutate, reset, isPending, error } = useFamilyChange(regenerateInvite, {
    onDone: () => {
      setSheet(null);
      showToast(regenerate.done);
    },
  });

  const close = () => {
    setSheet(null);
    reset();
  };

  const share = async () => {
    const message = InviteText.message(paperName, code, inviteLink(code));
    if (!(await shareMessage(message))) await copy(message, InviteText.messageCopied);
  };

  const ifRoom = (icon: IconName) => (width >= ROOM_FOR_ICONS ? icon : undefined);
  const validUntil = InviteText.validUntil(dayLabel(dayIn(timeZone, expiresAt)));
  return (
    <Section title={InviteText.title} ruled={false}>
      <InviteCard code={code} expired={expired} note={expired ? InviteText.expired : validUntil} />
      <FullFamilyNotice />
      {expired ? (
        <View style={styles.actions}>
          <ErrorText message={error && messageOf(error)} />
          <Button icon="again" label={regenerate.action} busy={isPending} onPress={mutate} />
        </View>
      ) : (
        <View style={styles.actions}>
          <Button icon="share" label={InviteText.share} onPress={share} />
          <View style={styles.lesser}>
            <Button
              look="plain"
              icon={ifRoom('copy')}
              label={InviteText.copy}
              onPress={() => copy(code, InviteText.copied)}
            />
            <Button
              look="plain"
              icon={ifRoom('qr')}
              label={qr.action}
              onPress={() => setSheet('qr')}
            />
            <Button
              look="plain"
              icon={ifRoom('again')}
              label={regenerate.action}
              onPress={() => setSheet('regenerate')}
            />
          </View>
        </View>
      )}
      {sheet === 'qr' && <InviteQrSheet code={code} onClose={close} />}
      {sheet === 'regenerate' && (
        <ConfirmSheet
          title={regenerate.title}
          body={regenerate.body}
          confirmLabel={regenerate.confirm}
          busy={isPending}
          error={error}
          onConfirm={mutate}
          onClose={close}
        />
      )}
    </Section>
  );
};

const styles = StyleSheet.create({
  actions: { gap: Space.sm, paddingTop: Space.lg },
  lesser: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    columnGap: Space.sm,
    // Their tall touch targets already leave room below.
    marginBottom: -Space.md,
  },
});

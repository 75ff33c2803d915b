import { INVITE_CODE_LENGTH, MemberLimit } from '@/constants/limits';

export const NameText = {
  paperName: {
    label: 'Paper name',
    placeholder: 'e.g. Sunday Herald',
    missing: 'Give your paper a name.',
  },
  displayName: {
    label: 'Display name',
    placeholder: 'e.g. Grandpa Joe',
    missing: 'Enter the name to print with your articles.',
  },
};

export const StartText = {
  title: 'Every family has\u00a0news',
  modes: { create: 'Create newspaper', join: 'Join with code' },
  intro: {
    create: "Start a paper and you're its editor.",
    join: "Your family's editor has the code.",
  },
  create: 'Create newspaper',
  join: 'Join newspaper',
  code: 'Invite code',
  codeHint: `${INVITE_CODE_LENGTH} letters and digits`,
  wrongLength: `That code is invalid. An invite code has ${INVITE_CODE_LENGTH} letters and digits.`,
  removed: {
    title: 'No longer a member',
    intro:
      'Your editor removed you, or you left on another device. To go back, ask for a new invite code.',
  },
};

export const InviteText = {
  title: 'Invite the family',
  code: 'Invite code',
  validUntil: (day: string) => `Valid until ${day}`,
  expired: 'This code has expired',
  askEditor: (editor: string) => `To invite someone, ask ${editor} for the code.`,
  share: 'Share invite',
  message: (paperName: string, code: string, link: string) =>
    `Come and write for ${paperName}, our family newspaper. In Homefold, choose "Join with code" and enter ${code}, or open ${link}`,
  messageCopied: 'Invite copied. Paste it into a message.',
  copy: 'Copy',
  copied: 'Code copied.',
  notCopied: "The code couldn't be copied. Press and hold it to select it.",
  qr: {
    action: 'QR code',
    title: 'Scan to join',
    body: 'Point the camera of a phone that has Homefold at this square.',
    picture: 'QR code of the invite link',
  },
  regenerate: {
    action: 'Regenerate',
    title: 'Regenerate the code?',
    body: 'The old code, its link and its QR code stop working at once. Everyone who has joined stays.',
    confirm: 'Regenerate code',
    done: 'You have a new invite code.',
  },
  full: {
    label: 'Family is full',
    offer: `The family plan makes room for ${MemberLimit.plan} members`,
    atMost: `A family has at most ${MemberLimit.plan} members. The code works again when someone leaves.`,
  },
  alreadyMember: (paperName: string) =>
    `You already write for ${paperName}. To join another paper, leave this family in Settings first.`,
};

export const MembersText = {
  title: 'Members',
  count: (count: number, limit: number) => (count > limit ? `${count}` : `${count} of ${limit}`),
  editor: 'Editor-in-chief',
  you: 'You',
  joined: (month: string) => `Joined ${month}`,
  removal: {
    action: 'Remove',
    spoken: (name: string) => `Remove ${name}`,
    title: (name: string) => `Remove ${name}?`,
    body: "They will no longer be able to read or write the paper. Their articles stay in it. The invite code changes too, so the old one can't be used to come back.",
    confirm: 'Remove from family',
    done: (name: string) => `${name} was removed, and the invite code is new.`,
  },
};

export const LeavingText = {
  action: 'Leave family',
  title: 'Leave the family?',
  body: "Your articles stay in the paper, but you won't be able to read it. To come back, you will need an invite code.",
  handOver: (name: string) => `${name} becomes the editor.`,
  lastMember: (paperName: string) =>
    `You are the last member, so ${paperName} and its whole archive will be deleted for good.`,
  confirm: 'Leave this family',
  confirmLast: 'Leave and delete the paper',
  done: (paperName: string) => `You have left ${paperName}.`,
};

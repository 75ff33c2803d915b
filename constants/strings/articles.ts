import { FailureText } from '@/constants/strings/failures';
import type { DraftFailure } from '@/types/drafts';

const articles = (count: number) => (count === 1 ? 'One article' : `${count} articles`);

export const ComposerText = {
  title: { new: 'Send article', edit: 'Edit article' },
  types: { status: 'Status', event: 'Event' },
  headline: 'Headline',
  body: 'What happened?',
  bodyHint: { status: 'A line or two is plenty.', event: 'Who was there, and how did it go?' },
  bodyMissing: 'Write a line or two first.',
  category: 'Category',
  date: 'Event date',
  today: 'Today',
  dateProblem: {
    future: FailureText.future_event_date,
    incomplete: 'Enter a day, a month and a year from 1900 on.',
  },
  recorder: 'Recorder',
  recorderGone: FailureText.recorder_not_member,
  done: 'Done',
  kept: 'Kept for later. It will be here when you come back.',
  restored: 'Just as you left it.',
  startOver: 'Start over',
  changesSaved: 'Your changes are saved.',
  notKept: "This device is out of space, so what you've written is kept only while this is open.",
  clear: {
    title: 'Start over?',
    body: "What you have written and not saved will go, and can't be brought back.",
    confirmLabel: 'Discard',
  },
  leave: {
    title: 'Discard your changes?',
    body: "They haven't been saved, and can't be brought back.",
    confirmLabel: 'Discard',
  },
};

export const PhotoText = {
  source: { library: 'Choose photo', camera: 'Take photo' },
  change: 'Change photo',
  remove: 'Remove',
  removeSpoken: 'Remove photo',
  chosen: 'Your photo',
  preparing: 'Preparing your photo',
  denied: {
    camera:
      "Homefold isn't allowed to use the camera. You can allow it in your phone's settings, or send this article without a photo.",
    library:
      "Homefold isn't allowed to see your photos. You can allow it in your phone's settings, or send this article without a photo.",
  },
  openSettings: 'Open settings',
  problem: {
    unreadable: "That file isn't a photo that Homefold can open. Try a JPEG or PNG.",
    heif: "This device can't open HEIC or HEIF photos. Save it as a JPEG and try again.",
    too_large: 'That photo is over 5 MB even after shrinking. Try another one.',
    no_camera: "The camera didn't open. Try choosing a photo instead.",
    no_space: 'This device has no room for the photo. Free some space and try again.',
  },
  by: (name: string) => `Photo by ${name}`,
  unavailable: "The photo didn't load.",
};

export const PlaceText = {
  label: 'Your place in the paper',
  where: (page: number, issueNumber: number | null) =>
    `On ${page === 1 ? 'the front page' : `page ${page}`} of ${
      issueNumber === null ? "this week's issue" : `No. ${issueNumber}`
    }.`,
  preview: 'Preview',
  mayMove: 'The page is set again whenever someone writes.',
  standInBody: 'Your words will go here.',
};

export const ListText = {
  title: "Everyone's articles",
  weeksAgo: (count: number) => ['This week', 'Last week'][count] ?? `${count} weeks ago`,
  previous: 'Previous week',
  next: 'Next week',
  justNow: 'Just now',
  quiet: { title: 'A quiet week', body: 'No articles were sent that week.' },
  postmark: { online: 'Posted', offline: 'Saved' },
};

export const DetailText = {
  title: 'Article',
  by: (name: string) => `By ${name}`,
  at: (day: string, time: string) => `${day} at ${time}`,
  inIssue: 'See the issue',
  edit: 'Edit',
  delete: 'Delete',
  confirmDelete: {
    title: 'Delete this article?',
    body: "It will come out of the paper for everyone, and can't be brought back.",
    confirmLabel: 'Delete',
  },
  deleted: { online: 'Article deleted.', offline: 'It will be deleted when you reconnect.' },
  gone: { title: "This article isn't here", body: 'It may have been deleted.' },
};

export const DraftText = {
  state: { queued: 'Waiting to send', uploading: 'Sending', failed: 'Failed to send' },
  failedDelete: 'Failed to delete',
  safe: "It's safe on this device, and will go out by itself.",
  failure: {
    ...FailureText,
    not_a_member: "You weren't a member of this family when it was sent.",
    photo_missing: "The photo didn't arrive. Retry, or edit the article and choose it again.",
    deleted: 'The article was deleted before your changes arrived. Your words are kept here.',
    other_family: 'You wrote this for your previous family. It is sent here only if you choose.',
  } satisfies Record<DraftFailure, string>,
  sendAsNew: 'Send as new',
  discard: 'Discard',
  keep: 'Keep article',
  confirmDiscard: {
    title: 'Discard this draft?',
    body: "What hasn't been sent will go, and can't be brought back.",
    confirmLabel: 'Discard',
  },
  notStored: "This device couldn't store that. Free some space and try again.",
  sent: "Sent. It's in this week's issue.",
  failed: (outcome: string, headline: string) => `${outcome} "${headline}".`,
  notice: {
    waiting: (count: number) => `${articles(count)} will go out as soon as possible.`,
    failed: (count: number) => `${articles(count)} ${count === 1 ? 'needs' : 'need'} a look.`,
    lateLabel: 'Missed the close',
    late: (count: number) =>
      `${articles(count)} arrived after the week ended, and joined this week's issue.`,
    halfWrittenLabel: 'Half-written',
    halfWritten: (headline: string) => (headline ? `Finish "${headline}"` : 'Finish your article'),
  },
};

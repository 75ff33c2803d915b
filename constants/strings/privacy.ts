export const PrivacyText = {
  title: 'Privacy notice',
  headline: 'Only your family reads your paper',
  summary:
    'Nothing in Homefold is public. There are no adverts and no tracking, and nothing is sold.',
  sections: [
    {
      heading: 'What we keep',
      paragraphs: [
        'Your e-mail address, a scrambled form of your password if you set one, your display name, the family that you belong to, and what you have bought. For a family, we keep the name of its paper, its time zone and its issues.',
        'We keep the articles and photos that you send. Before a photo leaves your device, it is saved afresh without its location or camera details.',
        'All of this is stored with Supabase, our hosting provider, whose security logs also record sign-ins and the network address of each request. We e-mail you only to send codes that you ask for.',
      ],
    },
    {
      heading: 'Who sees it',
      paragraphs: [
        'The members of your family see your display name, articles and photos. They never see your e-mail address. Photos reach them through private links that soon expire.',
        'Any member can share a page as an image or a PDF. A page that has been shared is outside Homefold, and we cannot call it back.',
      ],
    },
    {
      heading: 'On your device',
      paragraphs: [
        'Recent issues and their photos are kept so that you can read offline. They are cleared when you sign out, leave or are removed. Articles that are waiting to send stay after you sign out, and only your account can see or send them.',
        'Homefold uses the camera and the photo library only when you add a photo. Reminders are scheduled on the device itself.',
      ],
    },
    {
      heading: 'Crash reports',
      paragraphs: [
        "If the app fails, a report may go to Sentry, our crash reporting provider. It says where in the app's code the fault was, the app's version, the kind of device and its system, and your account's random id. It holds no names, e-mail addresses, articles, photos, invite codes or links.",
      ],
    },
    {
      heading: 'Deleting',
      paragraphs: [
        'Deleting an article erases its text and its photo. If you leave a family or are removed, your articles stay in its paper under the name that you had then. When the last member leaves, the paper and its whole archive are erased.',
        'Delete account, in Settings, erases your account and your articles and photos in every family that you have been in. Where you only recorded an event, the page says "a former member".',
      ],
    },
  ],
};

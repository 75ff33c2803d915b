// What is granted at all. rules.ts says who may then use it.
const CONTENT = [
  'type',
  'headline',
  'body',
  'photo_key',
  'photo_w',
  'photo_h',
  'event_category',
  'event_date',
  'recorder_id',
];

const byFamily = (world) => ({ family_id: world.familyId });

/** The family reads every column but the hidden ones. No write is granted unless it is listed. */
export const TABLES = {
  users: { rows: (world) => ({ id: world.people.author.id }), update: ['display_name'] },
  families: {
    rows: (world) => ({ id: world.familyId }),
    hidden: ['invite_code', 'invite_expires_at'],
    update: ['paper_name', 'default_design'],
  },
  memberships: { rows: byFamily },
  posts: { rows: byFamily, insert: ['id', 'family_id', ...CONTENT], update: CONTENT },
  issues: { rows: byFamily, update: ['design'] },
  entitlements: { rows: byFamily },
};

/** SQL functions that only the service role may call. */
export const SERVICE_FUNCTIONS = [
  'accepts_fake_receipts',
  'close_due_issues',
  'close_overdue_issues',
  'create_family',
  'delete_post',
  'erase_account',
  'is_schedule_secret',
  'join_family',
  'leave_family',
  'next_discarded_photos',
  'prune_photos',
  'record_purchases',
  'regenerate_invite',
  'remove_member',
  'tidy_up',
];

-- Articles, and how they flow into the week's issue.

create type public.post_type as enum ('status', 'event');
create type public.event_category as enum ('birthday', 'sportsday', 'outing', 'other');

-- The server sets the author, names, week and times. Their defaults only make them optional in
-- the generated types.
create table public.posts (
  -- Made on the device, so that sending twice cannot make two posts.
  id uuid primary key,
  family_id uuid not null references public.families on delete cascade,
  author_id uuid not null default auth.uid() references public.users on delete cascade,
  author_name text not null default '',
  type public.post_type not null,
  headline text check (private.valid(char_length(headline) between 1 and 40)),
  body text not null,
  photo_key text,
  photo_w integer check (private.valid(photo_w between 1 and 2048)),
  photo_h integer check (private.valid(photo_h between 1 and 2048)),
  event_category public.event_category,
  -- Earlier values, such as -infinity, would not read as YYYY-MM-DD.
  event_date date check (private.valid(event_date >= '1000-01-01')),
  recorder_id uuid references public.users on delete set null,
  recorder_name text,
  week_start date not null default current_date,
  created_at timestamptz not null default now(),
  updated_at timestamptz not null default now(),
  -- A deleted post stays as an empty row, so that a late resend cannot bring it back.
  deleted_at timestamptz,
  -- Deferred, because the week's first post is written just before its issue.
  constraint posts_issue_fkey foreign key (family_id, week_start)
    references public.issues (family_id, week_start) deferrable initially deferred,
  constraint body_fits check (
    private.valid(char_length(body) between 1 and 400 or deleted_at is not null)
  ),
  constraint photo_is_whole check (private.valid(num_nulls(photo_key, photo_w, photo_h) in (0, 3))),
  constraint event_is_whole check (
    private.valid(
      case
        when type = 'event' and deleted_at is null then num_nulls(event_category, event_date) = 0
        else num_nonnulls(event_category, event_date, recorder_id) = 0
      end
    )
  )
);

create index posts_by_week on public.posts (family_id, week_start, created_at);
create index posts_by_author on public.posts (author_id);
create index posts_by_recorder on public.posts (recorder_id) where recorder_id is not null;

-- Ids of deleted posts that have no row: deleted before they arrived, or from a week that ended
-- empty and so has no issue.
create table private.retired_posts (
  id uuid primary key,
  family_id uuid not null references public.families on delete cascade
);

create index retired_posts_by_family on private.retired_posts (family_id);

alter table private.retired_posts enable row level security;

-- A person's name while they are in that family, and otherwise null.
create function private.member_name(p_family_id uuid, p_user_id uuid) returns text
language sql stable set search_path = '' as $$
  select users.display_name
  from public.memberships join public.users on users.id = memberships.user_id
  where memberships.family_id = p_family_id and memberships.user_id = p_user_id
$$;

create function private.admit_post() returns trigger
language plpgsql security definer set search_path = '' as $$
declare
  v_family public.families := private.lock_family_of(auth.uid());
begin
  -- Before any refusal: a resend must learn that it arrived, whatever has changed since.
  if exists (select from public.posts where id = new.id)
    or exists (select from private.retired_posts where id = new.id)
  then
    raise unique_violation using message = 'duplicate key value violates unique constraint "posts_pkey"';
  end if;
  if v_family.id is null or v_family.id <> new.family_id then
    perform private.refuse('not_a_member');
  end if;

  new.author_id := auth.uid();
  new.author_name := private.member_name(v_family.id, new.author_id);
  -- The time after the lock, not the transaction's: a post that waited for the close is next week's.
  new.created_at := clock_timestamp();
  new.updated_at := new.created_at;
  new.week_start := private.week_of(new.created_at, v_family.time_zone);
  return new;
end $$;

-- Triggers fire in the order of their names, and this one must be first.
create trigger admit_post before insert on public.posts
for each row execute function private.admit_post();

-- The date and recorder are checked only when they are set or changed, so that an old event can
-- still be corrected after its recorder has left.
create function private.check_event() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  if new.event_date is distinct from old.event_date and new.event_date > (
    select (clock_timestamp() at time zone time_zone)::date from public.families where id = new.family_id
  ) then
    perform private.refuse('future_event_date');
  end if;

  if new.recorder_id is null then
    new.recorder_name := null;
    -- An event goes without a recorder only once that person's account is gone.
    perform private.valid(
      new.type = 'status'
      or (old.type is not distinct from 'event' and not exists (select from public.users where id = old.recorder_id))
    );
  elsif new.recorder_id is distinct from old.recorder_id then
    new.recorder_name := private.member_name(new.family_id, new.recorder_id);
    if new.recorder_name is null then
      perform private.refuse('recorder_not_member');
    end if;
  end if;
  return new;
end $$;

create trigger check_event before insert or update of type, event_date, recorder_id on public.posts
for each row when (new.deleted_at is null) execute function private.check_event();

create function private.clean_post() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  new.headline := nullif(private.clean_text(new.headline), '');
  new.body := private.clean_text(new.body);
  if tg_op = 'UPDATE' then
    new.updated_at := clock_timestamp();
  end if;
  return new;
end $$;

create trigger clean_post before insert or update on public.posts
for each row execute function private.clean_post();

-- The week's first post opens its issue.
create function private.add_post_to_issue() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  insert into public.issues (family_id, week_start, post_ids, design, due_at)
  select id, new.week_start, array[new.id], default_design, private.end_of_week(new.week_start, time_zone)
  from public.families
  where id = new.family_id
  on conflict (family_id, week_start) do update set post_ids = issues.post_ids || excluded.post_ids;
  return null;
end $$;

create trigger add_post_to_issue after insert on public.posts
for each row execute function private.add_post_to_issue();

create function private.take_post_from_issue() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  update public.issues set post_ids = array_remove(post_ids, old.id)
  where family_id = old.family_id and week_start = old.week_start;
  return null;
end $$;

create trigger take_post_from_issue after delete or update of deleted_at on public.posts
for each row when (old.deleted_at is null) execute function private.take_post_from_issue();

create function private.retire_posts() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  with retired as (
    delete from public.posts
    where family_id = old.family_id and week_start = old.week_start and deleted_at is not null
    returning id
  )
  insert into private.retired_posts (id, family_id)
  -- No family row means that the whole family is going, and nothing is kept.
  select retired.id, families.id from retired, public.families where families.id = old.family_id;
  return null;
end $$;

create trigger retire_posts after delete on public.issues
for each row execute function private.retire_posts();

-- A new name reaches only the family that the person is in now. Others keep the name they knew.
create function private.rename_bylines() returns trigger
language plpgsql security definer set search_path = '' as $$
declare
  v_family public.families := private.lock_family_of(new.id);
begin
  update public.posts set author_name = new.display_name
  where family_id = v_family.id and author_id = new.id;
  update public.posts set recorder_name = new.display_name
  where family_id = v_family.id and recorder_id = new.id;
  return null;
end $$;

create trigger rename_bylines after update of display_name on public.users
for each row execute function private.rename_bylines();

-- Access

alter table public.posts enable row level security;

create policy "Members read their family's posts" on public.posts
for select to authenticated
using (family_id = (select private.my_family_id()) and deleted_at is null);

create policy "Members post as themselves" on public.posts
for insert to authenticated
with check (family_id = (select private.my_family_id()) and author_id = (select auth.uid()));

create policy "Authors edit their posts" on public.posts
for update to authenticated using (
  family_id = (select private.my_family_id())
  and author_id = (select auth.uid())
  and deleted_at is null
);

revoke all on public.posts from anon, authenticated, service_role;
grant select on public.posts to authenticated, service_role;
grant
  insert (id, family_id, type, headline, body, photo_key, photo_w, photo_h, event_category, event_date, recorder_id),
  update (type, headline, body, photo_key, photo_w, photo_h, event_category, event_date, recorder_id)
on public.posts to authenticated;

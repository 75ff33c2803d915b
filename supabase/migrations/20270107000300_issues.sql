-- Weeks, their issues, and closing them.

create type public.issue_status as enum ('open', 'closed');

-- The Monday of the week that holds a moment, in a time zone.
create function private.week_of(p_moment timestamptz, p_time_zone text) returns date
language sql stable set search_path = '' as $$
  select date_trunc('week', p_moment at time zone p_time_zone)::date
$$;

-- The first moment of the week after.
create function private.end_of_week(p_week_start date, p_time_zone text) returns timestamptz
language sql stable set search_path = '' as $$
  select (p_week_start + 7)::timestamp at time zone p_time_zone
$$;

create table public.issues (
  id uuid primary key default gen_random_uuid(),
  family_id uuid not null references public.families on delete cascade,
  number integer check (number > 0),
  week_start date not null check (extract(isodow from week_start) = 1),
  week_end date not null generated always as (week_start + 6) stored,
  status public.issue_status not null default 'open',
  -- The posts that are not deleted, oldest first.
  post_ids uuid[] not null default '{}',
  design public.design_id not null,
  -- The week's end as a moment, so that one index finds what is due in every time zone.
  due_at timestamptz not null,
  closed_at timestamptz,
  unique (family_id, week_start),
  unique (family_id, number),
  constraint numbered_when_closed check (
    num_nonnulls(number, closed_at) = case status when 'closed' then 2 else 0 end
  )
);

create index issues_due on public.issues (due_at) where status = 'open';

-- Closes every ended week of families that the caller has locked, oldest first, and counts them.
create function private.close_ended_weeks(p_family_ids uuid[]) returns integer
language sql set search_path = '' as $$
  with ended as materialized (
    select issue.*
    from unnest(p_family_ids) as family (id)
    -- Family by family, so that a batch costs the same however many others are due.
    cross join lateral (
      select
        id,
        post_ids = '{}' as is_empty,
        (select coalesce(max(number), 0) from public.issues where family_id = family.id)
          + count(*) filter (where post_ids <> '{}') over (order by week_start) as number
      from public.issues
      where family_id = family.id and number is null and due_at <= now()
    ) as issue
  ),
  -- A week whose posts were all deleted produces no issue.
  dropped as (
    delete from public.issues where id = any (array(select id from ended where is_empty))
  ),
  closed as (
    update public.issues
    set status = 'closed', number = ended.number, closed_at = now()
    from ended
    where issues.id = ended.id and not ended.is_empty
    returning 1
  )
  select count(*)::integer from closed
$$;

-- One batch of the weekly close. The caller repeats it while "more" is true.
create function public.close_due_issues() returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  v_batch_size constant integer := 1000;
  v_family_ids uuid[];
  v_closed integer;
begin
  v_family_ids := array(
    select family_id from public.issues
    where status = 'open' and due_at <= now()
    order by due_at
    limit v_batch_size
  );
  v_closed := private.close_ended_weeks(
    array(select id from public.families where id = any (v_family_ids) order by id for update)
  );
  return jsonb_build_object('closed', v_closed, 'more', cardinality(v_family_ids) = v_batch_size);
end $$;

-- The same for one member's family, so that the archive does not depend on the schedule alone.
create function public.close_overdue_issues(p_user_id uuid) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  v_family public.families := private.lock_family_of(p_user_id);
begin
  if v_family.id is null then
    perform private.refuse('not_a_member');
  end if;
  return jsonb_build_object('closed', private.close_ended_weeks(array[v_family.id]));
end $$;

-- Access

alter table public.issues enable row level security;

create policy "Members read their issues" on public.issues
for select to authenticated using (family_id = (select private.my_family_id()));

create policy "The editor restyles the open issue" on public.issues
for update to authenticated
using (family_id = (select private.my_edited_family_id()) and status = 'open');

revoke all on public.issues from anon, authenticated, service_role;
grant select on public.issues to service_role;
grant select, update (design) on public.issues to authenticated;

revoke all on function public.close_due_issues, public.close_overdue_issues
from public, anon, authenticated;
grant execute on function public.close_due_issues, public.close_overdue_issues to service_role;

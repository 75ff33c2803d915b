-- People, families and who belongs where.
--
-- A family's row is its lock. Whatever changes its members, adds or deletes a post, or closes an
-- issue takes that lock first, and several families are locked in the order of their ids.

create type public.member_role as enum ('editor', 'member');

create function private.member_limit(p_plan_active boolean) returns integer
language sql immutable set search_path = '' as $$
  select case when p_plan_active then 20 else 6 end
$$;

-- Made when someone first creates or joins a family, which is when they give a name.
create table public.users (
  id uuid primary key references auth.users on delete cascade,
  display_name text not null check (private.valid(char_length(display_name) between 1 and 20)),
  created_at timestamptz not null default now()
);

-- Eight characters that no family holds, without the look-alikes 0, O, 1, I and L.
create function private.new_invite_code() returns text
language plpgsql set search_path = '' as $$
declare
  v_alphabet constant text := 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';
  v_code text;
begin
  loop
    v_code := '';
    while char_length(v_code) < 8 loop
      -- The 32nd value adds nothing and is drawn again, so all 31 characters are equally likely.
      v_code := v_code || substr(v_alphabet, get_byte(extensions.gen_random_bytes(1), 0) % 32 + 1, 1);
    end loop;
    exit when not exists (select from public.families where invite_code = v_code);
  end loop;
  return v_code;
end $$;

create table public.families (
  id uuid primary key default gen_random_uuid(),
  paper_name text not null check (private.valid(char_length(paper_name) between 1 and 30)),
  editor_id uuid not null references public.users,
  time_zone text not null,
  default_design public.design_id not null default 'formal',
  invite_code text not null unique default private.new_invite_code(),
  invite_expires_at timestamptz not null default now() + interval '7 days',
  plan_active boolean not null default false,
  member_limit integer not null generated always as (private.member_limit(plan_active)) stored,
  created_at timestamptz not null default now()
);

create index families_by_editor on public.families (editor_id);

-- Keyed by the person, because an account has one family.
create table public.memberships (
  family_id uuid not null references public.families on delete cascade,
  user_id uuid primary key references public.users on delete cascade,
  role public.member_role not null default 'member',
  joined_at timestamptz not null default clock_timestamp()
);

create index memberships_by_family on public.memberships (family_id, joined_at);
create unique index memberships_one_editor on public.memberships (family_id) where role = 'editor';

create function private.clean_display_name() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  new.display_name := private.clean_text(new.display_name);
  return new;
end $$;

create trigger clean_display_name before insert or update of display_name on public.users
for each row execute function private.clean_display_name();

create function private.clean_paper_name() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  new.paper_name := private.clean_text(new.paper_name);
  return new;
end $$;

create trigger clean_paper_name before insert or update of paper_name on public.families
for each row execute function private.clean_paper_name();

-- Locks a person's family and returns it, or null when they have none.
create function private.lock_family_of(p_user_id uuid) returns public.families
language plpgsql set search_path = '' as $$
declare
  v_family public.families;
begin
  select * into v_family from public.families
  where id = (select family_id from public.memberships where user_id = p_user_id)
  for update;
  -- They may have been removed while this waited for the lock.
  if exists (select from public.memberships where user_id = p_user_id and family_id = v_family.id) then
    return v_family;
  end if;
  return null;
end $$;

-- Access

create function private.my_family_id() returns uuid
language sql stable security definer set search_path = '' as $$
  select family_id from public.memberships where user_id = auth.uid()
$$;

create function private.my_edited_family_id() returns uuid
language sql stable security definer set search_path = '' as $$
  select family_id from public.memberships where user_id = auth.uid() and role = 'editor'
$$;

alter table public.users enable row level security;
alter table public.families enable row level security;
alter table public.memberships enable row level security;

create policy "People see themselves and their family" on public.users
for select to authenticated using (
  id = (select auth.uid())
  or id in (select user_id from public.memberships where family_id = (select private.my_family_id()))
);

create policy "People rename themselves" on public.users
for update to authenticated using (id = (select auth.uid()));

create policy "Members see their family" on public.families
for select to authenticated using (id = (select private.my_family_id()));

create policy "The editor changes the paper" on public.families
for update to authenticated using (editor_id = (select auth.uid()));

create policy "Members see each other" on public.memberships
for select to authenticated using (family_id = (select private.my_family_id()));

revoke all on public.users, public.families, public.memberships
from anon, authenticated, service_role;

grant select on public.users, public.families, public.memberships to service_role;
grant select, update (display_name) on public.users to authenticated;
grant select on public.memberships to authenticated;

-- The invite is left out: my_family() gives it to the editor alone.
grant
  select (id, paper_name, editor_id, time_zone, default_design, plan_active, member_limit, created_at),
  update (paper_name, default_design)
on public.families to authenticated;

-- Starting a family, inviting to it, joining it, and reading it.

create table private.wrong_codes (
  user_id uuid not null references auth.users on delete cascade,
  counts_until timestamptz not null default now() + interval '15 minutes'
);

create index wrong_codes_by_person on private.wrong_codes (user_id);

alter table private.wrong_codes enable row level security;

-- Takes one person's requests in turn. They have no family yet whose row could be the lock.
create function private.lock_newcomer(p_user_id uuid) returns void
language plpgsql set search_path = '' as $$
begin
  perform pg_advisory_xact_lock(hashtextextended(p_user_id::text, 0));
  if exists (select from public.memberships where user_id = p_user_id) then
    perform private.refuse('already_in_family');
  end if;
end $$;

create function private.lock_family_as_editor(p_user_id uuid) returns public.families
language plpgsql set search_path = '' as $$
declare
  v_family public.families := private.lock_family_of(p_user_id);
begin
  if v_family.id is null then
    perform private.refuse('not_a_member');
  elsif v_family.editor_id <> p_user_id then
    perform private.refuse('not_editor');
  end if;
  return v_family;
end $$;

create function private.name_person(p_user_id uuid, p_display_name text) returns void
language sql set search_path = '' as $$
  insert into public.users (id, display_name) values (p_user_id, p_display_name)
  on conflict (id) do update set display_name = excluded.display_name
$$;

create function private.renew_invite(p_family_id uuid) returns jsonb
language sql set search_path = '' as $$
  update public.families set invite_code = default, invite_expires_at = default
  where id = p_family_id
  returning jsonb_build_object('code', invite_code, 'expiresAt', invite_expires_at)
$$;

create function public.create_family(
  p_user_id uuid, p_paper_name text, p_display_name text, p_time_zone text
) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  v_time_zone text;
  v_family_id uuid;
begin
  perform private.lock_newcomer(p_user_id);
  -- Listed names only: Postgres would read an offset such as GMT+9 with the opposite sign.
  select name into v_time_zone from pg_timezone_names where lower(name) = lower(p_time_zone);
  perform private.valid(v_time_zone is not null);

  perform private.name_person(p_user_id, p_display_name);
  insert into public.families (paper_name, editor_id, time_zone)
  values (p_paper_name, p_user_id, v_time_zone)
  returning id into v_family_id;
  insert into public.memberships (family_id, user_id, role) values (v_family_id, p_user_id, 'editor');
  insert into public.entitlements (family_id) values (v_family_id);
  perform private.refresh_entitlement(v_family_id);
  return jsonb_build_object('familyId', v_family_id);
end $$;

create function public.join_family(p_user_id uuid, p_code text, p_display_name text) returns jsonb
language plpgsql security definer set search_path = '' as $$
declare
  v_wrong_code_limit constant integer := 10;
  -- NFKC turns the full-width letters of a Japanese keyboard into plain ones.
  v_code constant text := regexp_replace(upper(normalize(p_code, nfkc)), '[^A-Z0-9]', '', 'g');
  v_family public.families;
begin
  perform private.lock_newcomer(p_user_id);
  if v_wrong_code_limit <= (
    select count(*) from private.wrong_codes where user_id = p_user_id and counts_until > now()
  ) then
    perform private.refuse('too_many_attempts');
  end if;

  select * into v_family from public.families where invite_code = v_code for update;
  if v_family.id is null or v_family.invite_expires_at <= now() then
    insert into private.wrong_codes (user_id) values (p_user_id);
    -- Returned, not raised: raising would undo the count.
    return jsonb_build_object(
      'refusal', case when v_family.id is null then 'invalid_code' else 'expired_code' end
    );
  end if;
  if private.member_limit(private.has_plan(v_family.id)) <= (
    select count(*) from public.memberships where family_id = v_family.id
  ) then
    perform private.refuse('family_full');
  end if;

  perform private.name_person(p_user_id, p_display_name);
  insert into public.memberships (family_id, user_id) values (v_family.id, p_user_id);
  -- Again as a member, so that someone who comes back has one name on all their posts.
  perform private.name_person(p_user_id, p_display_name);
  perform private.refresh_entitlement(v_family.id);
  return jsonb_build_object('familyId', v_family.id);
end $$;

create function public.regenerate_invite(p_user_id uuid) returns jsonb
language sql security definer set search_path = '' as $$
  select private.renew_invite(id) from private.lock_family_as_editor(p_user_id)
$$;

-- The caller's family in the shape of types/family.ts, or null when they have none.
create function public.my_family() returns jsonb
language sql stable security definer set search_path = '' as $$
  select jsonb_build_object(
    'id', id,
    'paperName', paper_name,
    'editorId', editor_id,
    'timeZone', time_zone,
    'defaultDesign', default_design,
    'memberLimit', private.member_limit(private.has_plan(id)),
    'planActive', private.has_plan(id),
    'packs', (select packs from public.entitlements where family_id = families.id),
    'createdAt', created_at,
    'serverTime', now(),
    'members', (
      select jsonb_agg(
        jsonb_build_object('id', user_id, 'displayName', display_name, 'role', role, 'joinedAt', joined_at)
        order by joined_at, user_id
      )
      from public.memberships join public.users on users.id = user_id
      where family_id = families.id
    ),
    'invite', case
      when editor_id = auth.uid() then jsonb_build_object('code', invite_code, 'expiresAt', invite_expires_at)
    end
  )
  from public.families
  where id = (select private.my_family_id())
$$;

-- Access

revoke all on function public.create_family, public.join_family, public.regenerate_invite, public.my_family
from public, anon, authenticated;
grant execute on function public.create_family, public.join_family, public.regenerate_invite
to service_role;
grant execute on function public.my_family to authenticated;

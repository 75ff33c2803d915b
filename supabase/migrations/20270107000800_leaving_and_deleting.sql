-- Deleting a post, leaving a family, and erasing an account. Each is safe to repeat.

create function public.delete_post(p_user_id uuid, p_family_id uuid, p_post_id uuid) returns void
language plpgsql security definer set search_path = '' as $$
declare
  v_family public.families := private.lock_family_of(p_user_id);
  v_author_id uuid := (select author_id from public.posts where id = p_post_id and family_id = p_family_id);
begin
  -- The post has not arrived. Its photo may have, and a send that timed out may still.
  if v_author_id is null then
    if v_family.id = p_family_id then
      insert into private.retired_posts (id, family_id) values (p_post_id, p_family_id)
      on conflict do nothing;
    end if;
    perform private.discard_files(
      array(select id from private.files_in(p_family_id, p_post_id) where owner_id = p_user_id::text),
      p_user_id
    );
    return;
  end if;

  if v_family.id is distinct from p_family_id then
    perform private.refuse('not_a_member');
  elsif p_user_id not in (v_author_id, v_family.editor_id) then
    perform private.refuse('not_allowed');
  end if;

  update public.posts
  set deleted_at = now(), headline = null, body = '',
    photo_key = null, photo_w = null, photo_h = null,
    event_category = null, event_date = null, recorder_id = null, recorder_name = null
  where id = p_post_id and deleted_at is null;
  perform private.discard_files(array(select id from private.files_in(p_family_id, p_post_id)), p_user_id);
end $$;

-- Their posts stay and their purchases go with them. The last one out takes the whole archive.
create function public.leave_family(p_user_id uuid) returns void
language plpgsql security definer set search_path = '' as $$
declare
  v_family public.families := private.lock_family_of(p_user_id);
  v_longest_standing uuid;
begin
  if v_family.id is null then
    return;
  end if;
  delete from public.memberships where user_id = p_user_id;

  select user_id into v_longest_standing from public.memberships
  where family_id = v_family.id
  order by joined_at, user_id
  limit 1;

  if v_longest_standing is null then
    perform private.discard_files(array(select id from private.files_in(v_family.id)), p_user_id);
    delete from public.families where id = v_family.id;
    return;
  end if;

  if v_family.editor_id = p_user_id then
    update public.memberships set role = 'editor' where user_id = v_longest_standing;
    update public.families set editor_id = v_longest_standing where id = v_family.id;
  end if;
  perform private.refresh_entitlement(v_family.id);
end $$;

create function public.remove_member(p_user_id uuid, p_member_id uuid) returns void
language plpgsql security definer set search_path = '' as $$
declare
  v_family public.families := private.lock_family_as_editor(p_user_id);
begin
  if p_member_id = p_user_id then
    perform private.refuse('not_allowed');
  end if;
  if exists (select from public.memberships where user_id = p_member_id and family_id = v_family.id) then
    perform public.leave_family(p_member_id);
    -- Or they could walk back in with the code that they know.
    perform private.renew_invite(v_family.id);
  end if;
end $$;

-- Leaves, then erases the person's posts and photos in every family that they were in.
create function private.erase_traces(p_user_id uuid) returns void
language plpgsql set search_path = '' as $$
begin
  perform from public.families
  where id in (
    select family_id from public.memberships where user_id = p_user_id
    union
    select family_id from public.posts where author_id = p_user_id or recorder_id = p_user_id
  )
  order by id
  for update;

  perform public.leave_family(p_user_id);
  perform private.discard_files(
    array(select id from storage.objects where bucket_id = 'photos' and owner_id = p_user_id::text),
    p_user_id
  );
  delete from public.posts where author_id = p_user_id;
end $$;

-- Everything but the files and the sign-in, which the delete-account function removes next.
create function public.erase_account(p_user_id uuid) returns void
language sql security definer set search_path = '' as $$
  -- Before the delete, so that families are locked ahead of the person's row, as posting does.
  select private.erase_traces(p_user_id);
  delete from public.users where id = p_user_id;
$$;

-- An account deleted from the Supabase dashboard hands on its family in the same way.
create function private.erase_deleted_user() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  perform private.erase_traces(old.id);
  return old;
end $$;

create trigger erase_deleted_user before delete on public.users
for each row execute function private.erase_deleted_user();

-- Access

revoke all on function public.delete_post, public.leave_family, public.remove_member, public.erase_account
from public, anon, authenticated;
grant execute on function public.delete_post, public.leave_family, public.remove_member, public.erase_account
to service_role;

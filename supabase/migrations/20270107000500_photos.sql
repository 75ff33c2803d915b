-- Photo files: familyId/postId/<version>.jpg, and <version>-small.jpg beside it.
--
-- The app uploads both before it writes the post, and can never replace or remove a file. SQL
-- cannot remove one either, so it lists files as discarded in the transaction that ends their use,
-- and an Edge Function then works through that list. Whatever interrupts it, the list remains.

insert into storage.buckets (id, name, public, file_size_limit, allowed_mime_types)
values ('photos', 'photos', false, 5 * 1024 * 1024, array['image/jpeg']);

create table private.discarded_photos (
  -- The file's id rather than its name, which a later upload may take again.
  object_id uuid primary key,
  -- Whose request it was. Null for the sweep.
  discarded_by uuid
);

create index discarded_photos_by_person on private.discarded_photos (discarded_by);

alter table private.discarded_photos enable row level security;

-- The post that a file belongs to, or null for a name that is not a photo's.
create function private.post_id_of(p_name text) returns uuid
language sql immutable set search_path = '' as $$
  select split_part(p_name, '/', 2)::uuid
  where p_name ~ replace('^ID/ID/ID(-small)?\.jpg$', 'ID', '[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}')
$$;

create function private.files_of(p_photo_key text) returns text[]
language sql immutable set search_path = '' as $$
  select array_remove(array[p_photo_key, replace(p_photo_key, '.jpg', '-small.jpg')], null)
$$;

create function private.is_photo_in_use(p_name text) returns boolean
language sql stable security definer set search_path = '' as $$
  select exists (
    select from public.posts
    where id = private.post_id_of(p_name) and p_name = any (private.files_of(photo_key))
  )
$$;

-- The files of a family, or of one of its posts.
create function private.files_in(p_family_id uuid, p_post_id uuid default null)
returns table (id uuid, name text, owner_id text)
language sql stable set search_path = '' as $$
  select objects.id, objects.name, objects.owner_id
  from storage.objects, concat_ws('/', p_family_id, p_post_id, '') as folder
  -- A range, because LIKE cannot use the index when its prefix is a parameter.
  where bucket_id = 'photos' and objects.name ~>=~ folder and objects.name ~<~ (folder || '~')
$$;

create function private.discard_files(p_object_ids uuid[], p_user_id uuid) returns void
language sql set search_path = '' as $$
  insert into private.discarded_photos (object_id, discarded_by)
  select object_id, p_user_id from unnest(p_object_ids) as object_id order by object_id
  on conflict (object_id) do update
  set discarded_by = coalesce(excluded.discarded_by, discarded_photos.discarded_by)
$$;

-- A post's photo is a pair of files that are in its own folder and will stay there.
create function private.check_photo() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  if new.photo_key is null or new.photo_key = old.photo_key then
    return new;
  end if;
  perform private.valid(
    starts_with(new.photo_key, new.family_id || '/')
    and private.post_id_of(new.photo_key) is not distinct from new.id
    and new.photo_key not like '%-small.jpg'
  );
  if 2 > (
    select count(*) from storage.objects
    where bucket_id = 'photos'
      and name = any (private.files_of(new.photo_key))
      and not exists (select from private.discarded_photos where object_id = objects.id)
  ) then
    perform private.refuse('photo_missing');
  end if;
  return new;
end $$;

create trigger check_photo before insert or update of photo_key on public.posts
for each row execute function private.check_photo();

-- After an edit: discards every file of the author's post but its current pair.
create function public.prune_photos(p_user_id uuid, p_family_id uuid, p_post_id uuid) returns void
language plpgsql security definer set search_path = '' as $$
declare
  v_family public.families := private.lock_family_of(p_user_id);
  v_post public.posts;
begin
  if v_family.id is distinct from p_family_id then
    perform private.refuse('not_a_member');
  end if;
  select * into v_post from public.posts where id = p_post_id and family_id = p_family_id for update;
  if v_post.author_id is distinct from p_user_id then
    perform private.refuse('not_allowed');
  end if;
  perform private.discard_files(
    array(
      select id from private.files_in(p_family_id, p_post_id)
      where name <> all (private.files_of(v_post.photo_key))
    ),
    p_user_id
  );
end $$;

-- Discards files that no post refers to. The day's grace lets a post follow its upload. Each call
-- looks at the next batch of the bucket, so its cost does not grow with the bucket.
create function private.discard_stray_photos(p_batch_size integer default 10000) returns void
language plpgsql set search_path = '' as $$
declare
  v_batch uuid[] := array(
    select id from storage.objects
    where bucket_id = 'photos' and id > (select last_swept_id from private.settings)
    order by id
    limit p_batch_size
  );
begin
  perform private.discard_files(
    array(
      select id from storage.objects
      where id = any (v_batch)
        and created_at < now() - interval '1 day'
        and not private.is_photo_in_use(name)
    ),
    null
  );
  if cardinality(v_batch) = p_batch_size then
    update private.settings set last_swept_id = v_batch[p_batch_size] where only_row;
  else
    update private.settings set last_swept_id = default where only_row;
  end if;
end $$;

-- The next files to remove: those that one person discarded, or anyone's. Files that have gone
-- since the last call leave the list.
create function public.next_discarded_photos(p_user_id uuid default null) returns jsonb
language sql security definer set search_path = '' as $$
  delete from private.discarded_photos
  where (p_user_id is null or discarded_by = p_user_id)
    and not exists (select from storage.objects where id = object_id);

  select jsonb_build_object('names', array(
    select name from private.discarded_photos join storage.objects on id = object_id
    where p_user_id is null or discarded_by = p_user_id
    limit 200
  ));
$$;

-- Access

create function private.may_add_photo(p_name text) returns boolean
language sql stable security definer set search_path = '' as $$
  select starts_with(p_name, private.my_family_id() || '/')
    and private.post_id_of(p_name) is not null
    and not exists (
      select from public.posts where id = private.post_id_of(p_name) and author_id <> auth.uid()
    )
$$;

create policy "Members add photos to their own posts" on storage.objects
for insert to authenticated with check (bucket_id = 'photos' and private.may_add_photo(name));

create policy "Members see their family's photos" on storage.objects
for select to authenticated using (
  bucket_id = 'photos'
  and starts_with(name, (select private.my_family_id()) || '/')
  and (owner_id = (select auth.uid())::text or private.is_photo_in_use(name))
);

revoke all on function public.prune_photos, public.next_discarded_photos
from public, anon, authenticated;
grant execute on function public.prune_photos, public.next_discarded_photos to service_role;

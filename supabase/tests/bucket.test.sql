begin;
select plan(4);

select results_eq(
  $$ select public, file_size_limit, allowed_mime_types from storage.buckets where id = 'photos' $$,
  $$ values (false, 5242880::bigint, array['image/jpeg']) $$,
  'the photo bucket is private, and takes JPEG files of up to 5 MB'
);

-- Three old strays, with ids that come before any other file's.
insert into storage.objects (id, bucket_id, name, created_at)
select lpad(n::text, 32, '0')::uuid, 'photos', 'stray-' || n, now() - interval '2 days'
from generate_series(1, 3) as n;
update private.settings set last_swept_id = default where only_row;

create temporary view swept as
select name from private.discarded_photos join storage.objects on id = object_id
where starts_with(name, 'stray-');

select private.discard_stray_photos(2);
select set_eq('select name from swept', array['stray-1', 'stray-2'], 'a sweep looks at one batch');

select private.discard_stray_photos(2);
select is((select count(*) from swept), 3::bigint, 'the next carries on from there');

select private.discard_stray_photos((select count(*)::integer from storage.objects));
select is(
  (select last_swept_id from private.settings),
  lpad('', 32, '0')::uuid,
  'and at the end of the bucket it starts over'
);

select * from finish();
rollback;

begin;
select plan(1);

select results_eq(
  $$ select public, file_size_limit, allowed_mime_types from storage.buckets where id = 'photos' $$,
  $$ values (false, 5242880::bigint, array['image/jpeg']) $$,
  'the photo bucket is private, and takes JPEG files of up to 5 MB'
);

select * from finish();
rollback;

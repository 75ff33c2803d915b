-- What the API cannot show: the guards behind it.
begin;
select plan(5);

select is_empty(
  $$ select tablename from pg_tables where schemaname in ('public', 'private') and not rowsecurity $$,
  'every table has row-level security'
);

select is_empty(
  $$
    select oid::regclass from pg_class, unnest(array['anon', 'authenticated']) as role
    where relnamespace = 'private'::regnamespace and relkind = 'r'
      and has_table_privilege(role, oid, 'select, insert, update, delete, truncate')
  $$,
  'private tables are granted to nobody'
);

select set_eq(
  $$
    select proname::text from pg_proc
    where pronamespace = 'private'::regnamespace
      and has_function_privilege('authenticated', oid, 'execute')
  $$,
  array['valid', 'member_limit', 'my_family_id', 'my_edited_family_id', 'may_add_photo', 'is_photo_in_use'],
  'private functions are closed, but for those that policies and constraints run'
);

select is_empty(
  $$
    select oid::regclass from pg_class
    where relnamespace = 'public'::regnamespace and relkind = 'r' and (
      has_any_column_privilege('anon', oid, 'select, insert, update, references')
      or has_table_privilege('anon', oid, 'delete, truncate, trigger')
      or has_table_privilege('authenticated', oid, 'insert, update, delete, truncate, references, trigger')
    )
  $$,
  'the signed-out have no grant, and the signed-in write only by column'
);

select is_empty(
  $$
    select proname from pg_proc
    where pronamespace in ('public'::regnamespace, 'private'::regnamespace)
      and not coalesce(proconfig @> array['search_path=""'], false)
  $$,
  'every function fixes its search path'
);

select * from finish();
rollback;

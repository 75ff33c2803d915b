-- The API does not expose the private schema. Should it ever, everything there is still closed,
-- but for the harmless functions that policies and constraints run as the signed-in person.

revoke all on all tables in schema private from public, anon, authenticated, service_role;
revoke all on all functions in schema private from public, anon, authenticated, service_role;

grant execute on function
  private.valid,
  private.member_limit,
  private.my_family_id,
  private.my_edited_family_id,
  private.may_add_photo,
  private.is_photo_in_use
to authenticated;

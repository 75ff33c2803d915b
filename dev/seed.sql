-- Local backends only: supabase/config.toml applies this after the migrations.
update private.settings set accepts_fake_receipts = true where only_row;

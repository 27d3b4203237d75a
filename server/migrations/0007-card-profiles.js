export default `
-- What a member's card is made from.
create view current_card_profiles as
select number, id, to_json(p)::text as profile from (
  select id, number, display_name as "displayName", birth_date as "birthDate", intention, bio,
    interests, lifestyle, lat, lng, max_km as "maxKm", verification, is_sample as "isSample",
    array(select storage_key from photos
      where user_id = u.id and moderation = 'ok' order by position) as photos
  from users u
) p;

-- A copy of that view. A profile is read far more often than it changes.
create table card_profiles (
  number integer primary key,
  id uuid not null unique references users on delete cascade,
  profile text not null
);

-- The argument names the column that holds a member's id.
create function copy_card_profile() returns trigger language plpgsql as $$
declare
  member_id uuid := to_jsonb(coalesce(new, old)) ->> tg_argv[0];
begin
  -- Without the lock, an edit and a photo's review could each copy the other's old state.
  perform from users where id = member_id for no key update;
  insert into card_profiles select * from current_card_profiles where id = member_id
  on conflict (number) do update set profile = excluded.profile
  where card_profiles.profile <> excluded.profile;
  return null;
end $$;

create trigger copy_card_profile after insert or update of display_name, birth_date, intention, bio,
  interests, lifestyle, lat, lng, max_km, verification, is_sample on users
for each row execute function copy_card_profile('id');

create trigger copy_card_profile after insert or update or delete on photos
for each row execute function copy_card_profile('user_id');

insert into card_profiles select * from current_card_profiles;
`;

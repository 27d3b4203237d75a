export default `
-- The last transaction to change each member. A row outlives its member, as a tombstone.
create table member_changes (
  number integer primary key,
  xid xid8 not null
);
create index member_changes_by_xid on member_changes (xid) include (number);

create function stamp_member(member_number integer) returns void language sql as $$
  insert into member_changes values (member_number, pg_current_xact_id())
  on conflict (number) do update set xid = excluded.xid
$$;

create function stamp_user() returns trigger language plpgsql as $$
begin
  perform stamp_member(coalesce(new.number, old.number));
  return null;
end $$;

-- The argument names the column that holds an address hash.
create function stamp_address() returns trigger language plpgsql as $$
begin
  perform stamp_member(number) from users
  where address_hash = to_jsonb(coalesce(new, old)) ->> tg_argv[0]
  order by number;
  return null;
end $$;

create trigger stamp after insert or update or delete on users
for each row execute function stamp_user();

create trigger stamp after insert or update or delete on sanctions
for each row execute function stamp_address('address_hash');

create trigger stamp after insert or update of state, counts_towards_hiding or delete on reports
for each row execute function stamp_address('reported_hash');
`;

export default `
-- The console lists sanctions newest first, and names one without showing its address hash.
alter table sanctions
  add column id uuid not null unique default gen_random_uuid(),
  add column created_at timestamptz(3) not null default now();
create index sanctions_list on sanctions (created_at, id);
`;

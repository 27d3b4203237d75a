export default `
-- Blocks and reports name an address, not an account, so they follow someone who signs up again.
create table blocks (
  id uuid not null default gen_random_uuid(),
  blocker_id uuid not null references users on delete cascade,
  blocked_hash text not null,
  -- The account that was blocked, so that the list never names a later one at that address.
  blocked_id uuid references users on delete set null,
  created_at timestamptz not null,
  primary key (blocker_id, blocked_hash)
);
create index blocks_by_blocked on blocks (blocked_hash);
create index blocks_by_account on blocks (blocked_id);
create index blocks_list on blocks (blocker_id, created_at, id);

create table reports (
  id uuid primary key default gen_random_uuid(),
  reporter_id uuid references users on delete set null,
  reporter_hash text not null,
  reported_id uuid references users on delete set null,
  reported_hash text not null,
  reason text not null,
  priority smallint not null generated always as (
    case when reason = 'underage' then 0 else 1 end
  ) stored,
  note text,
  evidence jsonb,
  counts_towards_hiding boolean not null default true,
  state text not null default 'open' check (state in ('open', 'actioned', 'dismissed')),
  created_at timestamptz not null
);
create unique index reports_one_open on reports (reported_hash, reporter_hash) where state = 'open';
create index reports_dismissed on reports (reported_hash, reporter_hash) where state = 'dismissed';
create index reports_queue on reports (priority, created_at, id) where state = 'open';
create index reports_by_reporter on reports (reporter_id);
create index reports_by_reported on reports (reported_id);
create index reports_to_forget on reports (id)
  where state <> 'open' and (reporter_id is null or reported_id is null);

-- The photos in a report's evidence, kept while it is open.
create table report_media (
  report_id uuid not null references reports on delete cascade,
  storage_key text not null references media on delete cascade,
  primary key (report_id, storage_key)
);
create index report_media_by_key on report_media (storage_key);

create table verifications (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  selfie_key text,
  state text not null default 'pending' check (state in ('pending', 'approved', 'rejected')),
  reviewed_by uuid references users on delete set null,
  created_at timestamptz not null
);
create index verifications_by_user on verifications (user_id);
create index verifications_by_reviewer on verifications (reviewed_by);
create index verifications_queue on verifications (created_at, id) where state = 'pending';

create table moderation_actions (
  id uuid primary key default gen_random_uuid(),
  moderator_id uuid references users on delete set null,
  subject_id uuid references users on delete set null,
  queue text not null,
  item_id uuid not null,
  decision text not null,
  reason text,
  created_at timestamptz not null
);
create index moderation_actions_by_moderator on moderation_actions (moderator_id);
create index moderation_actions_by_subject on moderation_actions (subject_id);
`;

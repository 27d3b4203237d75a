export default `
create table swipes (
  id uuid not null,
  seq bigint generated always as identity,
  from_number integer not null references users (number) on delete cascade,
  to_number integer not null references users (number) on delete cascade,
  action text not null check (action in ('like', 'pass')),
  -- An undone pass stays, so that replaying it changes nothing.
  undone boolean not null default false,
  made_match boolean not null default false,
  created_at timestamptz not null,
  primary key (from_number, id)
);
create unique index swipes_one_per_pair on swipes (from_number, to_number) where not undone;
create index swipes_latest on swipes (from_number, seq);
create index swipes_recent_likes on swipes (from_number, created_at) where action = 'like';
create index swipes_received on swipes (to_number, action) include (from_number);

create table matches (
  id uuid primary key default gen_random_uuid(),
  user_a uuid not null references users on delete cascade,
  user_b uuid not null references users on delete cascade,
  state text not null default 'active' check (state in ('active', 'unmatched')),
  created_at timestamptz not null,
  active_at timestamptz not null,
  ended_at timestamptz,
  last_seq integer not null default 0,
  a_seen boolean not null default false,
  b_seen boolean not null default false,
  a_read_seq integer not null default 0,
  b_read_seq integer not null default 0,
  a_unread integer not null default 0,
  b_unread integer not null default 0,
  check (user_a < user_b),
  unique (user_a, user_b)
);
create index matches_of_a on matches (user_a, state, active_at, id);
create index matches_of_b on matches (user_b, state, active_at, id);
create index matches_unseen_by_a on matches (user_a) where not a_seen and state = 'active';
create index matches_unseen_by_b on matches (user_b) where not b_seen and state = 'active';
create index matches_unread_by_a on matches (user_a) where a_unread > 0 and state = 'active';
create index matches_unread_by_b on matches (user_b) where b_unread > 0 and state = 'active';
create index matches_to_clear on matches (ended_at) where ended_at is not null and last_seq > 0;

-- Each match twice, as each of its members sees it.
create view match_sides as
select id, user_a as user_id, user_b as other_id, state, created_at, active_at, ended_at, last_seq,
  a_seen as seen, a_read_seq as read_seq, b_read_seq as other_read_seq, a_unread as unread
from matches
union all
select id, user_b, user_a, state, created_at, active_at, ended_at, last_seq,
  b_seen, b_read_seq, a_read_seq, b_unread
from matches;

create table messages (
  id uuid not null,
  match_id uuid not null references matches on delete cascade,
  seq integer not null,
  sender_id uuid not null,
  kind text not null check (kind in ('text', 'photo')),
  body text,
  photo_key text,
  sent_at timestamptz not null,
  primary key (match_id, seq),
  constraint messages_once unique (match_id, id)
);
create unique index messages_by_photo on messages (photo_key) where photo_key is not null;
`;

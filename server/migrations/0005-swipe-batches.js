export default `
-- A copy of whom a member has swiped up to \`last_seq\`, as 4-byte member numbers. A deck reads a
-- few of these and the swipes since, not every swipe.
create table swipe_batches (
  from_number integer not null references users (number) on delete cascade,
  last_seq bigint not null,
  to_numbers bytea not null,
  primary key (from_number, last_seq)
);
alter table swipe_batches alter column to_numbers set storage external;
`;

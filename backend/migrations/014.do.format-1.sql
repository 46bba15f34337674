-- The tables of format 1. Its backups are restored into these, and migrated from there.

create type occasion as enum ('birthday', 'holiday', 'wedding', 'other');
create type list_role as enum ('owner', 'participant');
create type priority as enum ('low', 'normal', 'high');
create type claim_status as enum ('reserved', 'purchased');
create type claim_action as enum (
  'reserved', 'quantity_changed', 'purchased', 'purchase_undone', 'released',
  'reservation_lost', 'purchase_lost'
);
create type target_type as enum ('list', 'exchange');
create type exchange_state as enum ('open', 'drawn', 'closed');
create type notification_kind as enum (
  'item_changed', 'item_removed', 'list_deleted', 'comment_added', 'chat_message',
  'exchange_drawn', 'exchange_reset', 'exchange_deleted', 'member_deleted',
  'assignee_deleted', 'nudge'
);

-- Accounts

create table profiles (
  id uuid primary key default gen_random_uuid(),
  email text not null unique,
  display_name text not null default 'New member'
    check (char_length(display_name) between 1 and 40),
  needs_name boolean not null default true,
  notify_gifts boolean not null default true,
  notify_conversations boolean not null default true,
  notify_exchanges boolean not null default true,
  created_at timestamptz not null default now(),
  -- Rosters carry the name through this key, so nobody reads another's profile.
  unique (id, display_name)
);

create table identities (
  issuer text not null,
  subject text not null,
  profile_id uuid not null references profiles on delete cascade,
  primary key (issuer, subject)
);
create index on identities (profile_id);

create table sessions (
  id uuid primary key default gen_random_uuid(),
  token_hash text collate "C" not null unique,
  profile_id uuid not null references profiles on delete cascade,
  expires_at timestamptz not null
);
create index on sessions (profile_id);

create table sign_in_codes (
  id uuid primary key default gen_random_uuid(),
  email_hash text collate "C" not null,
  code_hash text not null,
  guesses int not null default 0,
  expires_at timestamptz not null default now() + interval '10 minutes'
);
create index on sign_in_codes (email_hash);

create table sign_in_nonces (
  nonce_hash text collate "C" primary key,
  expires_at timestamptz not null default now() + interval '15 minutes'
);

-- Unlogged: a counter is not worth a disk flush.
create unlogged table throttles (
  key_hash text collate "C" primary key,
  hits int not null,
  expires_at timestamptz not null
);

-- What a list's owner sees

create table lists (
  id uuid primary key default gen_random_uuid(),
  owner_id uuid not null references profiles on delete cascade,
  title text not null check (char_length(title) between 1 and 80),
  occasion occasion not null,
  event_date date,
  note text check (char_length(note) <= 1000),
  created_at timestamptz not null default now(),
  updated_at timestamptz not null default now()
);
create index on lists (owner_id);

create table list_members (
  list_id uuid not null references lists on delete cascade,
  profile_id uuid not null,
  display_name text not null,
  role list_role not null,
  joined_at timestamptz not null default clock_timestamp(),
  primary key (list_id, profile_id),
  foreign key (profile_id, display_name) references profiles (id, display_name)
    on update cascade on delete cascade
);
create index on list_members (profile_id);

-- The author of an item, claim or message is a profile id or, when is_secret is
-- set, an alias id. It has no foreign key, since rows outlive their author.
create table items (
  id uuid primary key default gen_random_uuid(),
  list_id uuid not null references lists on delete cascade,
  created_by uuid not null,
  is_secret boolean not null default false,
  is_suggestion boolean not null default false,
  sort int not null default 0,
  deleted_at timestamptz,
  -- The members of the item's JSON object, kept by a trigger so that opening a
  -- list only joins text.
  json_fields text not null default '',
  title text not null check (char_length(title) between 1 and 120),
  url text check (url ~ '^https?://' and char_length(url) <= 2000),
  price numeric(12, 2) check (price between 0 and 100000),
  currency char(3) not null,
  quantity int not null default 1 check (quantity between 1 and 20),
  priority priority not null default 'normal',
  note text check (char_length(note) <= 1000),
  image_id uuid
);
create index on items (list_id, is_suggestion, sort);

create table item_images (
  id uuid primary key default gen_random_uuid(),
  item_id uuid not null unique references items on delete cascade,
  image bytea not null,
  thumbnail bytea not null
);
-- WebP does not compress further.
alter table item_images alter image set storage external,
  alter thumbnail set storage external;

-- What only givers see. Sequences order these rows and never reach a client.

create table claims (
  id uuid primary key default gen_random_uuid(),
  position bigint generated by default as identity,
  item_id uuid not null references items on delete cascade,
  list_id uuid not null,
  giver_id uuid not null,
  is_secret boolean not null,
  qty int not null check (qty > 0),
  status claim_status not null,
  updated_at timestamptz not null default now()
);
create index on claims (item_id);
create index on claims (list_id);
create index on claims (giver_id);

create table claim_history (
  id uuid primary key default gen_random_uuid(),
  position bigint generated by default as identity,
  item_id uuid not null references items on delete cascade,
  list_id uuid not null,
  giver_id uuid not null,
  is_secret boolean not null,
  action claim_action not null,
  qty int not null,
  created_at timestamptz not null default now()
);
create index on claim_history (item_id, position);
-- Finds a list's "May already be bought" items without reading its history.
create index on claim_history (list_id) where action = 'purchase_lost';

create table comments (
  id uuid primary key default gen_random_uuid(),
  position bigint generated by default as identity,
  item_id uuid not null references items on delete cascade,
  list_id uuid not null,
  author_id uuid not null,
  is_secret boolean not null default false,
  body text not null check (char_length(body) between 1 and 1000),
  created_at timestamptz not null default now()
);
create index on comments (item_id, position);

create table chat_messages (
  id uuid primary key default gen_random_uuid(),
  position bigint generated by default as identity,
  list_id uuid not null references lists on delete cascade,
  author_id uuid not null,
  is_secret boolean not null default false,
  body text not null check (char_length(body) between 1 and 1000),
  created_at timestamptz not null default now()
);
create index on chat_messages (list_id, position);

-- Changes whenever what a giver would get for the list may have.
create table list_revisions (
  list_id uuid primary key references lists on delete cascade,
  revision uuid not null default gen_random_uuid()
);

-- The name under which an assigned giver writes on their receiver's list. Only
-- its holder can read the row, so no query ties "Secret giver" to a person.
create table aliases (
  id uuid primary key default gen_random_uuid(),
  list_id uuid not null references lists on delete cascade,
  profile_id uuid not null references profiles on delete cascade,
  -- Its exchange was closed, so its claims stay without access to the list.
  is_kept boolean not null default false
);
create index on aliases (list_id, profile_id);
create index on aliases (profile_id);

-- Exchanges

create table exchanges (
  id uuid primary key default gen_random_uuid(),
  organizer_id uuid not null references profiles on delete cascade,
  name text not null check (char_length(name) between 1 and 80),
  budget numeric(10, 2) not null check (budget > 0),
  currency char(3) not null,
  exchange_date date,
  state exchange_state not null default 'open',
  drawn_at timestamptz,
  created_at timestamptz not null default now()
);
create index on exchanges (organizer_id);

create table exchange_members (
  exchange_id uuid not null references exchanges on delete cascade,
  profile_id uuid not null,
  -- Null on the seat of a deleted account.
  display_name text,
  joined_at timestamptz not null default clock_timestamp(),
  primary key (exchange_id, profile_id),
  foreign key (profile_id, display_name) references profiles (id, display_name)
    on update cascade on delete set null (display_name)
);
create index on exchange_members (profile_id);

-- Apart from the seat, which every member may read.
create table linked_lists (
  exchange_id uuid not null,
  profile_id uuid not null,
  list_id uuid not null references lists on delete cascade,
  primary key (exchange_id, profile_id),
  foreign key (exchange_id, profile_id) references exchange_members on delete cascade
);
create index on linked_lists (list_id);

-- Written whole by set_exclusions(), which checks the pairs at once. Foreign
-- keys would check each of up to 150,000 rows on its own.
create table exclusions (
  exchange_id uuid not null,
  giver_id uuid not null,
  receiver_id uuid not null
);
create index on exclusions (exchange_id);

create table assignments (
  exchange_id uuid not null,
  giver_id uuid not null,
  receiver_id uuid not null check (receiver_id <> giver_id),
  nudged_at timestamptz,
  primary key (giver_id, exchange_id),
  unique (exchange_id, receiver_id),
  foreign key (exchange_id, giver_id) references exchange_members on delete cascade,
  foreign key (exchange_id, receiver_id) references exchange_members on delete cascade
);

-- Invites and the inbox

create table invites (
  code text collate "C" primary key check (char_length(code) = 8),
  target_type target_type not null,
  target_id uuid not null,
  list_id uuid references lists on delete cascade
    generated always as (case when target_type = 'list' then target_id end) stored,
  exchange_id uuid references exchanges on delete cascade
    generated always as (case when target_type = 'exchange' then target_id end) stored,
  created_by uuid not null,
  created_at timestamptz not null default now(),
  expires_at timestamptz not null,
  revoked boolean not null default false
);
create index on invites (target_id);
create index on invites (list_id);
create index on invites (exchange_id);

-- The codes that existed when a member was removed. They no longer admit them.
create table invite_bars (
  code text collate "C" not null references invites on delete cascade,
  profile_id uuid not null references profiles on delete cascade,
  primary key (code, profile_id)
);
create index on invite_bars (profile_id);

create table notifications (
  id uuid primary key default gen_random_uuid(),
  profile_id uuid not null references profiles on delete cascade,
  kind notification_kind not null,
  subject_id uuid not null,
  subject text not null,
  list_id uuid references lists on delete set null,
  item_id uuid references items on delete set null,
  exchange_id uuid references exchanges on delete set null,
  is_read boolean not null default false,
  created_at timestamptz not null default now(),
  unique (profile_id, kind, subject_id)
);
create index on notifications (list_id) where list_id is not null;
create index on notifications (item_id) where item_id is not null;
create index on notifications (exchange_id) where exchange_id is not null;

alter table profiles add notify_mail boolean not null default true;

-- Entries that exist already count as mailed.
alter table notifications add is_mailed boolean not null default true;
alter table notifications alter is_mailed set default false;
create index on notifications (profile_id) where not is_read and not is_mailed;

-- One row for each person who has been due a mail.
create table mail_outbox (
  profile_id uuid primary key references profiles on delete cascade,
  -- Stays readable, since every mail repeats it. All it can do is stop them.
  stop_token uuid not null unique default gen_random_uuid(),
  -- Since the last mail that went out.
  tries int not null default 1,
  not_before timestamptz not null
);

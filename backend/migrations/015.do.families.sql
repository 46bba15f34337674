-- Format 1 kept its functions beside the tables. Its views, triggers and defaults go with them.
drop view if exists list_access, claimants, notification_replies cascade;
do $$
declare
  routine text;
begin
  foreach routine in array regexp_split_to_array(trim(E' \n' from '
    accept_invite act_as after_item_write after_leaving_list announce announce_access
    announce_link announce_row apply_claim_change audiences bar_if_removed become
    byline_json change_claim claim_item claimants_of close_exchange count_try
    delete_account deliveries drop_exclusions drop_stranded_claims event_json giver_items
    givers_of has_joined hash_of history_json is_mine is_my_alias item_json
    item_json_fields join_exchange join_list joined_target leave_drawn_state link_list
    list_json list_json_since lock_exchange lock_list lock_my_claim lose_claims me
    my_access my_author_ids my_claims_json my_exchanges my_giving_lists my_signature
    notify_people nudge_receiver on_roster open_session person_json prepare_item
    preview_invite profile_for_email record_claim redeem_identity redeem_sign_in_code
    refuse release_claim remove_exchange_member remove_item require_free_units
    require_state reset_draw save_draw seat_organizer seat_owner session_lifetime
    session_profile set_exclusions sign_message store_nonce store_sign_in_code
    sweep_expired tell_members tell_of_chat_message tell_of_comment tell_of_list_deletion
    topic_scope usable_invite
  '), '\s+') loop
    execute format('drop function if exists public.%I cascade', routine);
  end loop;
end $$;
-- Its checksums are those of files that held these functions too.
update schemaversion set md5 = null;
alter default privileges grant execute on functions to public;

drop table list_revisions;

-- A value added to an enum cannot be used in the same transaction, so each is made anew.

alter type list_role rename to old_list_role;
create type list_role as enum ('owner', 'keeper', 'participant');
alter table list_members alter role type list_role using role::text::list_role;

alter type claim_action rename to old_claim_action;
create type claim_action as enum (
  'reserved', 'quantity_changed', 'purchased', 'purchase_undone', 'released',
  'reservation_lost', 'purchase_lost', 'reservation_lapsed'
);
drop index claim_history_list_id_idx;
alter table claim_history alter action type claim_action using action::text::claim_action;

alter type notification_kind rename to old_notification_kind;
create type notification_kind as enum (
  'item_changed', 'item_removed', 'list_deleted', 'comment_added', 'chat_message',
  'exchange_drawn', 'exchange_reset', 'exchange_deleted', 'member_deleted', 'assignee_deleted', 'nudge',
  'item_received', 'item_not_needed', 'item_wanted_again', 'reservation_lapsed', 'items_added',
  'list_shared', 'claims_lost', 'made_owner', 'made_keeper', 'reminder',
  'exchange_changed', 'assignee_linked'
);
alter table notifications alter kind type notification_kind using kind::text::notification_kind;

alter type target_type rename to old_target_type;
create type target_type as enum ('list', 'group', 'exchange');
alter table invites drop list_id, drop exchange_id;
alter table invites alter target_type type target_type using target_type::text::target_type;

drop type old_list_role, old_claim_action, old_notification_kind, old_target_type;

-- Who a list is for

alter table lists drop owner_id,
  add for_name text check (char_length(for_name) between 1 and 40);
-- Finds the lists whose givers are due a reminder.
create index on lists (event_date);

alter table list_members
  add is_maker boolean not null default false,
  -- Set for owners and keepers. The longest-standing one inherits the list.
  add held_since timestamptz,
  -- False for a seat that came from groups alone.
  add is_direct boolean not null default true;
update list_members set is_maker = true, held_since = joined_at where role = 'owner';
alter table list_members
  add check ((role = 'participant') = (held_since is null)),
  add check (role <> 'participant' or not is_maker),
  add check (role = 'participant' or is_direct);
create unique index on list_members (list_id) where is_maker;
create index on list_members (list_id, held_since) where held_since is not null;

-- Keeps someone from getting a seat through a group.
create table list_bars (
  list_id uuid not null references lists on delete cascade,
  profile_id uuid not null references profiles on delete cascade,
  -- The list is, or was, for them. Then no code or draw opens it either.
  is_for_good boolean not null,
  primary key (list_id, profile_id)
);
create index on list_bars (profile_id);
insert into list_bars
select distinct l.id, b.profile_id, false
from invite_bars b join invites i using (code) join lists l on l.id = i.target_id
where not exists (select from list_members m where m.list_id = l.id and m.profile_id = b.profile_id);

-- Groups

create table groups (
  id uuid primary key default gen_random_uuid(),
  founder_id uuid not null references profiles,
  name text not null check (char_length(name) between 1 and 80)
);
create index on groups (founder_id);

create table group_members (
  group_id uuid not null references groups on delete cascade,
  profile_id uuid not null,
  display_name text not null,
  joined_at timestamptz not null default clock_timestamp(),
  primary key (group_id, profile_id),
  foreign key (profile_id, display_name) references profiles (id, display_name)
    on update cascade on delete cascade
);
create index on group_members (profile_id);

create table list_groups (
  list_id uuid not null references lists on delete cascade,
  group_id uuid not null references groups on delete cascade,
  primary key (list_id, group_id)
);
create index on list_groups (group_id);

alter table invites
  add list_id uuid references lists on delete cascade
    generated always as (case when target_type = 'list' then target_id end) stored,
  add group_id uuid references groups on delete cascade
    generated always as (case when target_type = 'group' then target_id end) stored,
  add exchange_id uuid references exchanges on delete cascade
    generated always as (case when target_type = 'exchange' then target_id end) stored;
create index on invites (list_id);
create index on invites (group_id);
create index on invites (exchange_id);

-- After the day

alter table items
  add is_received boolean not null default false check (not (is_received and is_suggestion)),
  add is_past boolean not null default false check (is_suggestion or not is_past);

alter table claims
  add is_past boolean not null default false check (status = 'purchased' or not is_past),
  add is_cleared boolean not null default false;
drop index claims_giver_id_idx;
create index on claims (giver_id, list_id);

-- Claims that ended without their giver's doing, so that the gift may already be bought.
create table lapsed_claims (
  item_id uuid not null references items on delete cascade,
  list_id uuid not null,
  giver_id uuid not null,
  is_secret boolean not null,
  primary key (item_id, giver_id)
);
create index on lapsed_claims (list_id);
insert into lapsed_claims
select distinct item_id, list_id, giver_id, is_secret from claim_history where action = 'purchase_lost';

create table reminders (
  list_id uuid not null references lists on delete cascade,
  profile_id uuid not null references profiles on delete cascade,
  event_date date not null,
  primary key (list_id, profile_id, event_date)
);
create index on reminders (profile_id);

-- Counts a list's comments per item.
create index on comments (list_id, item_id);

-- The inbox

alter table notifications
  add list_title text,
  add list_for text[] not null default '{}',
  add changes text[] not null default '{}',
  -- The exchange through which alone its reader had the list. A reset deletes the entry.
  add drawn_in uuid;
update notifications n set list_title = l.title, list_for = array[m.display_name]
from lists l join list_members m on m.list_id = l.id and m.is_maker
where l.id = n.list_id;
update notifications set list_title = subject where kind = 'list_deleted';
drop index notifications_list_id_idx;
create index on notifications (list_id, profile_id) where list_id is not null;

-- Writes

create table idempotency_keys (
  profile_id uuid not null references profiles on delete cascade,
  key_hash text collate "C" not null,
  request_hash text not null,
  -- What the request made: one id or code, or several for a paste.
  ids text[] not null,
  expires_at timestamptz not null default now() + interval '1 day',
  primary key (profile_id, key_hash)
);

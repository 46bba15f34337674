grant select, update (is_read) on notifications to wishlist_caller;
create policy own on notifications using (profile_id = me());

create trigger announce after insert or update of id on notifications for each row
  when (not new.is_read) execute function announce_row('notification.added', 'profile_id', 'id');

-- Whoever loses a claim or changes role is told, whatever their switches.
create function wants(person profiles, kind notification_kind) returns boolean immutable
return case
  when kind in ('comment_added', 'chat_message') then person.notify_conversations
  when kind in ('item_changed', 'item_received', 'items_added', 'list_shared', 'reminder')
    then person.notify_gifts
  when kind in (
    'exchange_drawn', 'exchange_changed', 'member_deleted', 'assignee_deleted', 'assignee_linked', 'nudge'
  ) then person.notify_exchanges
  else true
end;

-- Gives each recipient who wants it a copy of the entry, in place of an older
-- one about the same thing. News that would only pile up leaves an unread entry as it is.
create function notify_people(recipients uuid[], entry notifications) returns void language plpgsql as $$
begin
  insert into notifications as n (
    profile_id, kind, subject_id, subject, list_id, item_id, exchange_id, list_title, list_for,
    changes, drawn_in, is_read
  )
  select p.id, entry.kind, entry.subject_id, entry.subject, entry.list_id, entry.item_id,
    entry.exchange_id, entry.list_title, coalesce(entry.list_for, '{}'), entry.changes,
    coalesce(entry.drawn_in, case when not exists (
      select from list_members where list_id = entry.list_id and profile_id = p.id
    ) then (
      select exchange_id from drawn_lists where list_id = entry.list_id and profile_id = p.id limit 1
    ) end),
    -- The lists that someone gets by joining a group are no news to them.
    entry.kind = 'list_shared' and p.id is not distinct from me()
  from profiles p
  where p.id = any (recipients) and wants(p, entry.kind)
  order by p.id
  on conflict (profile_id, kind, subject_id) do update
  set id = excluded.id, subject = excluded.subject, created_at = excluded.created_at,
    list_title = excluded.list_title, list_for = excluded.list_for, drawn_in = excluded.drawn_in,
    is_read = excluded.is_read,
    changes = case when n.is_read then excluded.changes
      else n.changes || array(select c from unnest(excluded.changes) c where c <> all (n.changes)) end
  where n.is_read or entry.kind not in ('comment_added', 'chat_message', 'items_added');
end $$;

-- About a list or one of its items. Nobody is told of their own act.
create function tell_of_list(
  recipients uuid[], the_kind notification_kind, list uuid, item uuid default null,
  changes text[] default '{}', drawn_in uuid default null
) returns void language plpgsql as $$
declare
  entry notifications;
begin
  if the_kind <> 'list_shared' then
    recipients := array_remove(recipients, me());
  end if;
  if cardinality(recipients) = 0 then
    return;
  end if;
  select the_kind, list, item, changes, drawn_in, coalesce(item, list),
    coalesce((select title from items where id = item), l.title), l.title,
    case when l.for_name is not null then array[l.for_name] else array(
      select display_name from list_members where list_id = list and held_since is not null order by held_since
    ) end
  into entry.kind, entry.list_id, entry.item_id, entry.changes, entry.drawn_in, entry.subject_id,
    entry.subject, entry.list_title, entry.list_for
  from lists l where l.id = list;
  perform notify_people(recipients, entry);
end $$;

create function tell_of_exchange(
  recipients uuid[], the_kind notification_kind, exchange uuid, changes text[] default '{}'
) returns void language plpgsql as $$
declare
  entry notifications;
begin
  select the_kind, id, id, name, changes
  into entry.kind, entry.exchange_id, entry.subject_id, entry.subject, entry.changes
  from exchanges where id = exchange;
  perform notify_people(recipients, entry);
end $$;

-- The names of the fields whose flag is set, in order.
create function changed_fields(names text[], flags boolean[]) returns text[] immutable
return array(select name from unnest(names, flags) as field (name, is_changed) where is_changed);

-- Null marks all. An entry that is being replaced or deleted is passed over,
-- since waiting for it while holding others could deadlock.
create function mark_read(ids uuid[]) returns void language sql as $$
  update notifications set is_read = true where id = any (array(
    select id from notifications where not is_read and (ids is null or id = any (ids)) for update skip locked
  ));
$$;
grant execute on function mark_read to wishlist_session;

-- The policies decide what an entry opens, so a tap never finds a locked door.
create view notification_replies with (security_invoker) as
  select n.id, n.kind, n.created_at, n.subject, n.list_title, json_build_object(
    'id', n.id, 'kind', n.kind, 'subject', n.subject, 'listTitle', n.list_title, 'listFor', n.list_for,
    'changes', n.changes,
    'listId', (select id from lists where id = n.list_id),
    'itemId', (select id from items where id = n.item_id),
    'exchangeId', (select id from exchanges where id = n.exchange_id),
    'isRead', n.is_read, 'createdAt', n.created_at
  ) as json
  from notifications n;
grant select on notification_replies to wishlist_caller;

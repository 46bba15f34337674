-- Puts an entry in the inbox of each recipient who wants its kind. A new entry
-- replaces an older one about the same thing, and a conversation that is still
-- unread is left as it is.
create function notify_people(
  recipients uuid[], the_kind notification_kind, the_subject_id uuid, the_subject text,
  list uuid default null, item uuid default null, exchange uuid default null
) returns void language plpgsql as $$
declare
  is_conversation boolean := the_kind in ('comment_added', 'chat_message');
begin
  insert into notifications as n (profile_id, kind, subject_id, subject, list_id, item_id, exchange_id)
  select p.id, the_kind, the_subject_id, the_subject, list, item, exchange
  from profiles p
  where p.id = any (recipients) and case
    when is_conversation then p.notify_conversations and p.id <> me()
    when the_kind in ('item_changed', 'item_removed', 'list_deleted') then p.notify_gifts and p.id <> me()
    else p.notify_exchanges
  end
  order by p.id
  on conflict (profile_id, kind, subject_id) do update
  set id = excluded.id, subject = excluded.subject, created_at = excluded.created_at, is_read = false
  where n.is_read or not is_conversation;
end $$;

-- Claims with the person behind each alias. Callers cannot read it.
create view claimants as
  select c.id as claim_id, c.list_id, c.item_id, coalesce(a.profile_id, c.giver_id) as profile_id
  from claims c
  left join aliases a on c.is_secret and a.id = c.giver_id;

create function claimants_of(item uuid) returns uuid[] stable
return array(select profile_id from claimants where item_id = item);

-- The list, group, exchange or inbox whose events a topic carries. Null when the caller cannot see it.
create function topic_scope(kind text, subject uuid) returns uuid language plpgsql stable as $$
begin
  return case kind
    when 'list' then (select id from lists where id = subject)
    when 'item' then (select list_id from items where id = subject)
    when 'group' then (select id from groups where id = subject)
    when 'exchange' then (select id from exchanges where id = subject)
    when 'inbox' then (select id from profiles where id = subject)
  end;
end $$;

-- Sorts the listening sessions that still have the scope into groups that see
-- an event alike, so that a thousand givers cost a few reads. Owners, and
-- people with a row of their own in the event, each form their own group.
create function audiences(scope uuid, subject uuid, is_hidden boolean, only_for uuid, listeners uuid[])
returns table (viewer uuid, is_told boolean, seats int[])
language plpgsql stable security definer set search_path from current as $$
declare
  item uuid := coalesce((select item_id from comments where id = subject), subject);
  authors uuid[] := array(
    select giver_id from claims where item_id = item
    union select giver_id from lapsed_claims where item_id = item
    union select giver_id from shown_history(item)
    union select created_by from items where id = item
    union select author_id from comments where id = subject
    union select author_id from chat_messages where id = subject
  );
  involved uuid[] := authors || array(select profile_id from aliases where id = any (authors));
begin
  return query
  with listening as (
    select l.seat::int, s.profile_id,
      not (is_hidden and m.is_blind) and s.profile_id = coalesce(only_for, s.profile_id) as is_told,
      case when m.is_blind or s.profile_id = any (involved) then s.profile_id end as individual
    from unnest(listeners) with ordinality as l (id, seat),
    -- The limits make these index lookups per listener, whatever the statistics say.
    lateral (select profile_id from sessions where id = l.id and expires_at > now() limit 1) s,
    lateral (
      select is_blind from list_access where list_id = scope and profile_id = s.profile_id
      union all select false from group_members where group_id = scope and profile_id = s.profile_id
      union all select false from exchange_members where exchange_id = scope and profile_id = s.profile_id
      union all select false where s.profile_id = scope
      limit 1
    ) m
  )
  select (array_agg(l.profile_id))[1], l.is_told, array_agg(l.seat)
  from listening l group by l.is_told, l.individual;
end $$;

-- An event's fields as the caller sees them, or null if they do not.
create function event_json(type text, scope uuid, subject uuid) returns json
language plpgsql stable as $$
begin
  return case
    when type in ('item.changed', 'claim.changed') then
      json_build_object('listId', scope, 'itemId', subject, 'item', item_json(subject)::json)
    when type in ('comment.added', 'chat.message') then (
      select json_build_object(
        case type when 'comment.added' then 'itemId' else 'listId' end, thread_id, 'message', json::json
      ) from message_replies where id = subject
    )
    when type in ('list.changed', 'member.joined') then json_build_object('listId', scope)
    when type = 'group.changed' then json_build_object('groupId', scope)
    when type = 'access.changed' then '{}'
    when type = 'exchange.changed' then json_build_object('exchangeId', scope)
    when type = 'notification.added' then (
      select json_build_object('notification', json) from notification_replies where id = event_json.subject
    )
  end;
end $$;

-- Authorises an event at the moment it is sent. `seats` are positions in
-- `listeners`, from 1. A listener in no group has lost access to the scope.
create function deliveries(
  type text, scope uuid, subject uuid, is_hidden boolean, only_for uuid, listeners uuid[]
) returns json language plpgsql as $$
declare
  audience record;
  groups json[] := '{}';
begin
  for audience in select * from audiences(scope, subject, is_hidden, only_for, listeners) loop
    perform become(audience.viewer);
    groups := groups || json_build_object(
      'seats', audience.seats,
      'fields', case when audience.is_told then event_json(type, scope, subject) end
    );
  end loop;
  return to_json(groups);
end $$;

grant execute on function topic_scope, audiences, deliveries to wishlist_session;
grant execute on function event_json to wishlist_caller;

-- The JSON of lists, items and messages is built here, as text, so that opening
-- a list is one round trip and a live event shows what a request would. All of
-- it runs as the caller, under the policies.

create function item_json_fields(item items) returns text stable
return (
  select left(substr(row_to_json(fields)::text, 2), -1) from (
    select item.id, item.list_id as "listId", item.title, item.url, item.price::text,
      item.currency, item.quantity, item.priority, item.note, item.sort,
      '/images/' || item.image_id as "imageUrl",
      '/images/' || item.image_id || '/thumbnail' as "thumbnailUrl"
  ) fields
);

-- roster_name is null for an author who is no longer on the roster.
create function person_json(author uuid, is_secret boolean, roster_name text) returns text stable
return case
  when is_secret then '{"id":null,"displayName":"Secret giver"}'
  when roster_name is null then '{"id":null,"displayName":"Former member"}'
  else concat('{"id":"', author, '","displayName":', to_json(roster_name), '}')
end;

-- The members that name a row's author: `"<key>":{...},"isMine":...`.
create function byline_json(key text, author uuid, is_secret boolean, roster_name text)
returns text stable
return concat(
  '"', key, '":', person_json(author, is_secret, roster_name),
  case when is_mine(author, is_secret) then ',"isMine":true' else ',"isMine":false' end
);

-- The limit makes this one index lookup per row, however long the roster is.
create function on_roster(list uuid, author uuid) returns table (display_name text) stable
begin atomic
  select display_name from list_members where list_id = list and profile_id = author limit 1;
end;

create view claim_replies with (security_invoker) as
  select c.id, c.position, c.list_id, c.item_id, c.giver_id, concat(
    '{"id":"', c.id, '","qty":', c.qty, ',"status":"', c.status, '",',
    byline_json('giver', c.giver_id, c.is_secret, m.display_name), '}'
  ) as json
  from claims c
  left join on_roster(c.list_id, c.giver_id) m on true;

-- A thread's id is its item's for comments and its list's for chat.
create view message_replies with (security_invoker) as
  select t.id, t.position, t.thread_id, concat(
    '{"id":"', t.id, '","body":', to_json(t.body), ',"createdAt":', to_json(t.created_at), ',',
    byline_json('author', t.author_id, t.is_secret, m.display_name), '}'
  ) as json
  from (
    select id, position, item_id as thread_id, list_id, author_id, is_secret, body, created_at from comments
    union all
    select id, position, list_id, list_id, author_id, is_secret, body, created_at from chat_messages
  ) t
  left join on_roster(t.list_id, t.author_id) m on true;

create view notification_replies with (security_invoker) as
  select id, kind, created_at, json_build_object(
    'id', id, 'kind', kind, 'subject', subject, 'listId', list_id, 'itemId', item_id,
    'exchangeId', exchange_id, 'isRead', is_read, 'createdAt', created_at
  ) as json
  from notifications;

-- What a giver gets beyond an item's json_fields, for a whole list or one item.
-- is_whole is a constant, so each use gets a plan for its own case.
create function giver_items(list uuid, is_whole boolean, item uuid default null)
returns table (is_suggestion boolean, sort int, is_removed boolean, json_fields text, giver_fields text)
stable begin atomic
  select i.is_suggestion, i.sort, i.deleted_at is not null, i.json_fields,
    case when i.is_suggestion then ',"isSuggestion":true,' || (
      select byline_json('suggestedBy', i.created_by, i.is_secret, min(m.display_name))
      from on_roster(list, i.created_by) m
    ) else ',"isSuggestion":false' end
    || case when i.deleted_at is null then '' else ',"isRemoved":true' end
    || case when i.id in (
      select item_id from claim_history where list_id = list and action = 'purchase_lost'
    ) then ',"mayBeBought":true' else '' end
    -- A map, built once. As a join, the plan for a usual list would be quadratic on a long one.
    || coalesce((
      select jsonb_object_agg(item_id::text, json) from (
        select item_id, concat(',"claims":[', string_agg(json, ',' order by position), ']') as json
        from claim_replies where list_id = list and (is_whole or item_id = item)
        group by item_id
      ) by_item
    ) ->> i.id::text, ',"claims":[]')
  from items i
  where i.list_id = list and (is_whole or i.id = item);
end;

create function history_json(item uuid) returns text language plpgsql stable as $$
begin
  return (
    select concat('[', string_agg(concat(
      '{"id":"', h.id, '","action":"', h.action, '","qty":', h.qty, ',"createdAt":', to_json(h.created_at), ',',
      byline_json('giver', h.giver_id, h.is_secret, m.display_name), '}'
    ), ',' order by h.position), ']')
    from (select * from claim_history where item_id = item order by position desc limit 50) h
    left join on_roster(h.list_id, h.giver_id) m on true
  );
end $$;

-- Null when the caller cannot see the item.
create function item_json(item uuid) returns text language plpgsql stable as $$
begin
  return (
    select case
      when i.created_by = me() and not i.is_suggestion then concat('{', i.json_fields, '}')
      else (
        select concat('{', g.json_fields, g.giver_fields, ',"history":', history_json(item), '}')
        from giver_items(i.list_id, false, item) g
      )
    end
    from items i where i.id = item
  );
end $$;

-- Null when the caller cannot see the list.
create function list_json(list uuid) returns text language plpgsql stable as $$
declare
  head text;
  is_owner boolean;
  is_on_roster boolean;
  drawn_in uuid[];
  exchange json;
begin
  select l.owner_id = me(), concat(
    '{"id":"', l.id, '","title":', to_json(l.title), ',"occasion":"', l.occasion,
    '","eventDate":', coalesce(to_json(l.event_date), 'null'), ',"note":', coalesce(to_json(l.note), 'null'),
    ',"owner":', person_json(l.owner_id, false, o.display_name)
  ) into is_owner, head
  from lists l join list_members o on o.list_id = list and o.profile_id = l.owner_id
  where l.id = list;

  if not found then
    return null;
  elsif is_owner then
    return (
      select concat(head, ',"role":"owner","itemCount":', count(*), ',"items":[',
        string_agg('{' || json_fields || '}', ','), ']}')
      from (select json_fields from items where list_id = list order by is_suggestion, sort) wishes
    );
  end if;

  select bool_or(exchange_id is null), array_agg(exchange_id) filter (where exchange_id is not null)
  into is_on_roster, drawn_in from my_access() where list_id = list;
  if drawn_in is not null then
    select json_build_object('id', id, 'budget', budget::text, 'currency', currency) into exchange
    from exchanges where id = any (drawn_in) order by drawn_at desc limit 1;
  end if;
  return (
    select concat(head, ',"role":"participant","isOnRoster":', is_on_roster::text,
      ',"exchange":', coalesce(exchange, 'null'),
      ',"itemCount":', count(*) filter (where not is_removed), ',"items":[',
      string_agg(concat('{', json_fields, giver_fields, '}'), ','), ']}')
    from (select * from giver_items(list, true) order by is_suggestion, sort) gifts
  );
end $$;

grant select on claim_replies, message_replies, notification_replies to wishlist_caller;
grant execute on function person_json, byline_json, on_roster, giver_items, history_json, item_json,
  list_json to wishlist_session, wishlist_caller;

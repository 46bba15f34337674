-- The JSON of lists and items is built here, as text, so that opening a list is
-- one round trip and a live event shows what a request would. It runs as the
-- caller, under the policies.

create function is_wanted(is_removed boolean, is_received boolean, is_past boolean) returns boolean immutable
return not (is_removed or is_received or is_past);

-- The members that an item has for a giver, whatever others did about it.
create function giver_flags_json(is_suggestion boolean, is_removed boolean, is_past boolean) returns text immutable
return case when is_suggestion then ',"isSuggestion":true' else ',"isSuggestion":false' end
  || flag_json('isRemoved', is_removed) || flag_json('isPast', is_past);

-- The members of a giver's items, for a whole list or one item.
-- is_whole is a constant, so each use gets a plan for its own case.
create function giver_items(list uuid, is_whole boolean, item uuid default null)
returns table (id uuid, is_suggestion boolean, sort int, is_wanted boolean, json_fields text)
stable begin atomic
  select i.id, i.is_suggestion, i.sort, is_wanted(i.deleted_at is not null, i.is_received, i.is_past),
    i.json_fields || giver_flags_json(i.is_suggestion, i.deleted_at is not null, i.is_past)
    || case when i.is_suggestion then ',' || (
      select byline_json('suggestedBy', i.created_by, i.is_secret, min(m.display_name))
      from on_roster(list, i.created_by) m
    ) else '' end
    -- A map, built once. As a join, the plan for a usual list would be quadratic on a long one.
    || coalesce((
      select jsonb_object_agg(item_id::text, json) from (
        select item_id, concat(
          ',"claims":[', string_agg(claim, ',' order by position), ']',
          flag_json('mayBeBought', count(is_my_lapse) > 0), flag_json('hasLapsed', bool_or(is_my_lapse)),
          ',"commentCount":' || nullif(count(is_comment), 0)::text
        ) as json
        from (
          select item_id, position, json as claim, null::boolean as is_my_lapse, null::boolean as is_comment
          from claim_replies where list_id = list and (is_whole or item_id = item)
          union all
          select item_id, null, null, is_mine(giver_id, is_secret), null
          from lapsed_claims where list_id = list and (is_whole or item_id = item)
          union all
          select item_id, null, null, null, true
          from comments where list_id = list and (is_whole or item_id = item)
        ) activity
        group by item_id
      ) by_item
    ) ->> i.id::text, ',"claims":[]')
  from items i
  where i.list_id = list and (is_whole or i.id = item);
end;

create function shown_history(item uuid) returns setof claim_history stable
begin atomic
  select * from claim_history where item_id = item order by position desc limit {{LIMITS.history}};
end;

create function history_json(item uuid) returns text language plpgsql stable as $$
begin
  return (
    select concat('[', string_agg(concat(
      '{"id":"', h.id, '","action":"', h.action, '","qty":', h.qty, ',"createdAt":', to_json(h.created_at), ',',
      byline_json('giver', h.giver_id, h.is_secret, m.display_name), '}'
    ), ',' order by h.position), ']')
    from shown_history(item) h
    left join on_roster(h.list_id, h.giver_id) m on true
  );
end $$;

-- Null when the caller cannot see the item.
create function item_json(item uuid) returns text language plpgsql stable as $$
begin
  return (
    select case when (my_access(i.list_id)).is_blind then '{' || i.json_fields || '}' else (
      select concat('{', g.json_fields, ',"history":', history_json(item), '}')
      from giver_items(i.list_id, false, item) g
    ) end
    from items i where i.id = item
  );
end $$;

-- Some of a list's items, as the list shows them.
create function items_json(list uuid, ids uuid[]) returns text language plpgsql stable as $$
begin
  perform require_list(list, 'see');
  return concat('[', case when (my_access(list)).is_blind then (
    select string_agg('{' || json_fields || '}', ',' order by sort) from items where id = any (ids)
  ) else (
    select string_agg('{' || json_fields || '}', ',' order by sort) from giver_items(list, true) where id = any (ids)
  ) end, ']');
end $$;

-- What drawn exchanges mean for a giver on this list.
create function draw_json_fields(list uuid) returns text
language plpgsql stable security definer set search_path from current as $$
begin
  perform from linked_lists l join exchanges e on e.id = l.exchange_id where l.list_id = list and e.state = 'drawn';
  if not found or list not in (select my_lists('give')) then
    return '"isLinked":false,"isSecretGiver":false,"exchange":null';
  end if;
  return concat('"isLinked":true,"isSecretGiver":', gives_in_secret(list)::text, ',"exchange":', coalesce((
    select json_build_object('id', id, 'budget', budget::text, 'currency', currency)
    from drawn_lists join exchanges on id = exchange_id
    where list_id = list and profile_id = me() order by drawn_at desc limit 1
  ), 'null'));
end $$;

-- Null when the caller cannot see the list.
create function list_json(list uuid) returns text language plpgsql stable as $$
declare
  access list_access := my_access(list);
  head text := (
    select concat('{', json_fields, ',"note":', coalesce(to_json(note), 'null'), ',"role":"', access.role, '"')
    from list_heads where id = list
  );
begin
  if head is null then
    return null;
  elsif access.is_blind then
    return (
      select concat(head, ',"itemCount":', count(*) filter (where is_wanted(false, is_received, false)),
        ',"items":[', '{' || string_agg(json_fields, '},{') || '}', ']}')
      from (select json_fields, is_received from items where list_id = list order by is_suggestion, sort) wishes
    );
  end if;
  return (
    select concat(head, ',"isOnRoster":', access.is_on_roster::text, ',', draw_json_fields(list),
      ',"itemCount":', count(*) filter (where is_wanted),
      ',"items":[', '{' || string_agg(json_fields, '},{') || '}', ']}')
    from (select * from giver_items(list, true) order by is_suggestion, sort) gifts
  );
end $$;

-- The lists on whose roster the caller is, with the claimed items that their
-- progress is counted from. The next event comes first, and past ones last.
create function list_summaries(only_group uuid) returns json language plpgsql stable as $$
begin
  return (
    select concat('[', string_agg(concat(
      '{', h.json_fields, ',"role":"', mine.role, '","itemCount":', (
        select count(*) from items where list_id = h.id and is_wanted(deleted_at is not null, is_received, is_past)
      ), ',"tallies":', (
        select coalesce(json_agg(json_build_object(
          'quantity', i.quantity, 'isReceived', i.is_received, 'isRemoved', i.deleted_at is not null,
          'isPast', i.is_past, 'claims', claimed.claims
        )), '[]')
        from (
          select item_id, json_agg(json_build_object(
            'qty', qty, 'status', status, 'isPast', is_past, 'isMine', is_mine(giver_id, is_secret)
          )) as claims
          from claims where list_id = h.id group by item_id
        ) claimed join items i on i.id = claimed.item_id
      ), '}'
    ), ',' order by
      -- A day of grace, since the server does not know the caller's time zone.
      h.event_date < current_date - 1 is true, abs(h.event_date - (current_date - 1)),
      mine.joined_at desc, h.created_at desc
    ), ']')
    from list_members mine join list_heads h on h.id = mine.list_id
    where mine.profile_id = me()
      and (only_group is null or mine.list_id in (select list_id from list_groups where group_id = only_group))
  );
end $$;

-- A definer, for the claims that a closed exchange left on lists now out of reach.
create function my_claims_to_buy()
returns table (list uuid, item uuid, claim_json text, list_fields text, bare_item_json text)
language sql stable security definer set search_path from current as $$
  select h.id, i.id, c.json, h.json_fields, jsonb_set(jsonb_set(concat(
    '{', i.json_fields, giver_flags_json(i.is_suggestion, i.deleted_at is not null, i.is_past),
    ',"claims":[', c.json, ']}'
  )::jsonb, '{imageUrl}', 'null'), '{thumbnailUrl}', 'null')::text
  from claim_replies c
  join claims using (id)
  join items i on i.id = c.item_id
  join list_heads h on h.id = c.list_id
  where c.giver_id = any (author_ids(me())) and not claims.is_cleared and not i.is_received
  order by h.event_date, min(c.position) over (partition by h.id), c.position;
$$;

create function my_claims_json() returns text language plpgsql stable as $$
begin
  return (
    select concat('[', string_agg(concat(
      left(claim_json, -1), ',"item":', coalesce('{' || shown.json_fields || '}', bare_item_json),
      ',"list":{', list_fields, ',"canOpen":', (shown.id is not null)::text, '}}'
    ), ',' order by ordinality), ']')
    from my_claims_to_buy() with ordinality
    left join lateral (select * from giver_items(list, false, item) offset 0) shown on true
  );
end $$;

grant execute on function is_wanted, giver_flags_json, giver_items, shown_history, history_json,
  items_json, draw_json_fields, my_claims_to_buy to wishlist_caller;
grant execute on function item_json, list_json, list_summaries, my_claims_json to wishlist_session, wishlist_caller;

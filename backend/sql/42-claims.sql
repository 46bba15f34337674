-- Every claim write checks access, holds the list and writes in one definer
-- function. A giver's own SELECT ... FOR UPDATE would lock nothing, since no
-- policy lets a giver update a wish.

grant select on claims, claim_history, lapsed_claims to wishlist_caller;
create policy givers on claims using (list_id in (select my_lists('give')));
create policy givers on claim_history using (list_id in (select my_lists('give')));
create policy givers on lapsed_claims using (list_id in (select my_lists('give')));

create view claim_replies with (security_invoker) as
  select c.id, c.position, c.list_id, c.item_id, c.giver_id,
    '{"id":"' || c.id::text || '","qty":' || c.qty::text || ',"status":"' || c.status::text || '",'
    || byline_json('giver', c.giver_id, c.is_secret, m.display_name)
    || flag_json('isPast', c.is_past)
    || flag_json('isCleared', c.is_cleared and is_mine(c.giver_id, c.is_secret)) || '}' as json
  from claims c
  left join on_roster(c.list_id, c.giver_id) m on true;
grant select on claim_replies to wishlist_caller;

create function claim_json(claim_id uuid) returns text language plpgsql stable as $$
begin
  return (select json from claim_replies where id = claim_id);
end $$;

create function record_claim(claim claims, the_action claim_action) returns void
language plpgsql as $$
begin
  insert into claim_history (item_id, list_id, giver_id, is_secret, action, qty)
  values (claim.item_id, claim.list_id, claim.giver_id, claim.is_secret, the_action, claim.qty);
  perform announce('claim.changed', claim.list_id, claim.item_id, true);
end $$;

-- Refuses unless `more` further units of the item are free.
create function require_free_units(item uuid, more int) returns void language plpgsql as $$
declare
  it record;
begin
  select deleted_at, is_received, quantity - (select coalesce(sum(qty), 0) from claims where item_id = item) as free
  into it from items where id = item;
  if it.deleted_at is not null then
    perform refuse('item_removed');
  elsif it.is_received then
    perform refuse('item_received');
  elsif more > it.free then
    perform refuse('already_reserved', case
      when it.free > 1 then format('Only %s are left', it.free) when it.free = 1 then 'Only 1 is left' else ''
    end);
  end if;
end $$;

-- Null arguments keep the claim's values, so a retry changes nothing.
create function apply_claim_change(claim claims, new_qty int, new_status claim_status)
returns void language plpgsql as $$
declare
  changed claims;
begin
  if new_qty > claim.qty then
    perform require_free_units(claim.item_id, new_qty - claim.qty);
  end if;
  update claims set qty = coalesce(new_qty, qty), status = coalesce(new_status, status),
    is_past = false, is_cleared = false, updated_at = now()
  where id = claim.id and (qty <> new_qty or status <> new_status) returning * into changed;
  if changed.qty <> claim.qty then
    perform record_claim(changed, 'quantity_changed');
  end if;
  if changed.status <> claim.status then
    perform record_claim(changed, case changed.status
      when 'purchased' then 'purchased'::claim_action else 'purchase_undone' end);
  end if;
  if claim.is_past and not changed.is_past then
    update items set is_past = false where id = claim.item_id and is_past;
  end if;
end $$;

create function drop_my_lapse(item uuid) returns boolean language plpgsql as $$
begin
  delete from lapsed_claims where item_id = item and is_mine(giver_id, is_secret);
  return found;
end $$;

create function claim_item(item uuid, new_qty int, new_status claim_status) returns json
language plpgsql security definer set search_path from current as $$
declare
  list uuid := hold_item(item, 'give');
  claim claims;
  is_new boolean;
begin
  select * into claim from claims where item_id = item and is_mine(giver_id, is_secret);
  is_new := not found;
  if is_new then
    perform require_free_units(item, coalesce(new_qty, 1));
    claim.is_secret := gives_in_secret(list);
    insert into claims (item_id, list_id, giver_id, is_secret, qty, status)
    values (item, list, my_signature(list, claim.is_secret), claim.is_secret,
      coalesce(new_qty, 1), coalesce(new_status, 'reserved'))
    returning * into claim;
    perform drop_my_lapse(item), record_claim(claim, claim.status::text::claim_action);
  else
    perform apply_claim_change(claim, new_qty, new_status);
  end if;
  return json_build_object('isNew', is_new, 'claim', claim_json(claim.id)::json);
end $$;

-- A claim's giver may change it even after a closed exchange ended their access.
create function hold_my_claim(claim_id uuid) returns claims language plpgsql as $$
declare
  claim claims;
begin
  perform hold(list_id) from claims where id = claim_id;
  select * into claim from claims where id = claim_id;
  if not found or is_mine(claim.giver_id, claim.is_secret) is not true then
    perform refuse(case when item_refusal(claim.item_id, 'give') is null then 'author_only' else 'not_found' end);
  end if;
  return claim;
end $$;

create function change_claim(claim_id uuid, new_qty int, new_status claim_status) returns text
language plpgsql security definer set search_path from current as $$
begin
  perform apply_claim_change(hold_my_claim(claim_id), new_qty, new_status);
  return claim_json(claim_id);
end $$;

create function release_claim(claim_id uuid) returns void
language plpgsql security definer set search_path from current as $$
declare
  claim claims := hold_my_claim(claim_id);
begin
  if claim.status = 'purchased' then
    perform refuse('undo_purchase_first');
  end if;
  delete from claims where id = claim_id;
  perform record_claim(claim, 'released');
end $$;

-- Takes it off its giver's To buy, and frees nothing.
create function clear_claim(claim_id uuid) returns void
language plpgsql security definer set search_path from current as $$
declare
  claim claims := hold_my_claim(claim_id);
begin
  if not claim.is_past and exists (select from items where id = claim.item_id and deleted_at is null) then
    perform refuse('still_to_buy');
  end if;
  update claims set is_cleared = true where id = claim_id;
  perform announce('claim.changed', claim.list_id, claim.item_id, true, me());
end $$;

-- The caller says that they have not bought it after all.
create function dismiss_lapse(item uuid) returns void
language plpgsql security definer set search_path from current as $$
declare
  list uuid := hold_item(item, 'give');
begin
  if drop_my_lapse(item) then
    perform announce('claim.changed', list, item, true);
  end if;
end $$;

-- Ends a claim without its giver's doing.
create function end_claim(claim claims, the_action claim_action) returns void language plpgsql as $$
begin
  delete from claims where id = claim.id;
  perform record_claim(claim, the_action);
  if the_action <> 'reservation_lost' then
    insert into lapsed_claims values (claim.item_id, claim.list_id, claim.giver_id, claim.is_secret)
    on conflict do nothing;
  end if;
end $$;

-- True if there were any.
create function lose_claims(list uuid, authors uuid[]) returns boolean language plpgsql as $$
begin
  perform end_claim(c, case c.status when 'purchased' then 'purchase_lost'::claim_action else 'reservation_lost' end)
  from claims c where c.giver_id = any (authors) and c.list_id = list;
  return found;
end $$;

grant execute on function claim_json to wishlist_caller;
grant execute on function claim_item, change_claim, release_claim, clear_claim, dismiss_lapse
  to wishlist_session, wishlist_caller;

-- A code stays after it has ended, since its link is a member's way back.

alter table invites alter created_by set default me();
grant select, insert (code, target_type, target_id, expires_at), update (revoked)
  on invites to wishlist_caller;
create policy hosts on invites using (case target_type
  when 'list' then target_id in (select my_lists('edit'))
  when 'group' then target_id in (select id from groups where founder_id = me())
  else target_id in (select id from exchanges where organizer_id = me())
end);

create function require_host(the_type target_type, target uuid) returns void language plpgsql stable as $$
begin
  case the_type
    when 'list' then perform require_list(target, 'edit');
    when 'group' then perform require_group(target, true);
    else perform require_exchange(target, true);
  end case;
end $$;

create function hold_as_host(the_type target_type, target uuid) returns void
language sql security definer set search_path from current as $$
  select hold(target);
  select require_host(the_type, target);
$$;

-- Someone who was removed needs a code that was made afterwards.
create function bar_codes_if_removed(target uuid, member uuid) returns void language sql as $$
  insert into invite_bars (code, profile_id)
  select code, member from invites
  where target_id = target and not revoked and expires_at > now() and member <> me()
  on conflict do nothing;
$$;

create function has_joined(target uuid) returns boolean stable
return exists (select from list_members where list_id = target and profile_id = me())
  or exists (select from group_members where group_id = target and profile_id = me())
  or exists (select from exchange_members where exchange_id = target and profile_id = me());

-- Unknown, expired, revoked and barred codes are refused alike.
create function usable_invite(the_code text) returns invites language plpgsql stable as $$
declare
  invite invites;
begin
  select * into invite from invites i
  where code = the_code and not revoked and expires_at > now() and (
    not exists (select from invite_bars b where b.code = i.code and b.profile_id = me())
    -- Someone who came back on a newer code may open an older link again.
    or has_joined(i.target_id)
  );
  if not found then
    perform refuse('invite_invalid');
  end if;
  return invite;
end $$;

create function preview_invite(the_code text) returns json
language sql stable security definer set search_path from current as $$
  select json_strip_nulls(json_build_object(
    'targetType', i.target_type, 'title', coalesce(l.title, g.name, e.name), 'ownerName', p.display_name,
    'exchangeState', e.state
  ))
  from usable_invite(the_code) i
  left join lists l on l.id = i.list_id
  left join list_members maker on maker.list_id = i.list_id and maker.is_maker
  left join groups g on g.id = i.group_id
  left join exchanges e on e.id = i.exchange_id
  join profiles p on p.id = coalesce(maker.profile_id, g.founder_id, e.organizer_id);
$$;

create function target_json(invite invites) returns json stable
return json_build_object('targetType', invite.target_type, 'targetId', invite.target_id);

-- A member gets the target, also of a code that has ended. Others get null for a usable code.
create function joined_target(the_code text) returns json
language plpgsql stable security definer set search_path from current as $$
declare
  target json := (select target_json(i) from invites i where code = the_code and has_joined(target_id));
begin
  if target is null then
    perform usable_invite(the_code);
  end if;
  return target;
end $$;

create function kept_lists_behind(the_code text) returns json
language sql stable security definer set search_path from current as $$
  select coalesce(json_agg(json_build_object('id', kept.id, 'forName', kept.for_name)), '[]')
  from kept_lists_of((select group_id from usable_invite(the_code))) kept;
$$;

create function accept_invite(the_code text, skipped_lists uuid[]) returns json
language plpgsql security definer set search_path from current as $$
declare
  invite invites;
begin
  perform hold_account();
  perform hold(target_id) from invites where code = the_code;
  invite := usable_invite(the_code);
  case invite.target_type
    when 'list' then perform join_list(invite.target_id);
    when 'group' then perform join_group(invite.target_id, skipped_lists);
    else perform join_exchange(invite.target_id);
  end case;
  return target_json(invite);
end $$;

grant execute on function require_host, hold_as_host to wishlist_caller;
grant execute on function preview_invite, joined_target, kept_lists_behind, accept_invite to wishlist_session;

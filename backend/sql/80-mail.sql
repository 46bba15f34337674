-- Unread inbox entries are mailed. A process takes a person's turn, sends, and
-- then records it. A turn that is never recorded comes round again.

grant update (notify_mail) on profiles to wishlist_caller;

create function mail_again() returns trigger language plpgsql as $$
begin
  new.is_mailed := false;
  return new;
end $$;

-- An entry that takes an older one's place has a new id, and is news.
create trigger mail_again before update of id on notifications
for each row when (new.id <> old.id) execute function mail_again();

-- How long a turn lasts: longer than any sending, and doubled after each failure.
create function mail_turn(tries int) returns interval immutable
return least(interval '15 minutes' * 2 ^ least(tries - 1, 10), interval '24 hours');

-- Takes the turns of the next people after `after_profile`. The upsert's lock
-- gives each to one process only.
create function take_mail_turns(after_profile uuid, at_most int) returns json
language sql security definer set search_path from current as $$
  with due as (
    select n.profile_id, array_agg(n.id) as entry_ids
    from notifications n
    join profiles p on p.id = n.profile_id
    left join mail_outbox o on o.profile_id = n.profile_id
    where n.profile_id > after_profile and not n.is_read and not n.is_mailed
      -- After two weeks it is no news, and a dead mailbox is left in peace.
      and n.created_at between now() - interval '14 days' and now() - interval '1 hour'
      and p.notify_mail and wants(p, n.kind) and coalesce(o.not_before <= now(), true)
    group by n.profile_id order by n.profile_id limit at_most
  ), taken as (
    insert into mail_outbox as o (profile_id, not_before)
    select profile_id, now() + mail_turn(1) from due order by profile_id
    on conflict (profile_id) do update
    set tries = o.tries + 1, not_before = now() + mail_turn(o.tries + 1)
    where o.not_before <= now()
    returning profile_id, stop_token
  )
  select coalesce(json_agg(json_build_object(
    'profileId', p.id, 'email', p.email, 'stopToken', t.stop_token, 'entryIds', d.entry_ids
  ) order by p.id), '[]')
  from taken t join due d using (profile_id) join profiles p on p.id = t.profile_id;
$$;

-- It never waits while it holds a row, so it cannot deadlock with a deletion.
create function record_mail(profile uuid, entry_ids uuid[]) returns void
language sql security definer set search_path from current as $$
  update mail_outbox set tries = 0, not_before = now() + interval '24 hours' where profile_id = profile;
  update notifications set is_mailed = true
  where id in (select id from notifications where id = any (entry_ids) for update skip locked);
$$;

create function stop_mail(token uuid) returns boolean
language plpgsql security definer set search_path from current as $$
begin
  update profiles set notify_mail = false
  where id = (select profile_id from mail_outbox where stop_token = token);
  return found;
end $$;

grant execute on function take_mail_turns, record_mail, stop_mail to wishlist_session;

-- Tells every server process that something changed, by ids alone. Anyone may
-- listen, so who hears of it is decided in deliveries().
-- scope is the list, group, exchange or inbox that sockets subscribe to.
-- Equal announcements in one transaction are sent once.
create function announce(
  type text, scope uuid, subject uuid default null,
  is_hidden boolean default false, only_for uuid default null
) returns void language plpgsql as $$
begin
  perform pg_notify('wishlist', json_build_object(
    'type', type, 'scope', scope, 'subject', subject, 'isHidden', is_hidden, 'onlyFor', only_for
  )::text);
end $$;

-- A trigger's arguments: the event's type, then the columns of its scope and subject.
create function announce_row() returns trigger
language plpgsql security definer set search_path from current as $$
declare
  changed jsonb := to_jsonb(coalesce(new, old));
begin
  perform announce(tg_argv[0], (changed ->> tg_argv[1])::uuid, (changed ->> tg_argv[2])::uuid);
  return null;
end $$;

create trigger announce after delete on sessions
  for each row execute function announce_row('session.ended', 'id');

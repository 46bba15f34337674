-- Each account's share of the disk.

alter table item_images alter uploaded_by set default me();

-- The caller holds their account, so that parallel uploads cannot both fit.
create function refuse_past_photo_quota(most_bytes int) returns void
language sql security definer set search_path from current as $$
  select refuse('photo_quota') from item_images where uploaded_by = me()
  having sum(octet_length(image) + octet_length(thumbnail)) > most_bytes;
$$;
grant execute on function refuse_past_photo_quota to wishlist_caller;

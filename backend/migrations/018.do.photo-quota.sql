-- A photo counts against whoever uploaded it, so a giver's never fills an owner's quota.
alter table item_images add uploaded_by uuid references profiles on delete set null;

update item_images m set uploaded_by = p.id
from items i
left join aliases a on i.is_secret and a.id = i.created_by
join profiles p on p.id = coalesce(a.profile_id, i.created_by)
where i.id = m.item_id;

create index on item_images (uploaded_by);

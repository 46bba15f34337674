const grants = (acl) =>
  `array(select entry::text from unnest(${acl}) entry order by 1)`

/** One line for each thing that the project's schemas define, with its grants. */
export const DESCRIBE_SCHEMA = `
  with spaces as (
    select * from pg_namespace where nspname !~ '^pg_|^information_schema$'
  ), relations as (
    select * from pg_class where relnamespace in (select oid from spaces)
  )
  select concat_ws(' ', nspname, ${grants("nspacl")}) as line from spaces
  union all
  select concat_ws(' ', oid::regclass, relkind, relpersistence, relrowsecurity, reloptions,
    ${grants("coalesce(relacl, acldefault('r', relowner))")},
    pg_get_indexdef(oid), pg_get_viewdef(oid))
  from relations
  union all
  select concat_ws(' ', attrelid::regclass, attname, format_type(atttypid, atttypmod), attnotnull,
    attidentity, attgenerated, attstorage, attcollation::regcollation,
    pg_get_expr(adbin, adrelid), ${grants("attacl")})
  from pg_attribute left join pg_attrdef on (adrelid, adnum) = (attrelid, attnum)
  where attrelid in (select oid from relations) and attnum > 0 and not attisdropped
  union all
  select concat_ws(' ', conname, pg_get_constraintdef(oid))
  from pg_constraint where conrelid in (select oid from relations)
  union all
  select concat_ws(' ', pg_get_triggerdef(oid), tgenabled) from pg_trigger where not tgisinternal
  union all
  select concat_ws(' ', pg_get_functiondef(oid), ${grants("proacl")})
  from pg_proc where pronamespace in (select oid from spaces)
  union all
  select concat_ws(' ', enumtypid::regtype, array_agg(enumlabel order by enumsortorder))
  from pg_enum group by enumtypid
  union all
  select concat_ws(' ', defaclobjtype, ${grants("defaclacl")}) from pg_default_acl
  union all
  select policy::text from pg_policies policy
  order by 1`

-- Assignments (formal caregivers) and grants (informal ones). An ended link stays, so that its id stays ended.
create table app.links (
  id uuid primary key,
  kind text not null check (kind in ('assignment', 'grant')),
  senior_id uuid not null references app.users on delete cascade,
  caregiver_id uuid not null references app.users on delete cascade,
  scopes text[] not null check (scopes <@ array['activity', 'tests', 'games', 'goals']),
  created_at timestamptz not null,
  ended_at timestamptz
);
create unique index one_live_link on app.links (caregiver_id, senior_id) include (kind, scopes) where ended_at is null;
create index on app.links (senior_id);
create index on app.links (caregiver_id);
alter table app.links enable row level security;
revoke update on app.links from pg_database_owner;
grant update (scopes, ended_at) on app.links to pg_database_owner;
create policy read_own on app.links for select using ((select app.me()) in (senior_id, caregiver_id));
create policy senior_opens on app.links for insert with check (senior_id = (select app.me()));
create policy either_ends on app.links for update
  using ((select app.me()) in (senior_id, caregiver_id) and ended_at is null)
  with check (senior_id = (select app.me()) or ended_at is not null);

-- The seniors whose records of one scope the current user may read, themselves included.
-- No grant holds the scope 'care', so that one means the senior and their formal caregivers.
create function app.visible_seniors(scope text) returns setof uuid
language plpgsql stable security definer rows 100 set search_path = '' as $$
declare
  viewer uuid := app.me();
begin
  return next viewer;
  return query select senior_id from app.links
    where caregiver_id = viewer and ended_at is null and (kind = 'assignment' or scope = any (scopes));
end $$;

-- The current user's caseload: for what formal caregivers alone may read or write.
create function app.assigned_seniors() returns setof uuid
language plpgsql stable security definer rows 100 set search_path = '' as $$
declare
  viewer uuid := app.me();
begin
  return query select senior_id from app.links
    where caregiver_id = viewer and ended_at is null and kind = 'assignment';
end $$;

-- Whom to tell of a change. A caregiver cannot read the senior's other links, but must reach those people.
create function app.caregivers_of(senior uuid, link_kind text, scope text) returns setof uuid
language plpgsql stable security definer rows 3 set search_path = '' as $$
begin
  return query select caregiver_id from app.links
    where senior_id = senior and ended_at is null and kind = link_kind and (scope is null or scope = any (scopes));
end $$;

-- The people whose name the current user knows: their seniors, and all who have been a caregiver of theirs,
-- since reports outlast a link.
create function app.linked_people() returns setof uuid
language plpgsql stable security definer rows 100 set search_path = '' as $$
declare
  viewer uuid := app.me();
begin
  return query select senior_id from app.links where caregiver_id = viewer and ended_at is null;
  return query select caregiver_id from app.links where senior_id = viewer;
end $$;

-- Someone who is, or was, assigned to one of the current user's seniors, and so may have left notes.
create function app.is_colleague(person uuid) returns boolean
language plpgsql stable security definer cost 1000 set search_path = '' as $$
begin
  return exists (
    select from app.links theirs join app.links mine using (senior_id)
    where theirs.caregiver_id = person and theirs.kind = 'assignment'
      and mine.caregiver_id = app.me() and mine.kind = 'assignment' and mine.ended_at is null);
end $$;

create policy read_linked on app.users for select
  using (id in (select app.linked_people()) or (role = 'formal' and app.is_colleague(id)));
create policy formal_reads on app.profiles for select using (user_id in (select app.assigned_seniors()));

create function app.code_owner(invite_code text)
returns table (id uuid, display_name text, role text, org text, replaced boolean)
language sql stable security definer set search_path = '' as $$
  select u.id, u.display_name, u.role, u.org, c.replaced
  from app.invite_codes c join app.users u on u.id = c.user_id
  where c.code = invite_code
$$;

create function app.visible_senior(senior uuid, scope text)
returns table (id uuid, display_name text, time_zone text, created_at timestamptz)
language plpgsql stable security definer rows 1 set search_path = '' as $$
begin
  return query select u.id, u.display_name, u.time_zone, u.created_at from app.users u
    where u.id = senior and u.role = 'senior' and senior in (select app.visible_seniors(scope));
end $$;

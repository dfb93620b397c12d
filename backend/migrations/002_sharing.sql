-- Assignments (formal caregivers) and grants (informal ones). Ended rows are kept, so that a replay cannot reopen an id.
create table app.links (
  id uuid primary key,
  kind text not null check (kind in ('assignment', 'grant')),
  senior_id uuid not null references app.users on delete cascade,
  caregiver_id uuid not null references app.users on delete cascade,
  scopes text[] not null check (scopes <@ array['activity', 'tests', 'games', 'goals']),
  -- Denormalized from the caregiver's reports, so that the caseload query does not read them.
  report_due_on date check ((report_due_on is not null) = (kind = 'assignment')),
  created_at timestamptz not null,
  ended_at timestamptz
);
create unique index on app.links (caregiver_id, senior_id) include (kind, scopes, report_due_on) where ended_at is null;
create index on app.links (senior_id);
create index on app.links (caregiver_id);
alter table app.links enable row level security;
revoke update on app.links from pg_database_owner;
grant update (scopes, report_due_on, ended_at) on app.links to pg_database_owner;
create policy member_select on app.links for select using ((select app.get_user_id()) in (senior_id, caregiver_id));
create policy senior_insert on app.links for insert with check (senior_id = (select app.get_user_id()));
-- An informal caregiver may only end a grant, never widen it. An assignment already includes every scope.
create policy member_update on app.links for update
  using ((select app.get_user_id()) in (senior_id, caregiver_id) and ended_at is null)
  with check (senior_id = (select app.get_user_id()) or kind = 'assignment' or ended_at is not null);

-- Returns the current user's id and the ids of the seniors who share p_scope with them.
-- No grant contains the scope 'care', so that scope selects the senior and their formal caregivers.
create function app.list_visible_seniors(p_scope text) returns setof uuid
language plpgsql stable security definer rows 100 set search_path = '' as $$
declare
  viewer_id uuid := app.get_user_id();
begin
  return next viewer_id;
  return query select senior_id from app.links
    where caregiver_id = viewer_id and ended_at is null and (kind = 'assignment' or p_scope = any (scopes));
end $$;

-- Returns the current user's caseload, for records that only formal caregivers may access.
create function app.list_assigned_seniors() returns setof uuid
language plpgsql stable security definer rows 100 set search_path = '' as $$
declare
  viewer_id uuid := app.get_user_id();
begin
  return query select senior_id from app.links
    where caregiver_id = viewer_id and ended_at is null and kind = 'assignment';
end $$;

-- Returns notification recipients. A caregiver's transaction cannot read the senior's other links itself.
create function app.list_caregivers(p_senior_id uuid, p_kind text, p_scope text) returns setof uuid
language plpgsql stable security definer rows 3 set search_path = '' as $$
begin
  return query select caregiver_id from app.links
    where senior_id = p_senior_id and ended_at is null and kind = p_kind and (p_scope is null or p_scope = any (scopes));
end $$;

-- Returns the current user's seniors, and their past and present caregivers, because reports outlive a link.
create function app.list_linked_users() returns setof uuid
language plpgsql stable security definer rows 100 set search_path = '' as $$
declare
  viewer_id uuid := app.get_user_id();
begin
  return query select senior_id from app.links where caregiver_id = viewer_id and ended_at is null;
  return query select caregiver_id from app.links where senior_id = viewer_id;
end $$;

-- True when p_user_id is or was assigned to one of the current user's seniors, and so may have written notes.
create function app.is_colleague(p_user_id uuid) returns boolean
language plpgsql stable security definer cost 1000 set search_path = '' as $$
begin
  return exists (
    select from app.links colleague_link join app.links own_link using (senior_id)
    where colleague_link.caregiver_id = p_user_id and colleague_link.kind = 'assignment'
      and own_link.caregiver_id = app.get_user_id() and own_link.kind = 'assignment' and own_link.ended_at is null);
end $$;

create policy linked_select on app.users for select
  using (id in (select app.list_linked_users()) or (role = 'formal' and app.is_colleague(id)));
create policy formal_select on app.profiles for select using (user_id in (select app.list_assigned_seniors()));

create function app.find_code_owner(p_code text)
returns table (id uuid, display_name text, role text, org text, replaced boolean)
language sql stable security definer set search_path = '' as $$
  select users.id, users.display_name, users.role, users.org, invite_codes.replaced
  from app.invite_codes join app.users on users.id = invite_codes.user_id
  where invite_codes.code = p_code
$$;

create function app.find_visible_senior(p_senior_id uuid, p_scope text)
returns table (id uuid, display_name text, time_zone text, created_at timestamptz, scopes text[])
language plpgsql stable security definer rows 1 set search_path = '' as $$
declare
  viewer_id uuid := app.get_user_id();
begin
  return query
    select users.id, users.display_name, users.time_zone, users.created_at,
      coalesce(links.scopes, array['activity', 'tests', 'games', 'goals'])
    from app.users
    left join app.links on links.senior_id = users.id and links.caregiver_id = viewer_id and links.ended_at is null
    where users.id = p_senior_id and users.role = 'senior'
      and (users.id = viewer_id or links.kind = 'assignment' or p_scope = any (links.scopes));
end $$;

-- A caregiver's request for access. It exposes nothing about the senior.
create table app.invitations (
  id uuid primary key,
  senior_id uuid not null references app.users on delete cascade,
  caregiver_id uuid not null references app.users on delete cascade,
  expires_at timestamptz not null,
  unique (senior_id, caregiver_id)
);
create index on app.invitations (caregiver_id);
alter table app.invitations enable row level security;
create policy caregiver_all on app.invitations using (caregiver_id = (select app.get_user_id()));
create policy senior_select on app.invitations for select using (senior_id = (select app.get_user_id()));
create policy senior_delete on app.invitations for delete using (senior_id = (select app.get_user_id()));

create function app.list_received_invitations()
returns table (id uuid, expires_at timestamptz, display_name text, role text, org text, invite_code text)
language sql stable security definer set search_path = '' as $$
  select invitations.id, invitations.expires_at, users.display_name, users.role, users.org, invite_codes.code
  from app.invitations
  join app.users on users.id = invitations.caregiver_id
  join app.invite_codes on invite_codes.user_id = users.id and not invite_codes.replaced
  where invitations.senior_id = app.get_user_id()
$$;

-- Revoked grants whose card the informal caregiver has removed.
create table app.dismissed_grants (
  link_id uuid primary key references app.links on delete cascade
);
alter table app.dismissed_grants enable row level security;
create policy caregiver_all on app.dismissed_grants using (
  link_id in (select id from app.links where caregiver_id = (select app.get_user_id()) and ended_at is not null));

-- Returns the latest grant of each senior to the current user. A revoked grant exposes the senior's name only.
create function app.list_shared_seniors()
returns table (id uuid, senior_id uuid, display_name text, scopes text[])
language sql stable security definer set search_path = '' as $$
  select latest.id, latest.senior_id, users.display_name, case when latest.ended_at is null then latest.scopes else '{}' end
  from (
    select distinct on (senior_id) * from app.links
    where caregiver_id = app.get_user_id() and kind = 'grant'
    order by senior_id, ended_at desc nulls first) latest
  join app.users on users.id = latest.senior_id
  where not exists (select from app.dismissed_grants where link_id = latest.id)
$$;

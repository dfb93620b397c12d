-- Requests run as pg_database_owner, a built-in role that owns no table here, so row-level security applies to it.
create schema app;
grant usage on schema app to pg_database_owner;
alter default privileges in schema app grant select, insert, update, delete on tables to pg_database_owner;

create function app.get_user_id() returns uuid language sql stable
  return nullif(current_setting('app.user_id', true), '')::uuid;

-- The user fields that other users may read. Policies in later files define who those users are.
create table app.users (
  id uuid primary key,
  role text not null check (role in ('senior', 'formal', 'informal')),
  display_name text not null default '',
  org text,
  time_zone text not null default 'UTC',
  is_moderator boolean not null default false check (not is_moderator or role = 'formal'),
  created_at timestamptz not null
);
alter table app.users enable row level security;
revoke update on app.users from pg_database_owner;
grant update (display_name, org, time_zone) on app.users to pg_database_owner;
create policy owner_select on app.users for select using (id = (select app.get_user_id()));
create policy owner_update on app.users for update using (id = (select app.get_user_id()));

create table app.profiles (
  user_id uuid primary key references app.users on delete cascade,
  birth_year integer,
  diagnosis_stage text check (diagnosis_stage in ('healthy', 'undiagnosed', 'diagnosed')),
  phone text
);
alter table app.profiles enable row level security;
create policy owner_all on app.profiles using (user_id = (select app.get_user_id()));

create table app.notification_settings (
  user_id uuid primary key references app.users on delete cascade,
  report_mail boolean not null default true,
  report_notice boolean not null default true,
  alert_mail boolean not null default true
);
alter table app.notification_settings enable row level security;
create policy owner_all on app.notification_settings using (user_id = (select app.get_user_id()));

create table app.credentials (
  user_id uuid primary key references app.users on delete cascade,
  email text not null unique,
  email_confirmed boolean not null default false,
  password_hash text not null
);
alter table app.credentials enable row level security;
create policy owner_select on app.credentials for select using (user_id = (select app.get_user_id()));

-- Replaced codes are kept, so that they are never reissued and entering one gives a specific error.
create table app.invite_codes (
  code text primary key,
  user_id uuid not null references app.users on delete cascade,
  replaced boolean not null default false
);
create index on app.invite_codes (user_id);
create unique index on app.invite_codes (user_id) where not replaced;
alter table app.invite_codes enable row level security;
create policy owner_all on app.invite_codes using (user_id = (select app.get_user_id()));

-- The tables below have no policy: only the system pool can access them.

create table app.sessions (
  id uuid primary key,
  user_id uuid not null references app.users on delete cascade,
  method text not null check (method in ('password', 'code')),
  created_at timestamptz not null,
  expires_at timestamptz not null
);
create index on app.sessions (user_id);
alter table app.sessions enable row level security;

create table app.refresh_tokens (
  hash text primary key,
  session_id uuid not null references app.sessions on delete cascade,
  generation integer not null,
  valid_until timestamptz
);
create index on app.refresh_tokens (session_id);
alter table app.refresh_tokens enable row level security;

create table app.verification_codes (
  user_id uuid not null references app.users on delete cascade,
  purpose text not null check (purpose in ('confirm', 'sign_in')),
  hash text not null,
  attempt_count integer not null default 0,
  expires_at timestamptz not null,
  primary key (user_id, purpose)
);
alter table app.verification_codes enable row level security;

create table app.attempts (
  user_id uuid not null references app.users on delete cascade,
  kind text not null,
  attempted_at timestamptz not null
);
create index on app.attempts (user_id, kind, attempted_at);
alter table app.attempts enable row level security;

create table app.device_tokens (
  token text primary key,
  user_id uuid not null references app.users on delete cascade,
  session_id uuid not null references app.sessions on delete cascade,
  platform text not null
);
create index on app.device_tokens (user_id);
create index on app.device_tokens (session_id);
alter table app.device_tokens enable row level security;

-- Called at the start of every request transaction. Checking the session here revokes an access token immediately.
create function app.authenticate_user(p_user_id uuid, p_session_id uuid) returns void
language plpgsql security definer set search_path = '' as $$
begin
  if not exists (select from app.sessions where id = p_session_id and user_id = p_user_id) then
    raise exception 'p_session_id is not a session of p_user_id' using errcode = 'KW401';
  end if;
  perform set_config('app.user_id', p_user_id::text, true);
end $$;

-- Lets a request enqueue a job in its own transaction, without privileges on the queue tables.
create function app.enqueue_job(p_task text, p_payload json, p_key text) returns void
language plpgsql security definer set search_path = '' as $$
begin
  perform graphile_worker.add_job(p_task, p_payload, job_key => p_key);
end $$;

-- Requests run as pg_database_owner, a built-in role that owns no table here, so row security binds it.
create schema app;
grant usage on schema app to pg_database_owner;
alter default privileges in schema app grant select, insert, update, delete on tables to pg_database_owner;

create function app.me() returns uuid language sql stable
  return nullif(current_setting('app.user_id', true), '')::uuid;

-- What other people may learn of someone. Policies in later files say who those people are.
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
create policy read_self on app.users for select using (id = (select app.me()));
create policy edit_self on app.users for update using (id = (select app.me()));

create table app.profiles (
  user_id uuid primary key references app.users on delete cascade,
  birth_year integer,
  diagnosis_stage text check (diagnosis_stage in ('healthy', 'undiagnosed', 'diagnosed')),
  phone text
);
alter table app.profiles enable row level security;
create policy own on app.profiles using (user_id = (select app.me()));

create table app.notification_settings (
  user_id uuid primary key references app.users on delete cascade,
  report_mail boolean not null default true,
  report_notice boolean not null default true,
  alert_mail boolean not null default true
);
alter table app.notification_settings enable row level security;
create policy own on app.notification_settings using (user_id = (select app.me()));

create table app.credentials (
  user_id uuid primary key references app.users on delete cascade,
  email text not null unique,
  email_confirmed boolean not null default false,
  password_hash text not null
);
alter table app.credentials enable row level security;
create policy read_own on app.credentials for select using (user_id = (select app.me()));

-- Replaced codes are kept, so that nobody else is given one and its users can be told what happened.
create table app.invite_codes (
  code text primary key,
  user_id uuid not null references app.users on delete cascade,
  replaced boolean not null default false
);
create index on app.invite_codes (user_id);
create unique index one_current_code on app.invite_codes (user_id) where not replaced;
alter table app.invite_codes enable row level security;
create policy own on app.invite_codes using (user_id = (select app.me()));

-- The tables below have no policy: only sign-in and jobs, on the system pool, reach them.

create table app.sessions (
  id uuid primary key,
  user_id uuid not null references app.users on delete cascade,
  created_at timestamptz not null,
  expires_at timestamptz not null
);
create index on app.sessions (user_id);
alter table app.sessions enable row level security;

create table app.refresh_tokens (
  hash text primary key,
  session_id uuid not null references app.sessions on delete cascade,
  generation integer not null,
  retires_at timestamptz
);
create index on app.refresh_tokens (session_id);
alter table app.refresh_tokens enable row level security;

create table app.mailed_codes (
  user_id uuid not null references app.users on delete cascade,
  purpose text not null check (purpose in ('confirm', 'sign_in')),
  hash text not null,
  tries integer not null default 0,
  expires_at timestamptz not null,
  primary key (user_id, purpose)
);
alter table app.mailed_codes enable row level security;

create table app.attempts (
  user_id uuid not null references app.users on delete cascade,
  kind text not null,
  at timestamptz not null
);
create index on app.attempts (user_id, kind, at);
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

-- Opens every request's transaction. Checking the session here ends a token the moment its sign-in ends.
create function app.act_as(person uuid, session uuid) returns void
language plpgsql security definer set search_path = '' as $$
begin
  if not exists (select from app.sessions where id = session and user_id = person) then
    raise exception 'the sign-in has ended' using errcode = 'KW401';
  end if;
  perform set_config('app.user_id', person::text, true);
end $$;

-- Lets a request queue a job in its own transaction, without any right to read the queue.
create function app.enqueue(task text, payload json, key text) returns void
language plpgsql security definer set search_path = '' as $$
begin
  perform graphile_worker.add_job(task, payload, job_key => key);
end $$;

create table app.test_sessions (
  id uuid primary key,
  senior_id uuid not null references app.users on delete cascade,
  test_type text not null check (test_type in ('orientation', 'recall', 'fluency')),
  form text not null,
  answers text[] not null,
  status text not null check (status in ('in_progress', 'completed', 'abandoned')),
  score integer,
  max_score integer not null,
  band text check (band in ('normal', 'borderline', 'concern')),
  uncapped_score integer,
  started_at timestamptz not null,
  finished_at timestamptz,
  utc_offset_minutes integer not null,
  date date not null,
  -- Maintained by the trigger on test_set_asides, because the senior may read this flag but not the reason.
  set_aside boolean not null default false,
  unique (id, senior_id)
);
create index on app.test_sessions (senior_id, test_type, finished_at);
alter table app.test_sessions enable row level security;
create policy shared_select on app.test_sessions for select
  using (senior_id = (select app.get_user_id()) or senior_id in (select app.list_visible_seniors('tests')));
create policy senior_insert on app.test_sessions for insert with check (senior_id = (select app.get_user_id()));
create policy senior_update on app.test_sessions for update using (senior_id = (select app.get_user_id()));

create table app.test_set_asides (
  session_id uuid primary key,
  senior_id uuid not null,
  reason text not null,
  foreign key (session_id, senior_id) references app.test_sessions (id, senior_id) on delete cascade
);
alter table app.test_set_asides enable row level security;
create policy formal_all on app.test_set_asides using (senior_id in (select app.list_assigned_seniors()));

create function app.update_set_aside_flag() returns trigger
language plpgsql security definer set search_path = '' as $$
begin
  update app.test_sessions set set_aside = (tg_op = 'INSERT') where id = coalesce(new.session_id, old.session_id);
  return null;
end $$;
create trigger update_set_aside_flag after insert or delete on app.test_set_asides
  for each row execute function app.update_set_aside_flag();

create table app.test_requests (
  senior_id uuid not null references app.users on delete cascade,
  test_type text not null,
  requested_at timestamptz not null,
  primary key (senior_id, test_type)
);
alter table app.test_requests enable row level security;
create policy senior_select on app.test_requests for select using (senior_id = (select app.get_user_id()));
create policy formal_all on app.test_requests using (senior_id in (select app.list_assigned_seniors()));

create table app.game_rounds (
  id uuid primary key,
  senior_id uuid not null references app.users on delete cascade,
  game text not null check (game in ('pairs', 'sequence', 'recall')),
  level integer not null check (level between 1 and 10),
  score integer not null check (score between 0 and 100),
  duration_sec integer not null,
  played_at timestamptz not null,
  date date not null
);
create index on app.game_rounds (senior_id, played_at, id) include (date, game, level, score);
alter table app.game_rounds enable row level security;
create policy shared_select on app.game_rounds for select using (senior_id in (select app.list_visible_seniors('games')));
create policy senior_insert on app.game_rounds for insert with check (senior_id = (select app.get_user_id()));

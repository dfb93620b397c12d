create table app.test_sessions (
  id uuid primary key,
  senior_id uuid not null references app.users on delete cascade,
  test_type text not null check (test_type in ('orientation', 'recall', 'fluency')),
  form text not null,
  answers jsonb not null,
  status text not null check (status in ('in_progress', 'completed', 'abandoned')),
  score integer,
  max_score integer not null,
  band text check (band in ('normal', 'borderline', 'concern')),
  uncapped_score integer,
  started_at timestamptz not null,
  finished_at timestamptz,
  set_aside boolean not null default false
);
create index on app.test_sessions (senior_id, finished_at);
alter table app.test_sessions enable row level security;
create policy shared on app.test_sessions for select
  using (senior_id = (select app.me()) or senior_id in (select app.visible_seniors('tests')));
create policy senior_adds on app.test_sessions for insert with check (senior_id = (select app.me()));
create policy senior_edits on app.test_sessions for update using (senior_id = (select app.me()));

create table app.game_rounds (
  id uuid primary key,
  senior_id uuid not null references app.users on delete cascade,
  game text not null check (game in ('pairs', 'sequence', 'recall')),
  level integer not null check (level between 1 and 10),
  score integer not null check (score between 0 and 100),
  duration_sec integer not null,
  played_at timestamptz not null
);
create index on app.game_rounds (senior_id, played_at);
alter table app.game_rounds enable row level security;
create policy shared on app.game_rounds for select using (senior_id in (select app.visible_seniors('games')));
create policy senior_adds on app.game_rounds for insert with check (senior_id = (select app.me()));

create table app.reports (
  id uuid primary key,
  senior_id uuid not null references app.users on delete cascade,
  author_id uuid references app.users on delete set null,
  period_start date not null,
  period_end date not null,
  summary text not null,
  risk_flags text[] not null,
  figures jsonb check ((figures is null) = (status = 'draft')),
  status text not null check (status in ('draft', 'sent', 'read')),
  updated_at timestamptz not null,
  sent_at timestamptz,
  read_at timestamptz,
  withdrawn_at timestamptz,
  withdrawal_reason text
);
create index on app.reports (senior_id, updated_at, id);
create index on app.reports (author_id, updated_at, id);
create index on app.reports (author_id, status, updated_at) where status <> 'read';
alter table app.reports enable row level security;
create policy author_all on app.reports
  using (author_id = (select app.get_user_id()) and senior_id in (select app.list_assigned_seniors()));
create policy draft_delete on app.reports as restrictive for delete using (status = 'draft');
create policy sent_select on app.reports for select
  using (status <> 'draft' and senior_id in (select app.list_visible_seniors('care')));
create policy senior_update on app.reports for update
  using (senior_id = (select app.get_user_id()) and status = 'sent' and withdrawn_at is null)
  with check (senior_id = (select app.get_user_id()) and status = 'read' and withdrawn_at is null);

create function app.reject_sent_report_update() returns trigger language plpgsql as $$
begin
  raise exception 'report % has status %, so its content is immutable', old.id, old.status;
end $$;
create trigger reject_sent_report_update
  before update of senior_id, period_start, period_end, summary, risk_flags, figures, sent_at on app.reports
  for each row when (old.status <> 'draft') execute function app.reject_sent_report_update();

create table app.recommendations (
  id uuid primary key,
  report_id uuid not null references app.reports on delete cascade,
  sort_index integer not null,
  title text not null,
  frequency text not null,
  goal jsonb,
  activity_key text,
  added_as_goal_id uuid references app.goals on delete set null
);
create index on app.recommendations (report_id);
create index on app.recommendations (added_as_goal_id);
alter table app.recommendations enable row level security;
revoke update on app.recommendations from pg_database_owner;
grant update (added_as_goal_id) on app.recommendations to pg_database_owner;
create policy report_select on app.recommendations for select
  using (exists (select from app.reports where reports.id = report_id));
create policy author_all on app.recommendations
  using (exists (select from app.reports where reports.id = report_id and status = 'draft'));
create policy senior_update on app.recommendations for update
  using (exists (select from app.reports where reports.id = report_id and senior_id = (select app.get_user_id())));

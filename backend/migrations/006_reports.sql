create table app.reports (
  id uuid primary key,
  senior_id uuid not null references app.users on delete cascade,
  author_id uuid references app.users on delete set null,
  period_start date not null,
  period_end date not null,
  summary text not null,
  risk_flags text[] not null,
  status text not null check (status in ('draft', 'sent', 'read')),
  sent_at timestamptz,
  read_at timestamptz,
  withdrawn_at timestamptz
);
create index on app.reports (senior_id, sent_at);
create index on app.reports (author_id, senior_id, sent_at);
alter table app.reports enable row level security;
create policy sent_is_shared on app.reports for select
  using (senior_id in (select app.visible_seniors('care')) and (status <> 'draft' or author_id = (select app.me())));

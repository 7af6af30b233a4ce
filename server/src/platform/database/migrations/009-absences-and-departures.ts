export const absenceAndDepartureTables = `
alter table "partners" add column "toldAway" integer not null default 0;
alter table "partners" add column "toldPaused" integer not null default 0;
alter table "holidays" add column "untold" integer not null default 0;

insert into "jobs" ("kind", "subject", "dueAtMs")
select 'absence-lines', "userId", 0 from "partners" union select 'absence-lines', "userId", 0 from "holidays";

create table "keptRows" (
  "groupId" text not null references "groups" on delete cascade,
  "monday" text not null,
  "userId" text references "users" on delete cascade,
  "joinedSeq" integer not null,
  "joinedOn" text not null,
  "figures" text,
  unique ("groupId", "monday", "userId")
);
create index "keptRowsByUser" on "keptRows" ("userId");

alter table "partnerRequests" add column "groupId" text references "groups" on delete cascade;
create index "partnerRequestsByGroup" on "partnerRequests" ("groupId");
`;

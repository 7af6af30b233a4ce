export const progressAndSafetyTables = `
create table "holidays" (
  "id" text primary key,
  "userId" text not null references "users" on delete cascade,
  "start" text not null,
  "end" text not null
);
create index "holidaysByUser" on "holidays" ("userId", "end");

create table "medals" (
  "userId" text not null references "users" on delete cascade,
  "code" text not null,
  "earnedAtMs" bigint not null,
  primary key ("userId", "code")
);

create table "wraps" (
  "userId" text not null references "users" on delete cascade,
  "monday" text not null,
  "wrap" text not null,
  primary key ("userId", "monday")
);

create table "challenges" (
  "monday" text primary key,
  "goal" integer not null
);

create table "checkInTallies" (
  "date" text not null,
  "shard" text not null,
  "count" integer not null,
  primary key ("date", "shard")
);
insert into "checkInTallies" ("date", "shard", "count")
select "date", substr("userId", 1, 1), count(*) from "checkIns" where "verdict" = 'counted' group by 1, 2;

create table "offers" (
  "id" text primary key,
  "brand" text not null,
  "text" text not null,
  "code" text not null,
  "expiresAtMs" bigint not null
);

create table "secrets" (
  "name" text primary key,
  "value" text not null
);

alter table "users" add column "phoneHash" text;
create index "usersByPhone" on "users" ("phoneHash") where "phoneHash" is not null;

create table "contactHashes" (
  "ownerId" text not null references "users" on delete cascade,
  "hash" text not null,
  primary key ("ownerId", "hash")
);
create index "contactHashesByHash" on "contactHashes" ("hash");

create table "partnerRequests" (
  "fromId" text not null references "users" on delete cascade,
  "toId" text not null references "users" on delete cascade,
  "createdAtMs" bigint not null,
  primary key ("fromId", "toId")
);
create index "partnerRequestsReceived" on "partnerRequests" ("toId");

create table "blocks" (
  "userId" text not null references "users" on delete cascade,
  "blockedId" text not null references "users" on delete cascade,
  primary key ("userId", "blockedId")
);
create index "blocksByBlocked" on "blocks" ("blockedId");

create table "inviteBars" (
  "tokenHash" text not null references "invites" on delete cascade,
  "userId" text not null references "users" on delete cascade,
  primary key ("tokenHash", "userId")
);
create index "inviteBarsByUser" on "inviteBars" ("userId");

create table "tickets" (
  "id" text primary key,
  "userId" text not null references "users" on delete cascade,
  "aboutUserId" text references "users" on delete cascade,
  "text" text not null,
  "diagnostics" text not null,
  "createdAtMs" bigint not null
);
create index "ticketsByUser" on "tickets" ("userId");
create index "ticketsByAbout" on "tickets" ("aboutUserId");

create table "identities" (
  "provider" text not null,
  "subject" text not null,
  "userId" text not null references "users" on delete cascade,
  primary key ("provider", "subject")
);
create index "identitiesByUser" on "identities" ("userId");

create table "appleGrants" (
  "id" text primary key,
  "userId" text references "users",
  "clientId" text not null,
  "kind" text not null,
  "secret" text not null
);
create index "appleGrantsByUser" on "appleGrants" ("userId");

alter table "chats" add column "erasedSeq" integer not null default 0;

insert into "jobs" ("kind", "subject", "dueAtMs") select 'weekly-review', "id", 0 from "users";
`;

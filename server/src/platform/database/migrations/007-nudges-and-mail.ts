// When each user last opened the app was not recorded, so it starts as the last thing that they did.
export const nudgeAndMailTables = `
create table "nudges" (
  "userId" text not null references "users" on delete cascade,
  "partnerId" text not null references "users" on delete cascade,
  "date" text not null,
  primary key ("userId", "partnerId")
);
create index "nudgesByPartner" on "nudges" ("partnerId");

create table "mailboxes" (
  "userId" text primary key references "users" on delete cascade,
  "openedAtMs" bigint not null default 0,
  "unsubscribeToken" text unique,
  "wantsReminders" integer not null default 0,
  "remindedOn" text,
  "atRiskOn" text,
  "lastChanceOn" text,
  "countedOn" text,
  "skipMails" integer not null default 0,
  "otherMails" integer not null default 0
);

insert into "mailboxes" ("userId", "openedAtMs")
select "userId", max("atMs") from (
  select "id" as "userId", "createdAtMs" as "atMs" from "users"
  union all select "userId", "createdAtMs" from "sessions"
  union all select "userId", "receivedAtMs" from "checkIns"
  union all select "senderId", "createdAtMs" from "messages" where "senderId" is not null and "type" != 'winner'
) as "deeds" group by "userId";

create table "mailQueue" (
  "userId" text not null references "users" on delete cascade,
  "key" text not null,
  "topic" text not null,
  "aboutUserId" text references "users" on delete cascade,
  "dueAtMs" bigint not null,
  primary key ("userId", "key")
);
create index "mailQueueInOrder" on "mailQueue" ("dueAtMs");
create index "mailQueueByAbout" on "mailQueue" ("aboutUserId");

insert into "mailQueue" ("userId", "key", "topic", "aboutUserId", "dueAtMs")
select "partnerId", 'skip-requested:' || "id", 'skips', "userId", "dueAtMs"
from "jobs" join "skipRequests" on "id" = "subject" where "kind" = 'skip-mail' and "partnerId" is not null;
delete from "jobs" where "kind" = 'skip-mail';

update "mutedTopics" set "topic" = 'mail' where "topic" = 'skip-mail';
`;

export const outageAndSafetyTables = `
create table "uptimes" (
  "fromMs" bigint primary key,
  "untilMs" bigint not null
);

create table "heldDays" (
  "userId" text not null references "users" on delete cascade,
  "date" text not null,
  primary key ("userId", "date")
);

create table "pastCompanions" (
  "userId" text not null references "users" on delete cascade,
  "otherId" text not null references "users" on delete cascade,
  "displayName" text not null,
  "partedAtMs" bigint not null,
  primary key ("userId", "otherId")
);
create index "pastCompanionsByOther" on "pastCompanions" ("otherId");

with "traces" ("one", "other") as (
  select "userId", "partnerId" from "skipRequests" where "chatId" is null
  union
  select "userId", "inviterId" from "inviteBars" join "invites" using ("tokenHash")
  union
  select "senderId", "userId" from (
    select "chatId", "senderId", max("seq") as "lastSeq" from "messages" group by 1, 2
  ) as "senders" join "chatMembers" using ("chatId") where "joinedSeq" < "lastSeq" and not exists (
    select 1 from "chatMembers" as "stayed"
    where "stayed"."chatId" = "senders"."chatId" and "stayed"."userId" = "senderId"
  )
  union
  select "gone"."userId", "beside"."userId" from "finalRows" as "gone"
  join "finalRows" as "beside" using ("groupId", "monday")
  where not exists (
    select 1 from "chatMembers" join "groups" using ("chatId")
    where "groups"."id" = "gone"."groupId" and "chatMembers"."userId" = "gone"."userId"
  )
)
insert into "pastCompanions" ("userId", "otherId", "displayName", "partedAtMs")
select "one", "other", "displayName", 0
from (select "one", "other" from "traces" union select "other", "one" from "traces") as "pairs"
join "users" on "users"."id" = "other" where "one" != "other";

alter table "chatMembers" add column "revision" integer not null default 0;

alter table "tickets" add column "photo" text;
alter table "tickets" add column "aboutDeletedUser" integer not null default 0;
`;

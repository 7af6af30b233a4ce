// Earlier versions of a place were not recorded, so they are told apart by what their check-ins kept: another name,
// a "new place" mark that came back, or the place's last redrawing. They get small numbers, which no instant equals.
export const proofTables = `
alter table "checkIns" add column "caption" text;
alter table "checkIns" add column "placeVersion" bigint;
alter table "checkIns" add column "visit" integer;

with "dated" as (
  select "checkIns"."id", "checkIns"."userId", "placeId", "placeName", "newPlace", "receivedAtMs", "capturedAtMs",
    case when "receivedAtMs" >= "drawnAtMs" and "placeName" = "places"."name" then "drawnAtMs" else 0 end as "drawn"
  from "checkIns" left join "places" on "places"."id" = "placeId" and "places"."userId" = "checkIns"."userId"
  where "placeId" is not null
), "compared" as (
  select *, case
    when "placeName" = lag("placeName") over "inOrder" and "drawn" = lag("drawn") over "inOrder"
      and ("drawn" > 0 or "newPlace" <= lag("newPlace") over "inOrder") then 0 else 1 end as "startsVersion"
  from "dated" window "inOrder" as (partition by "userId", "placeId" order by "receivedAtMs", "capturedAtMs", "id")
), "numbered" as (
  select "id", "drawn",
    sum("startsVersion") over (partition by "userId", "placeId" order by "receivedAtMs", "capturedAtMs", "id") as "version",
    sum("startsVersion") over (partition by "userId", "placeId") as "lastVersion"
  from "compared"
)
update "checkIns" set "placeVersion" = case when "version" = "lastVersion" and "drawn" > 0 then "drawn" else "version" end
from "numbered" where "numbered"."id" = "checkIns"."id";

update "checkIns" set "visit" = "day" from (
  select "id", dense_rank() over (partition by "userId", "placeId", "placeVersion" order by "date") as "day"
  from "checkIns" where "placeId" is not null and "verdict" != 'mocked'
) as "days" where "days"."id" = "checkIns"."id";

alter table "checkIns" drop column "newPlace";
create index "checkInsByPlace" on "checkIns" ("userId", "placeId", "placeVersion", "date");

create table "questions" (
  "messageId" text not null references "messages" on delete cascade,
  "userId" text not null references "users" on delete cascade,
  "changeSeq" integer not null,
  primary key ("messageId", "userId")
);
create index "questionsByUser" on "questions" ("userId");
drop index "messagesBySubject";
create index "messagesBySubject" on "messages" ("subjectId", "chatId") where "subjectId" is not null;

alter table "skipRequests" add column "wasApproved" integer not null default 0;
update "skipRequests" set "wasApproved" = 1 where "withdrawnBy" = 'trained' and ("note" is not null or exists (
  select 1 from "notifications"
  where "notifications"."userId" = "skipRequests"."userId" and "key" = 'skip-decided:' || "skipRequests"."id"
));
`;

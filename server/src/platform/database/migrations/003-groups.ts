export const groupTables = `
create table "groups" (
  "id" text primary key,
  "name" text not null,
  "code" text not null unique,
  "ownerId" text not null references "users",
  "chatId" text not null unique references "chats" on delete cascade,
  "firstMonday" text not null,
  "openFrom" text not null
);
create index "groupsByOwner" on "groups" ("ownerId");

create table "finalRows" (
  "groupId" text not null references "groups" on delete cascade,
  "monday" text not null,
  "position" integer not null,
  "userId" text references "users" on delete set null,
  "winId" text unique,
  "figures" text not null,
  primary key ("groupId", "monday", "position")
);
create index "finalRowsByUser" on "finalRows" ("userId");
create index "winsByGroup" on "finalRows" ("groupId", "userId") where "winId" is not null;

alter table "invites" add column "groupId" text references "groups" on delete cascade;
create index "invitesByGroup" on "invites" ("groupId");
`;

export const partnerTables = `
create table "chats" (
  "id" text primary key,
  "changeSeq" integer not null
);

create table "chatMembers" (
  "chatId" text not null references "chats" on delete cascade,
  "userId" text not null references "users" on delete cascade,
  "joinedSeq" integer not null,
  "joinedOn" text not null,
  "readSeq" integer not null,
  primary key ("chatId", "userId")
);
create index "chatMembersByUser" on "chatMembers" ("userId", "chatId");

create table "partners" (
  "userId" text not null references "users" on delete cascade,
  "partnerId" text not null references "users" on delete cascade,
  "chatId" text not null references "chats" on delete cascade,
  "createdAtMs" bigint not null,
  primary key ("userId", "partnerId")
);
create index "partnersByPartner" on "partners" ("partnerId");
create index "partnersByChat" on "partners" ("chatId");

create table "invites" (
  "tokenHash" text primary key,
  "inviterId" text not null references "users" on delete cascade,
  "expiresAtMs" bigint not null,
  "usedBy" text references "users" on delete cascade,
  "chatId" text references "chats" on delete cascade
);
create index "invitesByInviter" on "invites" ("inviterId");
create index "invitesByUser" on "invites" ("usedBy");
create index "invitesByChat" on "invites" ("chatId");

create table "skipRequests" (
  "id" text primary key,
  "userId" text not null references "users" on delete cascade,
  "partnerId" text references "users" on delete set null,
  "chatId" text references "chats" on delete set null,
  "date" text not null,
  "status" text not null,
  "withdrawnBy" text,
  "reason" text,
  "note" text,
  "position" bigint not null,
  "createdAtMs" bigint not null,
  "expiresAtMs" bigint not null
);
create index "skipRequestsByDate" on "skipRequests" ("userId", "date");
create index "skipRequestsSent" on "skipRequests" ("userId", "position");
create index "skipRequestsReceived" on "skipRequests" ("partnerId", "position");
create index "skipRequestsByChat" on "skipRequests" ("chatId");

create table "messages" (
  "id" text primary key,
  "chatId" text not null references "chats" on delete cascade,
  "seq" integer not null,
  "changeSeq" integer not null,
  "type" text not null,
  "senderId" text references "users" on delete set null,
  "body" text,
  "replyToId" text,
  "subjectId" text,
  "createdAtMs" bigint not null
);
create unique index "messagesInOrder" on "messages" ("chatId", "seq");
create index "messagesByChange" on "messages" ("chatId", "changeSeq");
create index "messagesBySender" on "messages" ("senderId");
create index "messagesBySubject" on "messages" ("subjectId") where "subjectId" is not null;

create table "reactions" (
  "messageId" text not null references "messages" on delete cascade,
  "userId" text not null references "users" on delete cascade,
  "emoji" text not null,
  "changeSeq" integer not null,
  primary key ("messageId", "userId", "emoji")
);
create index "reactionsByUser" on "reactions" ("userId");

create table "notifications" (
  "userId" text not null references "users" on delete cascade,
  "key" text not null,
  "position" bigint not null,
  "kind" text not null,
  "aboutUserId" text references "users" on delete cascade,
  "title" text not null,
  "body" text not null,
  "path" text not null,
  "read" integer not null,
  "createdAtMs" bigint not null,
  primary key ("userId", "key")
);
create index "notificationsInOrder" on "notifications" ("userId", "position");
create index "notificationsUnread" on "notifications" ("userId") where "read" = 0;
create index "notificationsByAbout" on "notifications" ("aboutUserId");

create table "mutedTopics" (
  "userId" text not null references "users" on delete cascade,
  "topic" text not null,
  primary key ("userId", "topic")
);

insert into "jobs" ("kind", "subject", "dueAtMs")
select 'daily-review', "id", 0 from "users" where "routine" is not null;
`;

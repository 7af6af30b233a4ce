CREATE TABLE "appleGrants" (
  "id" text primary key,
  "userId" text references "users",
  "clientId" text not null,
  "kind" text not null,
  "secret" text not null
);
CREATE TABLE "attempts" (
  "key" text primary key,
  "count" integer not null,
  "windowEndsMs" bigint not null
);
CREATE TABLE "blocks" (
  "userId" text not null references "users" on delete cascade,
  "blockedId" text not null references "users" on delete cascade,
  primary key ("userId", "blockedId")
);
CREATE TABLE "challenges" (
  "monday" text primary key,
  "goal" integer not null
);
CREATE TABLE "chatMembers" (
  "chatId" text not null references "chats" on delete cascade,
  "userId" text not null references "users" on delete cascade,
  "joinedSeq" integer not null,
  "joinedOn" text not null,
  "readSeq" integer not null,
  primary key ("chatId", "userId")
);
CREATE TABLE "chats" (
  "id" text primary key,
  "changeSeq" integer not null
, "erasedSeq" integer not null default 0);
CREATE TABLE "checkInTallies" (
  "date" text not null,
  "shard" text not null,
  "count" integer not null,
  primary key ("date", "shard")
);
CREATE TABLE "checkIns" (
  "id" text primary key,
  "userId" text not null references "users" on delete cascade,
  "photoKey" text unique,
  "lat" double precision not null,
  "lng" double precision not null,
  "accuracyM" double precision not null,
  "placeId" text,
  "placeName" text not null,
  "date" text not null,
  "localTime" text not null,
  "timezone" text not null,
  "capturedAtMs" bigint not null,
  "receivedAtMs" bigint not null,
  "verdict" text not null,
  "firstVerdict" text not null,
  "newPlace" integer not null,
  "fromBrowser" integer not null
);
CREATE TABLE "contactHashes" (
  "ownerId" text not null references "users" on delete cascade,
  "hash" text not null,
  primary key ("ownerId", "hash")
);
CREATE TABLE "finalRows" (
  "groupId" text not null references "groups" on delete cascade,
  "monday" text not null,
  "position" integer not null,
  "userId" text references "users" on delete set null,
  "winId" text unique,
  "figures" text not null,
  primary key ("groupId", "monday", "position")
);
CREATE TABLE "groups" (
  "id" text primary key,
  "name" text not null,
  "code" text not null unique,
  "ownerId" text not null references "users",
  "chatId" text not null unique references "chats" on delete cascade,
  "firstMonday" text not null,
  "openFrom" text not null
);
CREATE TABLE "holidays" (
  "id" text primary key,
  "userId" text not null references "users" on delete cascade,
  "start" text not null,
  "end" text not null
);
CREATE TABLE "identities" (
  "provider" text not null,
  "subject" text not null,
  "userId" text not null references "users" on delete cascade,
  primary key ("provider", "subject")
);
CREATE TABLE "invites" (
  "tokenHash" text primary key,
  "inviterId" text not null references "users" on delete cascade,
  "expiresAtMs" bigint not null,
  "usedBy" text references "users" on delete cascade,
  "chatId" text references "chats" on delete cascade
, "groupId" text references "groups" on delete cascade);
CREATE TABLE "jobs" (
  "kind" text not null,
  "subject" text not null,
  "dueAtMs" bigint not null,
  primary key ("kind", "subject")
);
CREATE TABLE "medals" (
  "userId" text not null references "users" on delete cascade,
  "code" text not null,
  "earnedAtMs" bigint not null,
  primary key ("userId", "code")
);
CREATE TABLE "messages" (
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
CREATE TABLE "migrations" ("name" text primary key);
CREATE TABLE "mutedTopics" (
  "userId" text not null references "users" on delete cascade,
  "topic" text not null,
  primary key ("userId", "topic")
);
CREATE TABLE "notifications" (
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
CREATE TABLE "offers" (
  "id" text primary key,
  "brand" text not null,
  "text" text not null,
  "code" text not null,
  "expiresAtMs" bigint not null
);
CREATE TABLE "partnerRequests" (
  "fromId" text not null references "users" on delete cascade,
  "toId" text not null references "users" on delete cascade,
  "createdAtMs" bigint not null,
  primary key ("fromId", "toId")
);
CREATE TABLE "partners" (
  "userId" text not null references "users" on delete cascade,
  "partnerId" text not null references "users" on delete cascade,
  "chatId" text not null references "chats" on delete cascade,
  "createdAtMs" bigint not null,
  primary key ("userId", "partnerId")
);
CREATE TABLE "places" (
  "id" text primary key,
  "userId" text not null references "users" on delete cascade,
  "name" text not null,
  "lat" double precision not null,
  "lng" double precision not null,
  "radiusM" integer not null,
  "drawnAtMs" bigint not null
);
CREATE TABLE "reactions" (
  "messageId" text not null references "messages" on delete cascade,
  "userId" text not null references "users" on delete cascade,
  "emoji" text not null,
  "changeSeq" integer not null,
  primary key ("messageId", "userId", "emoji")
);
CREATE TABLE "secrets" (
  "name" text primary key,
  "value" text not null
);
CREATE TABLE "sessions" (
  "tokenHash" text primary key,
  "userId" text not null references "users" on delete cascade,
  "createdAtMs" bigint not null
);
CREATE TABLE "signInCodes" (
  "email" text primary key,
  "codeHash" text not null,
  "tries" integer not null,
  "expiresAtMs" bigint not null
);
CREATE TABLE "skipRequests" (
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
CREATE TABLE "tickets" (
  "id" text primary key,
  "userId" text not null references "users" on delete cascade,
  "aboutUserId" text references "users" on delete cascade,
  "text" text not null,
  "diagnostics" text not null,
  "createdAtMs" bigint not null
);
CREATE TABLE "uploads" (
  "photoKey" text primary key,
  "userId" text not null references "users" on delete cascade,
  "uploadedAtMs" bigint not null
);
CREATE TABLE "users" (
  "id" text primary key,
  "email" text unique,
  "displayName" text not null,
  "avatarUrl" text,
  "timezone" text not null,
  "openFrom" text,
  "routine" text,
  "ledger" text not null,
  "createdAtMs" bigint not null
, "phoneHash" text);
CREATE TABLE "wraps" (
  "userId" text not null references "users" on delete cascade,
  "monday" text not null,
  "wrap" text not null,
  primary key ("userId", "monday")
);
CREATE INDEX "appleGrantsByUser" on "appleGrants" ("userId");
CREATE INDEX "blocksByBlocked" on "blocks" ("blockedId");
CREATE INDEX "chatMembersByUser" on "chatMembers" ("userId", "chatId");
CREATE INDEX "checkInsByUser" on "checkIns" ("userId", "date");
CREATE INDEX "contactHashesByHash" on "contactHashes" ("hash");
CREATE INDEX "finalRowsByUser" on "finalRows" ("userId");
CREATE INDEX "groupsByOwner" on "groups" ("ownerId");
CREATE INDEX "holidaysByUser" on "holidays" ("userId", "end");
CREATE INDEX "identitiesByUser" on "identities" ("userId");
CREATE INDEX "invitesByChat" on "invites" ("chatId");
CREATE INDEX "invitesByGroup" on "invites" ("groupId");
CREATE INDEX "invitesByInviter" on "invites" ("inviterId");
CREATE INDEX "invitesByUser" on "invites" ("usedBy");
CREATE INDEX "jobsByDueTime" on "jobs" ("dueAtMs");
CREATE INDEX "messagesByChange" on "messages" ("chatId", "changeSeq");
CREATE INDEX "messagesBySender" on "messages" ("senderId");
CREATE INDEX "messagesBySubject" on "messages" ("subjectId") where "subjectId" is not null;
CREATE UNIQUE INDEX "messagesInOrder" on "messages" ("chatId", "seq");
CREATE INDEX "notificationsByAbout" on "notifications" ("aboutUserId");
CREATE INDEX "notificationsInOrder" on "notifications" ("userId", "position");
CREATE INDEX "notificationsUnread" on "notifications" ("userId") where "read" = 0;
CREATE UNIQUE INDEX "oneCountedCheckInADay" on "checkIns" ("userId", "date") where "verdict" = 'counted';
CREATE INDEX "partnerRequestsReceived" on "partnerRequests" ("toId");
CREATE INDEX "partnersByChat" on "partners" ("chatId");
CREATE INDEX "partnersByPartner" on "partners" ("partnerId");
CREATE INDEX "placesByUser" on "places" ("userId");
CREATE INDEX "reactionsByUser" on "reactions" ("userId");
CREATE INDEX "sessionsByUser" on "sessions" ("userId");
CREATE INDEX "skipRequestsByChat" on "skipRequests" ("chatId");
CREATE INDEX "skipRequestsByDate" on "skipRequests" ("userId", "date");
CREATE INDEX "skipRequestsReceived" on "skipRequests" ("partnerId", "position");
CREATE INDEX "skipRequestsSent" on "skipRequests" ("userId", "position");
CREATE INDEX "ticketsByAbout" on "tickets" ("aboutUserId");
CREATE INDEX "ticketsByUser" on "tickets" ("userId");
CREATE INDEX "uploadsByUser" on "uploads" ("userId");
CREATE INDEX "usersByPhone" on "users" ("phoneHash") where "phoneHash" is not null;
CREATE INDEX "winsByGroup" on "finalRows" ("groupId", "userId") where "winId" is not null;
INSERT INTO "appleGrants" VALUES ('73b4495c-7c7c-4d68-9db6-fd58727b1fdc', '7fb5a94a-245c-4121-bcda-3ea7cb742ef3', 'app.fitnessaccountability', 'token', 'c2b490d9-480e-4b5c-aa2a-f176b1264c72');
INSERT INTO "attempts" VALUES ('fM8DbTMUL8XMb9DP9pudajQLFR9XNeywQIaz949OjRU', 0, 1799758800000);
INSERT INTO "attempts" VALUES ('b86qzTEgRIBEJfbkGqqA3gQjSufwc2aC5ivEXxitQCw', 1, 1799758800000);
INSERT INTO "attempts" VALUES ('JaRD1SAB_KGvDiOSM5bVWrYKIKUrTFFL27p4X7HoeRk', 1, 1799758800000);
INSERT INTO "attempts" VALUES ('QCT7KLMaqRkolg1VpGbMKvTdDu8cehXOmtuaUlU0AXA', 1, 1799758800000);
INSERT INTO "attempts" VALUES ('D9nM2XJ6Eu9YkCb_bT8gtoHOkKZ1wUnNTPdWamLeSPE', 1, 1799758800000);
INSERT INTO "attempts" VALUES ('EjnByOdLEas2QyZYc6xHQJdM70LUOpLCxqdsuNr5b7I', 1, 1799758800000);
INSERT INTO "blocks" VALUES ('e67c8821-8042-4d9b-a763-f90165a0f54a', '7fb5a94a-245c-4121-bcda-3ea7cb742ef3');
INSERT INTO "blocks" VALUES ('7fb5a94a-245c-4121-bcda-3ea7cb742ef3', 'e67c8821-8042-4d9b-a763-f90165a0f54a');
INSERT INTO "challenges" VALUES ('2027-01-11', 8);
INSERT INTO "chatMembers" VALUES ('0e5492c1-df77-45b6-b237-b014e05206d1', '7fb5a94a-245c-4121-bcda-3ea7cb742ef3', 1, '2027-01-04', 1);
INSERT INTO "chatMembers" VALUES ('0e5492c1-df77-45b6-b237-b014e05206d1', 'b3b19d00-ab80-488f-b93d-90463ca9836c', 2, '2027-01-04', 2);
INSERT INTO "chatMembers" VALUES ('0e5492c1-df77-45b6-b237-b014e05206d1', 'e67c8821-8042-4d9b-a763-f90165a0f54a', 3, '2027-01-04', 3);
INSERT INTO "chatMembers" VALUES ('9be3f779-c0d0-40a0-8cfa-340fce53e203', '7fb5a94a-245c-4121-bcda-3ea7cb742ef3', 1, '2027-01-04', 1);
INSERT INTO "chatMembers" VALUES ('9be3f779-c0d0-40a0-8cfa-340fce53e203', 'b3b19d00-ab80-488f-b93d-90463ca9836c', 2, '2027-01-04', 2);
INSERT INTO "chatMembers" VALUES ('c6d87698-6919-414e-9ef0-55f02f17f92d', '1a630510-b777-4143-8257-fce35be6a4a3', 1, '2027-01-12', 1);
INSERT INTO "chatMembers" VALUES ('c962dfa2-2c6a-4514-ac4b-0db7c5315596', '7fb5a94a-245c-4121-bcda-3ea7cb742ef3', 1, '2027-01-12', 1);
INSERT INTO "chats" VALUES ('0e5492c1-df77-45b6-b237-b014e05206d1', 15, 0);
INSERT INTO "chats" VALUES ('9be3f779-c0d0-40a0-8cfa-340fce53e203', 17, 0);
INSERT INTO "chats" VALUES ('c6d87698-6919-414e-9ef0-55f02f17f92d', 4, 0);
INSERT INTO "chats" VALUES ('c962dfa2-2c6a-4514-ac4b-0db7c5315596', 2, 0);
INSERT INTO "checkInTallies" VALUES ('2027-01-04', 'e', 1);
INSERT INTO "checkInTallies" VALUES ('2027-01-04', 'b', 1);
INSERT INTO "checkInTallies" VALUES ('2027-01-04', '7', 1);
INSERT INTO "checkInTallies" VALUES ('2027-01-06', 'b', 1);
INSERT INTO "checkInTallies" VALUES ('2027-01-06', '7', 1);
INSERT INTO "checkInTallies" VALUES ('2027-01-08', '7', 1);
INSERT INTO "checkIns" VALUES ('b7f43ea8-a22e-4730-9c49-04016e188fa0', 'e67c8821-8042-4d9b-a763-f90165a0f54a', '55f1abcf-58c3-4aac-ba57-17ee03b79b6f', 52.52, 13.405, 10.0, NULL, 'Unknown place', '2027-01-04', '12:00', 'UTC', 1799064000000, 1799064000000, 'counted', 'counted', 0, 0);
INSERT INTO "checkIns" VALUES ('555ae379-7318-42c6-929a-4dc0890d2ab2', 'b3b19d00-ab80-488f-b93d-90463ca9836c', '2dcfeef7-bcc1-4582-9ce3-9f7c2c585071', 52.52, 13.405, 10.0, 'f92109a3-2093-4ec3-975c-a2faed9942c8', 'Iron Works', '2027-01-04', '13:00', 'UTC', 1799067600000, 1799067600000, 'counted', 'counted', 1, 0);
INSERT INTO "checkIns" VALUES ('2372daeb-8c19-4b50-b2ea-acf4df9dcce5', '7fb5a94a-245c-4121-bcda-3ea7cb742ef3', '97cd835b-412f-451b-bb70-77bdfb2a8c6d', 48.135791, 11.246813, 10.0, '41f5a641-c899-47ef-9000-deecd1c59a2f', 'Marzipan Gym', '2027-01-04', '13:00', 'UTC', 1799067600000, 1799067600000, 'counted', 'counted', 1, 0);
INSERT INTO "checkIns" VALUES ('6d34b486-0372-4815-a60e-bc9502fb278b', 'b3b19d00-ab80-488f-b93d-90463ca9836c', 'f5355f47-09ff-487d-82fc-2d569166fe14', 52.52, 13.405, 10.0, 'f92109a3-2093-4ec3-975c-a2faed9942c8', 'Iron Works', '2027-01-06', '13:00', 'UTC', 1799240400000, 1799240400000, 'counted', 'counted', 0, 0);
INSERT INTO "checkIns" VALUES ('17d01753-9ae0-4ee5-8721-b04d7752fdbd', '7fb5a94a-245c-4121-bcda-3ea7cb742ef3', '52b7cfdd-ee1a-4841-9ec3-a92a12b8299d', 48.135791, 11.246813, 10.0, '41f5a641-c899-47ef-9000-deecd1c59a2f', 'Marzipan Gym', '2027-01-06', '13:00', 'UTC', 1799240400000, 1799240400000, 'counted', 'counted', 0, 0);
INSERT INTO "checkIns" VALUES ('d444c7a4-7a99-42a4-a5f8-c28f877847e0', '7fb5a94a-245c-4121-bcda-3ea7cb742ef3', '98645665-6478-4023-ac62-8a9e9577beb9', 48.135791, 11.246813, 10.0, '41f5a641-c899-47ef-9000-deecd1c59a2f', 'Marzipan Gym', '2027-01-08', '13:00', 'UTC', 1799413200000, 1799413200000, 'counted', 'counted', 0, 0);
INSERT INTO "contactHashes" VALUES ('1a630510-b777-4143-8257-fce35be6a4a3', 'yrvyP2S8lOYIMbTyzHoThEODjIihi-HXyMPxpvEOIcQ');
INSERT INTO "contactHashes" VALUES ('1a630510-b777-4143-8257-fce35be6a4a3', 'JNls-qT5yrIbEmOjzUJ0u4Yw_oifEPhbgV9QYJz9frg');
INSERT INTO "contactHashes" VALUES ('7fb5a94a-245c-4121-bcda-3ea7cb742ef3', 'qGyixh3izIYQi6poxludYE0nfr_A8T2WeNDdZAaqOW4');
INSERT INTO "contactHashes" VALUES ('7fb5a94a-245c-4121-bcda-3ea7cb742ef3', 'UFY9FmWb63Rna-8cBV-k_h-93cK9cWJkTEWoWLk-WVU');
INSERT INTO "finalRows" VALUES ('a102a576-0db4-4660-9bbb-350994b2a0e2', '2027-01-04', 0, '7fb5a94a-245c-4121-bcda-3ea7cb742ef3', '1295aeed-e88e-4f42-9402-0eafe3d56f26', '{"rank":1,"checkIns":3,"lastCapturedAtMs":1799413200000,"lostTieBy":null,"days":[{"date":"2027-01-04","state":"done"},{"date":"2027-01-05","state":"rest"},{"date":"2027-01-06","state":"done"},{"date":"2027-01-07","state":"rest"},{"date":"2027-01-08","state":"done"},{"date":"2027-01-09","state":"excused"},{"date":"2027-01-10","state":"rest"}],"target":3,"streak":1,"absence":null}');
INSERT INTO "finalRows" VALUES ('a102a576-0db4-4660-9bbb-350994b2a0e2', '2027-01-04', 1, 'b3b19d00-ab80-488f-b93d-90463ca9836c', NULL, '{"rank":2,"checkIns":2,"lastCapturedAtMs":1799240400000,"lostTieBy":null,"days":[{"date":"2027-01-04","state":"done"},{"date":"2027-01-05","state":"rest"},{"date":"2027-01-06","state":"done"},{"date":"2027-01-07","state":"rest"},{"date":"2027-01-08","state":"excused"},{"date":"2027-01-09","state":"rest"},{"date":"2027-01-10","state":"rest"}],"target":3,"streak":1,"absence":null}');
INSERT INTO "finalRows" VALUES ('a102a576-0db4-4660-9bbb-350994b2a0e2', '2027-01-04', 2, 'e67c8821-8042-4d9b-a763-f90165a0f54a', NULL, '{"rank":3,"checkIns":1,"lastCapturedAtMs":1799064000000,"lostTieBy":null,"days":[{"date":"2027-01-04","state":"done"},{"date":"2027-01-05","state":"rest"},{"date":"2027-01-06","state":"missed"},{"date":"2027-01-07","state":"rest"},{"date":"2027-01-08","state":"missed"},{"date":"2027-01-09","state":"rest"},{"date":"2027-01-10","state":"rest"}],"target":3,"streak":0,"absence":null}');
INSERT INTO "groups" VALUES ('a102a576-0db4-4660-9bbb-350994b2a0e2', 'Dawn Patrol', 'KX9TWR', '7fb5a94a-245c-4121-bcda-3ea7cb742ef3', '0e5492c1-df77-45b6-b237-b014e05206d1', '2027-01-04', '2027-01-11');
INSERT INTO "groups" VALUES ('c263673f-ec04-4bd1-965c-487861de994c', 'Dawn Patrol', '4G97N4', '1a630510-b777-4143-8257-fce35be6a4a3', 'c6d87698-6919-414e-9ef0-55f02f17f92d', '2027-01-11', '2027-01-11');
INSERT INTO "groups" VALUES ('0fc3aa56-485d-4000-81ac-e272adf2d4c4', 'Dawn Patrol', 'YKY3W9', '7fb5a94a-245c-4121-bcda-3ea7cb742ef3', 'c962dfa2-2c6a-4514-ac4b-0db7c5315596', '2027-01-11', '2027-01-11');
INSERT INTO "holidays" VALUES ('28bd5e8a-b3f2-4af2-8d2b-9e1c15fbb834', '7fb5a94a-245c-4121-bcda-3ea7cb742ef3', '2027-02-01', '2027-02-05');
INSERT INTO "identities" VALUES ('apple', 'provider-subject-of-ada', '7fb5a94a-245c-4121-bcda-3ea7cb742ef3');
INSERT INTO "identities" VALUES ('google', 'provider-subject-of-ada', '7fb5a94a-245c-4121-bcda-3ea7cb742ef3');
INSERT INTO "invites" VALUES ('3RG4a2vEQhvfgbtMTxGKN3wWs-h84iMwV4XmctMGIgM', '7fb5a94a-245c-4121-bcda-3ea7cb742ef3', 1800273600000, 'b3b19d00-ab80-488f-b93d-90463ca9836c', '9be3f779-c0d0-40a0-8cfa-340fce53e203', NULL);
INSERT INTO "invites" VALUES ('F9zyKAGuLQs2q4TI2M88NIBgj8u8EXJmHAamCE2xQNc', '7fb5a94a-245c-4121-bcda-3ea7cb742ef3', 1800964800000, NULL, NULL, NULL);
INSERT INTO "invites" VALUES ('gmPsQHKGbBOR57s8LwLmVDSYDEHPHGQYPEm-HS79YN4', '7fb5a94a-245c-4121-bcda-3ea7cb742ef3', 1800964800000, NULL, NULL, 'a102a576-0db4-4660-9bbb-350994b2a0e2');
INSERT INTO "jobs" VALUES ('sweep-uploads', '', 1799755260000);
INSERT INTO "jobs" VALUES ('forget-attempts', '', 1799758800000);
INSERT INTO "jobs" VALUES ('daily-review', '7fb5a94a-245c-4121-bcda-3ea7cb742ef3', 1799755200000);
INSERT INTO "jobs" VALUES ('daily-review', '1a630510-b777-4143-8257-fce35be6a4a3', 1799755200000);
INSERT INTO "jobs" VALUES ('daily-review', 'b3b19d00-ab80-488f-b93d-90463ca9836c', 1799830800000);
INSERT INTO "jobs" VALUES ('daily-review', 'e67c8821-8042-4d9b-a763-f90165a0f54a', 1799830800000);
INSERT INTO "jobs" VALUES ('finalise-weeks', 'a102a576-0db4-4660-9bbb-350994b2a0e2', 1800252000000);
INSERT INTO "jobs" VALUES ('weekly-review', '7fb5a94a-245c-4121-bcda-3ea7cb742ef3', 1800259200000);
INSERT INTO "jobs" VALUES ('weekly-review', '1a630510-b777-4143-8257-fce35be6a4a3', 1800259200000);
INSERT INTO "jobs" VALUES ('weekly-review', 'b3b19d00-ab80-488f-b93d-90463ca9836c', 1800259200000);
INSERT INTO "jobs" VALUES ('weekly-review', 'e67c8821-8042-4d9b-a763-f90165a0f54a', 1800259200000);
INSERT INTO "jobs" VALUES ('finalise-weeks', 'c263673f-ec04-4bd1-965c-487861de994c', 1799755200000);
INSERT INTO "jobs" VALUES ('finalise-weeks', '0fc3aa56-485d-4000-81ac-e272adf2d4c4', 1799755200000);
INSERT INTO "jobs" VALUES ('skip-reminder', 'e3984d04-d053-4b6b-b3fb-924f26f37cf2', 1799874000000);
INSERT INTO "jobs" VALUES ('skip-mail', 'e3984d04-d053-4b6b-b3fb-924f26f37cf2', 1799756100000);
INSERT INTO "jobs" VALUES ('skip-expiry', 'e3984d04-d053-4b6b-b3fb-924f26f37cf2', 1799884800000);
INSERT INTO "jobs" VALUES ('skip-reminder', '7a21d63e-3617-40af-8da8-4919a88772f7', 1800046800000);
INSERT INTO "jobs" VALUES ('skip-mail', '7a21d63e-3617-40af-8da8-4919a88772f7', 1799756100000);
INSERT INTO "jobs" VALUES ('skip-expiry', '7a21d63e-3617-40af-8da8-4919a88772f7', 1800057600000);
INSERT INTO "jobs" VALUES ('skip-reminder', '68467b83-7c88-4dda-8b21-be4a718e8092', 1800046800000);
INSERT INTO "jobs" VALUES ('skip-mail', '68467b83-7c88-4dda-8b21-be4a718e8092', 1799756100000);
INSERT INTO "jobs" VALUES ('skip-expiry', '68467b83-7c88-4dda-8b21-be4a718e8092', 1800057600000);
INSERT INTO "medals" VALUES ('e67c8821-8042-4d9b-a763-f90165a0f54a', 'first-check-in', 1799064000000);
INSERT INTO "medals" VALUES ('b3b19d00-ab80-488f-b93d-90463ca9836c', 'first-check-in', 1799067600000);
INSERT INTO "medals" VALUES ('7fb5a94a-245c-4121-bcda-3ea7cb742ef3', 'first-check-in', 1799067600000);
INSERT INTO "messages" VALUES ('54a5a5bc-595b-45a1-acd2-a09524bc61b2', '9be3f779-c0d0-40a0-8cfa-340fce53e203', 3, 4, 'skip', 'b3b19d00-ab80-488f-b93d-90463ca9836c', NULL, NULL, '0f9c641b-f0ee-4001-b8ac-ca5e55324169', 1799064000000);
INSERT INTO "messages" VALUES ('b21c74c9-661d-4b0d-83e8-5841718d8436', '9be3f779-c0d0-40a0-8cfa-340fce53e203', 5, 6, 'skip', '7fb5a94a-245c-4121-bcda-3ea7cb742ef3', NULL, NULL, 'da7935f2-5605-4d32-bbab-42057b9044c7', 1799064000000);
INSERT INTO "messages" VALUES ('a21fddaa-8982-4e56-9ba3-2c86f7bc7e00', '0e5492c1-df77-45b6-b237-b014e05206d1', 4, 4, 'checkin', 'e67c8821-8042-4d9b-a763-f90165a0f54a', NULL, NULL, 'b7f43ea8-a22e-4730-9c49-04016e188fa0', 1799064000000);
INSERT INTO "messages" VALUES ('e28f352c-01c7-4a84-bea6-7802e088865f', '0e5492c1-df77-45b6-b237-b014e05206d1', 5, 5, 'checkin', 'b3b19d00-ab80-488f-b93d-90463ca9836c', NULL, NULL, '555ae379-7318-42c6-929a-4dc0890d2ab2', 1799067600000);
INSERT INTO "messages" VALUES ('1bebe6e7-403c-4867-b1b8-700964183a69', '9be3f779-c0d0-40a0-8cfa-340fce53e203', 7, 7, 'checkin', 'b3b19d00-ab80-488f-b93d-90463ca9836c', NULL, NULL, '555ae379-7318-42c6-929a-4dc0890d2ab2', 1799067600000);
INSERT INTO "messages" VALUES ('00caa2fb-e10a-41ab-b39a-efc7e1112c99', '0e5492c1-df77-45b6-b237-b014e05206d1', 6, 6, 'checkin', '7fb5a94a-245c-4121-bcda-3ea7cb742ef3', NULL, NULL, '2372daeb-8c19-4b50-b2ea-acf4df9dcce5', 1799067600000);
INSERT INTO "messages" VALUES ('1b2e29d4-796b-4505-bd2c-455148b7bc39', '9be3f779-c0d0-40a0-8cfa-340fce53e203', 8, 8, 'checkin', '7fb5a94a-245c-4121-bcda-3ea7cb742ef3', NULL, NULL, '2372daeb-8c19-4b50-b2ea-acf4df9dcce5', 1799067600000);
INSERT INTO "messages" VALUES ('9b19d86b-e8c1-4592-90de-5ed0cae235e1', '0e5492c1-df77-45b6-b237-b014e05206d1', 7, 7, 'checkin', 'b3b19d00-ab80-488f-b93d-90463ca9836c', NULL, NULL, '6d34b486-0372-4815-a60e-bc9502fb278b', 1799240400000);
INSERT INTO "messages" VALUES ('ea57f0c1-c2f7-4467-88f3-85b6ebc946d8', '9be3f779-c0d0-40a0-8cfa-340fce53e203', 9, 9, 'checkin', 'b3b19d00-ab80-488f-b93d-90463ca9836c', NULL, NULL, '6d34b486-0372-4815-a60e-bc9502fb278b', 1799240400000);
INSERT INTO "messages" VALUES ('1be70ec2-c66e-4b83-8c1a-36db9df1d8ea', '0e5492c1-df77-45b6-b237-b014e05206d1', 8, 8, 'checkin', '7fb5a94a-245c-4121-bcda-3ea7cb742ef3', NULL, NULL, '17d01753-9ae0-4ee5-8721-b04d7752fdbd', 1799240400000);
INSERT INTO "messages" VALUES ('a88bd03c-2b1c-43e2-9bcc-bdef0529df86', '9be3f779-c0d0-40a0-8cfa-340fce53e203', 10, 10, 'checkin', '7fb5a94a-245c-4121-bcda-3ea7cb742ef3', NULL, NULL, '17d01753-9ae0-4ee5-8721-b04d7752fdbd', 1799240400000);
INSERT INTO "messages" VALUES ('033c426f-4418-4e33-8e73-7c6cdfee6bbe', '0e5492c1-df77-45b6-b237-b014e05206d1', 9, 9, 'checkin', '7fb5a94a-245c-4121-bcda-3ea7cb742ef3', NULL, NULL, 'd444c7a4-7a99-42a4-a5f8-c28f877847e0', 1799413200000);
INSERT INTO "messages" VALUES ('d0d078f6-acff-445f-bbcc-c2ae708f9dec', '9be3f779-c0d0-40a0-8cfa-340fce53e203', 11, 11, 'checkin', '7fb5a94a-245c-4121-bcda-3ea7cb742ef3', NULL, NULL, 'd444c7a4-7a99-42a4-a5f8-c28f877847e0', 1799413200000);
INSERT INTO "messages" VALUES ('7e0abf91-bd86-4926-bae9-2f50b4d716c0', '0e5492c1-df77-45b6-b237-b014e05206d1', 10, 10, 'winner', NULL, NULL, NULL, '1295aeed-e88e-4f42-9402-0eafe3d56f26', 1799755200000);
INSERT INTO "messages" VALUES ('bc903635-1534-42ba-a69d-d55d971df680', 'c6d87698-6919-414e-9ef0-55f02f17f92d', 3, 3, 'text', '7fb5a94a-245c-4121-bcda-3ea7cb742ef3', 'Marzipan', NULL, NULL, 1799755200000);
INSERT INTO "messages" VALUES ('2fa5bdff-162d-402d-a908-f8cf43dd7a1e', 'c962dfa2-2c6a-4514-ac4b-0db7c5315596', 2, 2, 'text', '7fb5a94a-245c-4121-bcda-3ea7cb742ef3', 'Marzipan', NULL, NULL, 1799755200000);
INSERT INTO "messages" VALUES ('17cc23e6-842c-429d-a9a9-a38c1350862c', 'c6d87698-6919-414e-9ef0-55f02f17f92d', 4, 4, 'text', '1a630510-b777-4143-8257-fce35be6a4a3', 'Liquorice', NULL, NULL, 1799755200000);
INSERT INTO "messages" VALUES ('daa14ae2-8a51-40b9-a32c-629ff791a32f', '9be3f779-c0d0-40a0-8cfa-340fce53e203', 12, 13, 'text', '7fb5a94a-245c-4121-bcda-3ea7cb742ef3', 'Marzipan', NULL, NULL, 1799755200000);
INSERT INTO "messages" VALUES ('38a4de6f-3896-42c4-ab37-67e41bf97efe', '9be3f779-c0d0-40a0-8cfa-340fce53e203', 14, 15, 'text', 'b3b19d00-ab80-488f-b93d-90463ca9836c', 'Well said', 'daa14ae2-8a51-40b9-a32c-629ff791a32f', NULL, 1799755200000);
INSERT INTO "messages" VALUES ('135752dc-7960-4135-9885-e78cffd0f844', '0e5492c1-df77-45b6-b237-b014e05206d1', 11, 12, 'text', '7fb5a94a-245c-4121-bcda-3ea7cb742ef3', 'Marzipan', NULL, NULL, 1799755200000);
INSERT INTO "messages" VALUES ('b880ab70-0ddb-478a-b1db-0b613a3b54ac', '0e5492c1-df77-45b6-b237-b014e05206d1', 13, 14, 'text', 'b3b19d00-ab80-488f-b93d-90463ca9836c', 'Well said', '135752dc-7960-4135-9885-e78cffd0f844', NULL, 1799755200000);
INSERT INTO "messages" VALUES ('2f2d0499-1c4b-4663-98ee-6967ca105f10', '9be3f779-c0d0-40a0-8cfa-340fce53e203', 16, 16, 'skip', '7fb5a94a-245c-4121-bcda-3ea7cb742ef3', NULL, NULL, '7a21d63e-3617-40af-8da8-4919a88772f7', 1799755200000);
INSERT INTO "messages" VALUES ('f7413c8e-d545-4187-bc7f-2efdf4b170ff', '9be3f779-c0d0-40a0-8cfa-340fce53e203', 17, 17, 'skip', 'b3b19d00-ab80-488f-b93d-90463ca9836c', NULL, NULL, '68467b83-7c88-4dda-8b21-be4a718e8092', 1799755200000);
INSERT INTO "messages" VALUES ('31f2f0c7-c906-48f6-895b-a6005235ee36', '0e5492c1-df77-45b6-b237-b014e05206d1', 15, 15, 'text', '7fb5a94a-245c-4121-bcda-3ea7cb742ef3', 'Marzipan', NULL, NULL, 1799755200000);
INSERT INTO "migrations" VALUES ('001-check-ins');
INSERT INTO "migrations" VALUES ('002-partners');
INSERT INTO "migrations" VALUES ('003-groups');
INSERT INTO "migrations" VALUES ('004-progress-and-safety');
INSERT INTO "mutedTopics" VALUES ('7fb5a94a-245c-4121-bcda-3ea7cb742ef3', 'leaderboard');
INSERT INTO "notifications" VALUES ('7fb5a94a-245c-4121-bcda-3ea7cb742ef3', 'partner-joined:9be3f779-c0d0-40a0-8cfa-340fce53e203', 1799064000000000, 'partner-joined', 'b3b19d00-ab80-488f-b93d-90463ca9836c', 'Ben is now your partner', 'You will see each other''s check-ins, and can ask each other for a skip.', '/chat/9be3f779-c0d0-40a0-8cfa-340fce53e203', 0, 1799064000000);
INSERT INTO "notifications" VALUES ('7fb5a94a-245c-4121-bcda-3ea7cb742ef3', 'skip-requested:0f9c641b-f0ee-4001-b8ac-ca5e55324169', 1799064000000002, 'skip-requested', 'b3b19d00-ab80-488f-b93d-90463ca9836c', 'Ben asks to skip a day', 'Approve or decline Friday 8 January.', '/skips/0f9c641b-f0ee-4001-b8ac-ca5e55324169', 0, 1799064000000);
INSERT INTO "notifications" VALUES ('b3b19d00-ab80-488f-b93d-90463ca9836c', 'skip-decided:0f9c641b-f0ee-4001-b8ac-ca5e55324169', 1799064000000003, 'skip-decided', '7fb5a94a-245c-4121-bcda-3ea7cb742ef3', 'Adalind Quill approved your skip', 'Friday 8 January is excused.', '/skips/0f9c641b-f0ee-4001-b8ac-ca5e55324169', 0, 1799064000000);
INSERT INTO "notifications" VALUES ('b3b19d00-ab80-488f-b93d-90463ca9836c', 'skip-requested:da7935f2-5605-4d32-bbab-42057b9044c7', 1799064000000005, 'skip-requested', '7fb5a94a-245c-4121-bcda-3ea7cb742ef3', 'Adalind Quill asks to skip a day', 'Approve or decline Saturday 9 January.', '/skips/da7935f2-5605-4d32-bbab-42057b9044c7', 0, 1799064000000);
INSERT INTO "notifications" VALUES ('7fb5a94a-245c-4121-bcda-3ea7cb742ef3', 'skip-decided:da7935f2-5605-4d32-bbab-42057b9044c7', 1799064000000006, 'skip-decided', 'b3b19d00-ab80-488f-b93d-90463ca9836c', 'Ben approved your skip', 'Saturday 9 January is excused.', '/skips/da7935f2-5605-4d32-bbab-42057b9044c7', 0, 1799064000000);
INSERT INTO "notifications" VALUES ('e67c8821-8042-4d9b-a763-f90165a0f54a', 'medal:first-check-in', 1799064000000007, 'medal', 'e67c8821-8042-4d9b-a763-f90165a0f54a', 'New medal: First step', 'Make your first counted check-in: done.', '/progress/medals', 0, 1799064000000);
INSERT INTO "notifications" VALUES ('b3b19d00-ab80-488f-b93d-90463ca9836c', 'medal:first-check-in', 1799067600000000, 'medal', 'b3b19d00-ab80-488f-b93d-90463ca9836c', 'New medal: First step', 'Make your first counted check-in: done.', '/progress/medals', 0, 1799067600000);
INSERT INTO "notifications" VALUES ('7fb5a94a-245c-4121-bcda-3ea7cb742ef3', 'medal:first-check-in', 1799067600000001, 'medal', '7fb5a94a-245c-4121-bcda-3ea7cb742ef3', 'New medal: First step', 'Make your first counted check-in: done.', '/progress/medals', 0, 1799067600000);
INSERT INTO "notifications" VALUES ('b3b19d00-ab80-488f-b93d-90463ca9836c', 'overtaken:a102a576-0db4-4660-9bbb-350994b2a0e2:2027-01-04', 1799067600000002, 'overtaken', '7fb5a94a-245c-4121-bcda-3ea7cb742ef3', 'Adalind Quill overtook you', 'You are now 3rd in Dawn Patrol.', '/chat/0e5492c1-df77-45b6-b237-b014e05206d1/leaderboard?week=2027-W01', 0, 1799067600000);
INSERT INTO "notifications" VALUES ('e67c8821-8042-4d9b-a763-f90165a0f54a', 'overtaken:a102a576-0db4-4660-9bbb-350994b2a0e2:2027-01-06', 1799240400000000, 'overtaken', 'b3b19d00-ab80-488f-b93d-90463ca9836c', 'Ben overtook you', 'You are now 2nd in Dawn Patrol.', '/chat/0e5492c1-df77-45b6-b237-b014e05206d1/leaderboard?week=2027-W01', 0, 1799240400000);
INSERT INTO "notifications" VALUES ('7fb5a94a-245c-4121-bcda-3ea7cb742ef3', 'overtaken:a102a576-0db4-4660-9bbb-350994b2a0e2:2027-01-06', 1799240400000001, 'overtaken', 'b3b19d00-ab80-488f-b93d-90463ca9836c', 'Ben overtook you', 'You are now 3rd in Dawn Patrol.', '/chat/0e5492c1-df77-45b6-b237-b014e05206d1/leaderboard?week=2027-W01', 0, 1799240400000);
INSERT INTO "notifications" VALUES ('b3b19d00-ab80-488f-b93d-90463ca9836c', 'overtaken:a102a576-0db4-4660-9bbb-350994b2a0e2:2027-01-06', 1799240400000002, 'overtaken', '7fb5a94a-245c-4121-bcda-3ea7cb742ef3', 'Adalind Quill overtook you', 'You are now 2nd in Dawn Patrol.', '/chat/0e5492c1-df77-45b6-b237-b014e05206d1/leaderboard?week=2027-W01', 0, 1799240400000);
INSERT INTO "notifications" VALUES ('1a630510-b777-4143-8257-fce35be6a4a3', 'at-risk:1a630510-b777-4143-8257-fce35be6a4a3:2027-01-06', 1799240400000004, 'at-risk', '1a630510-b777-4143-8257-fce35be6a4a3', 'Add a day this week', 'You need 3 sessions, more than your training days left. Add a day, ask for a skip, book a holiday or pause.', '/', 0, 1799240400000);
INSERT INTO "notifications" VALUES ('1a630510-b777-4143-8257-fce35be6a4a3', 'at-risk:1a630510-b777-4143-8257-fce35be6a4a3:2027-01-08', 1799413200000000, 'at-risk', '1a630510-b777-4143-8257-fce35be6a4a3', 'Last chance this week', 'You need 3 sessions, so every free day left counts. Train, ask for a skip, book a holiday or pause.', '/', 0, 1799413200000);
INSERT INTO "notifications" VALUES ('e67c8821-8042-4d9b-a763-f90165a0f54a', 'at-risk:e67c8821-8042-4d9b-a763-f90165a0f54a:2027-01-08', 1799413200000001, 'at-risk', 'e67c8821-8042-4d9b-a763-f90165a0f54a', 'Add a day this week', 'You need 2 sessions, more than your training days left. Add a day, ask for a skip, book a holiday or pause.', '/', 0, 1799413200000);
INSERT INTO "notifications" VALUES ('7fb5a94a-245c-4121-bcda-3ea7cb742ef3', 'at-risk:7fb5a94a-245c-4121-bcda-3ea7cb742ef3:2027-01-12', 1799755200000000, 'at-risk', '7fb5a94a-245c-4121-bcda-3ea7cb742ef3', 'Add a day this week', 'You need 3 sessions, more than your training days left. Add a day, ask for a skip, book a holiday or pause.', '/', 0, 1799755200000);
INSERT INTO "notifications" VALUES ('b3b19d00-ab80-488f-b93d-90463ca9836c', 'at-risk:7fb5a94a-245c-4121-bcda-3ea7cb742ef3:2027-01-12', 1799755200000001, 'at-risk', '7fb5a94a-245c-4121-bcda-3ea7cb742ef3', 'Adalind Quill''s week is at risk', 'Adalind Quill needs 3 more sessions and has to add a day. A nudge may help.', '/chat/9be3f779-c0d0-40a0-8cfa-340fce53e203', 0, 1799755200000);
INSERT INTO "notifications" VALUES ('1a630510-b777-4143-8257-fce35be6a4a3', 'at-risk:1a630510-b777-4143-8257-fce35be6a4a3:2027-01-12', 1799755200000002, 'at-risk', '1a630510-b777-4143-8257-fce35be6a4a3', 'Add a day this week', 'You need 3 sessions, more than your training days left. Add a day, ask for a skip, book a holiday or pause.', '/', 0, 1799755200000);
INSERT INTO "notifications" VALUES ('b3b19d00-ab80-488f-b93d-90463ca9836c', 'at-risk:b3b19d00-ab80-488f-b93d-90463ca9836c:2027-01-12', 1799755200000003, 'at-risk', 'b3b19d00-ab80-488f-b93d-90463ca9836c', 'Add a day this week', 'You need 3 sessions, more than your training days left. Add a day, ask for a skip, book a holiday or pause.', '/', 0, 1799755200000);
INSERT INTO "notifications" VALUES ('7fb5a94a-245c-4121-bcda-3ea7cb742ef3', 'at-risk:b3b19d00-ab80-488f-b93d-90463ca9836c:2027-01-12', 1799755200000004, 'at-risk', 'b3b19d00-ab80-488f-b93d-90463ca9836c', 'Ben''s week is at risk', 'Ben needs 3 more sessions and has to add a day. A nudge may help.', '/chat/9be3f779-c0d0-40a0-8cfa-340fce53e203', 0, 1799755200000);
INSERT INTO "notifications" VALUES ('e67c8821-8042-4d9b-a763-f90165a0f54a', 'at-risk:e67c8821-8042-4d9b-a763-f90165a0f54a:2027-01-12', 1799755200000005, 'at-risk', 'e67c8821-8042-4d9b-a763-f90165a0f54a', 'Add a day this week', 'You need 3 sessions, more than your training days left. Add a day, ask for a skip, book a holiday or pause.', '/', 0, 1799755200000);
INSERT INTO "notifications" VALUES ('7fb5a94a-245c-4121-bcda-3ea7cb742ef3', 'week-won:1295aeed-e88e-4f42-9402-0eafe3d56f26', 1799755200000006, 'week-won', '7fb5a94a-245c-4121-bcda-3ea7cb742ef3', 'Adalind Quill won the week', 'First in Dawn Patrol, with 3 check-ins.', '/chat/0e5492c1-df77-45b6-b237-b014e05206d1/leaderboard?week=2027-W01', 0, 1799755200000);
INSERT INTO "notifications" VALUES ('b3b19d00-ab80-488f-b93d-90463ca9836c', 'week-won:1295aeed-e88e-4f42-9402-0eafe3d56f26', 1799755200000007, 'week-won', '7fb5a94a-245c-4121-bcda-3ea7cb742ef3', 'Adalind Quill won the week', 'First in Dawn Patrol, with 3 check-ins.', '/chat/0e5492c1-df77-45b6-b237-b014e05206d1/leaderboard?week=2027-W01', 0, 1799755200000);
INSERT INTO "notifications" VALUES ('7fb5a94a-245c-4121-bcda-3ea7cb742ef3', 'wrap:2027-W01', 1799755200000009, 'wrap', '7fb5a94a-245c-4121-bcda-3ea7cb742ef3', 'Your weekly wrap is here', '3 sessions last week, against a target of 3.', '/progress/wrap', 0, 1799755200000);
INSERT INTO "notifications" VALUES ('1a630510-b777-4143-8257-fce35be6a4a3', 'wrap:2027-W01', 1799755200000010, 'wrap', '1a630510-b777-4143-8257-fce35be6a4a3', 'Your weekly wrap is here', '0 sessions last week, against a target of 3.', '/progress/wrap', 0, 1799755200000);
INSERT INTO "notifications" VALUES ('b3b19d00-ab80-488f-b93d-90463ca9836c', 'wrap:2027-W01', 1799755200000011, 'wrap', 'b3b19d00-ab80-488f-b93d-90463ca9836c', 'Your weekly wrap is here', '2 sessions last week, against a target of 3.', '/progress/wrap', 0, 1799755200000);
INSERT INTO "notifications" VALUES ('e67c8821-8042-4d9b-a763-f90165a0f54a', 'wrap:2027-W01', 1799755200000012, 'wrap', 'e67c8821-8042-4d9b-a763-f90165a0f54a', 'Your weekly wrap is here', '1 session last week, against a target of 3.', '/progress/wrap', 0, 1799755200000);
INSERT INTO "notifications" VALUES ('b3b19d00-ab80-488f-b93d-90463ca9836c', 'skip-requested:7a21d63e-3617-40af-8da8-4919a88772f7', 1799755200000018, 'skip-requested', '7fb5a94a-245c-4121-bcda-3ea7cb742ef3', 'Adalind Quill asks to skip a day', 'Approve or decline Friday 15 January.', '/skips/7a21d63e-3617-40af-8da8-4919a88772f7', 0, 1799755200000);
INSERT INTO "notifications" VALUES ('7fb5a94a-245c-4121-bcda-3ea7cb742ef3', 'skip-requested:68467b83-7c88-4dda-8b21-be4a718e8092', 1799755200000020, 'skip-requested', 'b3b19d00-ab80-488f-b93d-90463ca9836c', 'Ben asks to skip a day', 'Approve or decline Friday 15 January.', '/skips/68467b83-7c88-4dda-8b21-be4a718e8092', 0, 1799755200000);
INSERT INTO "notifications" VALUES ('1a630510-b777-4143-8257-fce35be6a4a3', 'partner-requested:7fb5a94a-245c-4121-bcda-3ea7cb742ef3', 1799755200000021, 'partner-requested', '7fb5a94a-245c-4121-bcda-3ea7cb742ef3', 'Adalind Quill wants to be your partner', 'They have your number in their contacts. Nothing is shared unless you accept.', '/partners', 0, 1799755200000);
INSERT INTO "offers" VALUES ('b6bc657b-8aa5-4690-8b66-41d8ee853611', 'Corner Gym', 'A free week', 'WEEK', 1799841600000);
INSERT INTO "partnerRequests" VALUES ('7fb5a94a-245c-4121-bcda-3ea7cb742ef3', '1a630510-b777-4143-8257-fce35be6a4a3', 1799755200000);
INSERT INTO "partners" VALUES ('7fb5a94a-245c-4121-bcda-3ea7cb742ef3', 'b3b19d00-ab80-488f-b93d-90463ca9836c', '9be3f779-c0d0-40a0-8cfa-340fce53e203', 1799064000000);
INSERT INTO "partners" VALUES ('b3b19d00-ab80-488f-b93d-90463ca9836c', '7fb5a94a-245c-4121-bcda-3ea7cb742ef3', '9be3f779-c0d0-40a0-8cfa-340fce53e203', 1799064000000);
INSERT INTO "places" VALUES ('41f5a641-c899-47ef-9000-deecd1c59a2f', '7fb5a94a-245c-4121-bcda-3ea7cb742ef3', 'Marzipan Gym', 48.135791, 11.246813, 150, 1799064000000);
INSERT INTO "places" VALUES ('f92109a3-2093-4ec3-975c-a2faed9942c8', 'b3b19d00-ab80-488f-b93d-90463ca9836c', 'Iron Works', 52.52, 13.405, 150, 1799064000000);
INSERT INTO "places" VALUES ('8690c931-9a22-4af8-90c2-dbdb5a5a5f11', '1a630510-b777-4143-8257-fce35be6a4a3', 'Liquorice', 52.52, 13.405, 150, 1799064000000);
INSERT INTO "reactions" VALUES ('daa14ae2-8a51-40b9-a32c-629ff791a32f', 'b3b19d00-ab80-488f-b93d-90463ca9836c', '💪', 13);
INSERT INTO "reactions" VALUES ('38a4de6f-3896-42c4-ab37-67e41bf97efe', '7fb5a94a-245c-4121-bcda-3ea7cb742ef3', '💪', 15);
INSERT INTO "reactions" VALUES ('135752dc-7960-4135-9885-e78cffd0f844', 'b3b19d00-ab80-488f-b93d-90463ca9836c', '💪', 12);
INSERT INTO "reactions" VALUES ('b880ab70-0ddb-478a-b1db-0b613a3b54ac', '7fb5a94a-245c-4121-bcda-3ea7cb742ef3', '💪', 14);
INSERT INTO "secrets" VALUES ('contacts', 'FyBg_mHV84bBoFK1bPRddA-mdEsyHhrgsX4kfiGbcc0');
INSERT INTO "sessions" VALUES ('6GcRa5q73TIug3h9nZT2aAu7PdtOO9Y6ngbOxcq2p-I', '7fb5a94a-245c-4121-bcda-3ea7cb742ef3', 1799064000000);
INSERT INTO "sessions" VALUES ('vSwhKnzI2hbw5MD1896RoRx9-_RqzfSpqWqtMrySu4Y', '7fb5a94a-245c-4121-bcda-3ea7cb742ef3', 1799064000000);
INSERT INTO "sessions" VALUES ('jPKcWzUqUgXzW3FPBFaZdCQsDxzoK2loiHDNy4n1J20', '7fb5a94a-245c-4121-bcda-3ea7cb742ef3', 1799064000000);
INSERT INTO "sessions" VALUES ('rvdbwTWAXhrurVXa0GiV2HFAItdyoCBq12cJkKEhH_Y', 'b3b19d00-ab80-488f-b93d-90463ca9836c', 1799064000000);
INSERT INTO "sessions" VALUES ('SrqnePLJPouYYMFpFzCYN8ml24_Bm82rJxmLmjWDc0g', 'e67c8821-8042-4d9b-a763-f90165a0f54a', 1799064000000);
INSERT INTO "sessions" VALUES ('GtbkbwhJBRGMhAar0s-LuI6x0_qtkG4087XAJ563xng', '1a630510-b777-4143-8257-fce35be6a4a3', 1799064000000);
INSERT INTO "signInCodes" VALUES ('adalind@example.com', 'awjo59_c9_ZPNHeqiNO3XIKe7yyzdKvbNs_Xte5IOT4', 0, 1799755800000);
INSERT INTO "skipRequests" VALUES ('0f9c641b-f0ee-4001-b8ac-ca5e55324169', 'b3b19d00-ab80-488f-b93d-90463ca9836c', '7fb5a94a-245c-4121-bcda-3ea7cb742ef3', '9be3f779-c0d0-40a0-8cfa-340fce53e203', '2027-01-08', 'approved', NULL, 'A wedding', 'Marzipan', 1799064000000001, 1799064000000, 1799452800000);
INSERT INTO "skipRequests" VALUES ('da7935f2-5605-4d32-bbab-42057b9044c7', '7fb5a94a-245c-4121-bcda-3ea7cb742ef3', 'b3b19d00-ab80-488f-b93d-90463ca9836c', '9be3f779-c0d0-40a0-8cfa-340fce53e203', '2027-01-09', 'approved', NULL, 'Marzipan', NULL, 1799064000000004, 1799064000000, 1799539200000);
INSERT INTO "skipRequests" VALUES ('e3984d04-d053-4b6b-b3fb-924f26f37cf2', '7fb5a94a-245c-4121-bcda-3ea7cb742ef3', '1a630510-b777-4143-8257-fce35be6a4a3', NULL, '2027-01-13', 'declined', NULL, 'Marzipan', 'Liquorice', 1799755200000014, 1799755200000, 1799884800000);
INSERT INTO "skipRequests" VALUES ('7a21d63e-3617-40af-8da8-4919a88772f7', '7fb5a94a-245c-4121-bcda-3ea7cb742ef3', 'b3b19d00-ab80-488f-b93d-90463ca9836c', '9be3f779-c0d0-40a0-8cfa-340fce53e203', '2027-01-15', 'pending', NULL, 'Marzipan', NULL, 1799755200000017, 1799755200000, 1800057600000);
INSERT INTO "skipRequests" VALUES ('68467b83-7c88-4dda-8b21-be4a718e8092', 'b3b19d00-ab80-488f-b93d-90463ca9836c', '7fb5a94a-245c-4121-bcda-3ea7cb742ef3', '9be3f779-c0d0-40a0-8cfa-340fce53e203', '2027-01-15', 'pending', NULL, NULL, NULL, 1799755200000019, 1799755200000, 1800057600000);
INSERT INTO "tickets" VALUES ('33a4f309-34b5-488c-94ac-e1e46f9e52e3', 'e67c8821-8042-4d9b-a763-f90165a0f54a', '7fb5a94a-245c-4121-bcda-3ea7cb742ef3', 'Liquorice', '{"messageId":"31f2f0c7-c906-48f6-895b-a6005235ee36","type":"text","body":"Marzipan","subjectId":null}', 1799755200000);
INSERT INTO "tickets" VALUES ('e338ffac-b75b-4d44-a4a9-04d057306791', '7fb5a94a-245c-4121-bcda-3ea7cb742ef3', 'e67c8821-8042-4d9b-a763-f90165a0f54a', 'Marzipan', '{}', 1799755200000);
INSERT INTO "tickets" VALUES ('46c5aa7c-5e74-483b-98fd-420a72c4fd31', '7fb5a94a-245c-4121-bcda-3ea7cb742ef3', NULL, 'Marzipan', '{"phone":"Marzipan"}', 1799755200000);
INSERT INTO "tickets" VALUES ('be9a6f87-62ed-4f73-91e0-cd32b74ff344', 'b3b19d00-ab80-488f-b93d-90463ca9836c', NULL, 'Liquorice', '{}', 1799755200000);
INSERT INTO "uploads" VALUES ('a06980be-e9be-4652-93c4-cbe7a01e2a34', '7fb5a94a-245c-4121-bcda-3ea7cb742ef3', 1799755200000);
INSERT INTO "users" VALUES ('7fb5a94a-245c-4121-bcda-3ea7cb742ef3', 'adalind@example.com', 'Adalind Quill', 'https://example.com/quill.png', 'UTC', NULL, '{"startedOn":"2027-01-04","reminderTime":"18:00","schedules":[{"from":"2027-01-04","trainingDays":[1,3,5]}],"targets":[{"from":"2027-01-04","sessionsPerWeek":3}],"pauses":[]}', '{"settled":{"before":"2027-01-04","streak":{"current":0,"best":0}},"facts":{"routine":{"startedOn":"2027-01-04","reminderTime":"18:00","schedules":[{"from":"2027-01-04","trainingDays":[1,3,5]}],"targets":[{"from":"2027-01-04","sessionsPerWeek":3}],"pauses":[]},"sessions":[{"date":"2027-01-04","capturedAtMs":1799067600000,"timezone":"UTC"},{"date":"2027-01-06","capturedAtMs":1799240400000,"timezone":"UTC"},{"date":"2027-01-08","capturedAtMs":1799413200000,"timezone":"UTC"}],"excusedDates":["2027-01-09"],"unansweredSkips":[{"date":"2027-01-15","expiresAtMs":1800057600000}],"holidays":[{"start":"2027-02-01","end":"2027-02-05"}]}}', 1799064000000, 'yrvyP2S8lOYIMbTyzHoThEODjIihi-HXyMPxpvEOIcQ');
INSERT INTO "users" VALUES ('b3b19d00-ab80-488f-b93d-90463ca9836c', '929b4264-56e7-4945-af79-fc3b96c8f123@example.com', 'Ben', NULL, 'UTC', NULL, '{"startedOn":"2027-01-04","reminderTime":"18:00","schedules":[{"from":"2027-01-04","trainingDays":[1,3,5]}],"targets":[{"from":"2027-01-04","sessionsPerWeek":3}],"pauses":[]}', '{"settled":{"before":"2027-01-04","streak":{"current":0,"best":0}},"facts":{"routine":{"startedOn":"2027-01-04","reminderTime":"18:00","schedules":[{"from":"2027-01-04","trainingDays":[1,3,5]}],"targets":[{"from":"2027-01-04","sessionsPerWeek":3}],"pauses":[]},"sessions":[{"date":"2027-01-04","capturedAtMs":1799067600000,"timezone":"UTC"},{"date":"2027-01-06","capturedAtMs":1799240400000,"timezone":"UTC"}],"excusedDates":["2027-01-08"],"unansweredSkips":[{"date":"2027-01-15","expiresAtMs":1800057600000}],"holidays":[]}}', 1799064000000, NULL);
INSERT INTO "users" VALUES ('e67c8821-8042-4d9b-a763-f90165a0f54a', 'bf598702-a9f0-46d5-a29a-40cc3dbbde81@example.com', 'Cat', NULL, 'UTC', NULL, '{"startedOn":"2027-01-04","reminderTime":"18:00","schedules":[{"from":"2027-01-04","trainingDays":[1,3,5]}],"targets":[{"from":"2027-01-04","sessionsPerWeek":3}],"pauses":[]}', '{"settled":{"before":"2027-01-04","streak":{"current":0,"best":0}},"facts":{"routine":{"startedOn":"2027-01-04","reminderTime":"18:00","schedules":[{"from":"2027-01-04","trainingDays":[1,3,5]}],"targets":[{"from":"2027-01-04","sessionsPerWeek":3}],"pauses":[]},"sessions":[{"date":"2027-01-04","capturedAtMs":1799064000000,"timezone":"UTC"}],"excusedDates":[],"unansweredSkips":[],"holidays":[]}}', 1799064000000, NULL);
INSERT INTO "users" VALUES ('1a630510-b777-4143-8257-fce35be6a4a3', 'bd149726-e970-4945-9803-09b870b98605@example.com', 'Dan', NULL, 'UTC', NULL, '{"startedOn":"2027-01-04","reminderTime":"18:00","schedules":[{"from":"2027-01-04","trainingDays":[1,3,5]}],"targets":[{"from":"2027-01-04","sessionsPerWeek":3}],"pauses":[]}', '{"settled":{"before":"2027-01-04","streak":{"current":0,"best":0}},"facts":{"routine":{"startedOn":"2027-01-04","reminderTime":"18:00","schedules":[{"from":"2027-01-04","trainingDays":[1,3,5]}],"targets":[{"from":"2027-01-04","sessionsPerWeek":3}],"pauses":[]},"sessions":[],"excusedDates":[],"unansweredSkips":[],"holidays":[]}}', 1799064000000, 'qGyixh3izIYQi6poxludYE0nfr_A8T2WeNDdZAaqOW4');
INSERT INTO "wraps" VALUES ('7fb5a94a-245c-4121-bcda-3ea7cb742ef3', '2027-01-04', '{"week":{"id":"2027-W01","monday":"2027-01-04","days":[{"date":"2027-01-04","state":"done"},{"date":"2027-01-05","state":"rest"},{"date":"2027-01-06","state":"done"},{"date":"2027-01-07","state":"rest"},{"date":"2027-01-08","state":"done"},{"date":"2027-01-09","state":"excused"},{"date":"2027-01-10","state":"rest"}],"sessions":3,"excused":1,"holidays":0,"pausedDays":0,"sessionsPerWeek":3,"target":3,"shortfall":0,"outcome":"qualified","warmUp":true},"streakBefore":0,"streakAfter":1,"topPlace":{"name":"Marzipan Gym","sessions":3},"tips":["A skip covered a day. Training early in the week leaves room for surprises later.","Meet your next target to make it 2 weeks in a row."]}');
INSERT INTO "wraps" VALUES ('1a630510-b777-4143-8257-fce35be6a4a3', '2027-01-04', '{"week":{"id":"2027-W01","monday":"2027-01-04","days":[{"date":"2027-01-04","state":"missed"},{"date":"2027-01-05","state":"rest"},{"date":"2027-01-06","state":"missed"},{"date":"2027-01-07","state":"rest"},{"date":"2027-01-08","state":"missed"},{"date":"2027-01-09","state":"rest"},{"date":"2027-01-10","state":"rest"}],"sessions":0,"excused":0,"holidays":0,"pausedDays":0,"sessionsPerWeek":3,"target":3,"shortfall":3,"outcome":"missed","warmUp":true},"streakBefore":0,"streakAfter":0,"topPlace":null,"tips":["That was your warm-up week. This is your first full one, so train early in it.","Invite a partner. They see your check-ins, and can excuse a day when life gets in the way."]}');
INSERT INTO "wraps" VALUES ('b3b19d00-ab80-488f-b93d-90463ca9836c', '2027-01-04', '{"week":{"id":"2027-W01","monday":"2027-01-04","days":[{"date":"2027-01-04","state":"done"},{"date":"2027-01-05","state":"rest"},{"date":"2027-01-06","state":"done"},{"date":"2027-01-07","state":"rest"},{"date":"2027-01-08","state":"excused"},{"date":"2027-01-09","state":"rest"},{"date":"2027-01-10","state":"rest"}],"sessions":2,"excused":1,"holidays":0,"pausedDays":0,"sessionsPerWeek":3,"target":3,"shortfall":0,"outcome":"qualified","warmUp":true},"streakBefore":0,"streakAfter":1,"topPlace":{"name":"Iron Works","sessions":2},"tips":["A skip covered a day. Training early in the week leaves room for surprises later.","Meet your next target to make it 2 weeks in a row."]}');
INSERT INTO "wraps" VALUES ('e67c8821-8042-4d9b-a763-f90165a0f54a', '2027-01-04', '{"week":{"id":"2027-W01","monday":"2027-01-04","days":[{"date":"2027-01-04","state":"done"},{"date":"2027-01-05","state":"rest"},{"date":"2027-01-06","state":"missed"},{"date":"2027-01-07","state":"rest"},{"date":"2027-01-08","state":"missed"},{"date":"2027-01-09","state":"rest"},{"date":"2027-01-10","state":"rest"}],"sessions":1,"excused":0,"holidays":0,"pausedDays":0,"sessionsPerWeek":3,"target":3,"shortfall":2,"outcome":"missed","warmUp":true},"streakBefore":0,"streakAfter":0,"topPlace":null,"tips":["That was your warm-up week. This is your first full one, so train early in it.","You missed Wednesday. If that day is often hard, swap it for another in your routine."]}');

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
CREATE TABLE "inviteBars" (
  "tokenHash" text not null references "invites" on delete cascade,
  "userId" text not null references "users" on delete cascade,
  primary key ("tokenHash", "userId")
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
  primary key ("subject", "kind")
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
CREATE INDEX "inviteBarsByUser" on "inviteBars" ("userId");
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
INSERT INTO "appleGrants" VALUES ('21dc01a8-04f8-47aa-8a3e-d08d718ac045', '017e464b-adf9-4884-8999-5e41031cb14a', 'app.fitnessaccountability', 'token', '91a9458b-18b6-4a11-aefa-571a7b401dc5');
INSERT INTO "attempts" VALUES ('yeLlNZtFzhBoBBbpWfEF_0INxloeyHJF0881ZGVyr6U', 0, 1799758800000);
INSERT INTO "attempts" VALUES ('nmSzVDKgXCFX2WqrD7f6hASH6yWqfnltNSJu8Wy7otg', 1, 1799758800000);
INSERT INTO "attempts" VALUES ('TsKwZXSvCw0bRpOD_vJMlfaPIeOFRaZebOCDZWqlplA', 1, 1799758800000);
INSERT INTO "attempts" VALUES ('QCT7KLMaqRkolg1VpGbMKvTdDu8cehXOmtuaUlU0AXA', 1, 1799758800000);
INSERT INTO "attempts" VALUES ('D9nM2XJ6Eu9YkCb_bT8gtoHOkKZ1wUnNTPdWamLeSPE', 1, 1799758800000);
INSERT INTO "attempts" VALUES ('EjnByOdLEas2QyZYc6xHQJdM70LUOpLCxqdsuNr5b7I', 1, 1799758800000);
INSERT INTO "blocks" VALUES ('1168409a-3220-403e-bc41-2b645913b87d', '017e464b-adf9-4884-8999-5e41031cb14a');
INSERT INTO "blocks" VALUES ('017e464b-adf9-4884-8999-5e41031cb14a', '1168409a-3220-403e-bc41-2b645913b87d');
INSERT INTO "challenges" VALUES ('2027-01-11', 10);
INSERT INTO "chatMembers" VALUES ('b60c668f-45aa-4733-91d6-4707fa263274', '017e464b-adf9-4884-8999-5e41031cb14a', 1, '2027-01-04', 1);
INSERT INTO "chatMembers" VALUES ('b60c668f-45aa-4733-91d6-4707fa263274', '56edc401-6731-40c3-b016-9b1a14b21534', 2, '2027-01-04', 2);
INSERT INTO "chatMembers" VALUES ('b60c668f-45aa-4733-91d6-4707fa263274', '1168409a-3220-403e-bc41-2b645913b87d', 3, '2027-01-04', 3);
INSERT INTO "chatMembers" VALUES ('95847ab4-6039-4d65-8efc-ae5d58852aa3', '017e464b-adf9-4884-8999-5e41031cb14a', 1, '2027-01-04', 1);
INSERT INTO "chatMembers" VALUES ('95847ab4-6039-4d65-8efc-ae5d58852aa3', '56edc401-6731-40c3-b016-9b1a14b21534', 2, '2027-01-04', 2);
INSERT INTO "chatMembers" VALUES ('c2b9a992-cef6-4722-8aaf-b20240efdb41', '85acddf2-70a8-404c-beb2-ba1b36ecd975', 1, '2027-01-12', 1);
INSERT INTO "chatMembers" VALUES ('4597a079-b4ac-4828-a182-b554db20638b', '017e464b-adf9-4884-8999-5e41031cb14a', 1, '2027-01-12', 1);
INSERT INTO "chats" VALUES ('b60c668f-45aa-4733-91d6-4707fa263274', 15, 0);
INSERT INTO "chats" VALUES ('95847ab4-6039-4d65-8efc-ae5d58852aa3', 17, 0);
INSERT INTO "chats" VALUES ('c2b9a992-cef6-4722-8aaf-b20240efdb41', 4, 0);
INSERT INTO "chats" VALUES ('4597a079-b4ac-4828-a182-b554db20638b', 2, 0);
INSERT INTO "checkInTallies" VALUES ('2027-01-04', '1', 1);
INSERT INTO "checkInTallies" VALUES ('2027-01-04', '5', 1);
INSERT INTO "checkInTallies" VALUES ('2027-01-04', '0', 1);
INSERT INTO "checkInTallies" VALUES ('2027-01-06', '5', 1);
INSERT INTO "checkInTallies" VALUES ('2027-01-06', '0', 1);
INSERT INTO "checkInTallies" VALUES ('2027-01-08', '0', 1);
INSERT INTO "checkIns" VALUES ('da8fd7e0-be58-407b-9053-4ea5c4ab63d2', '1168409a-3220-403e-bc41-2b645913b87d', '15bee2f0-8e48-4cf2-b697-91f41f51ba2b', 52.52, 13.405, 10.0, NULL, 'Unknown place', '2027-01-04', '12:00', 'UTC', 1799064000000, 1799064000000, 'counted', 'counted', 0, 0);
INSERT INTO "checkIns" VALUES ('28890811-e953-403b-8406-2e3b22fcd3a3', '56edc401-6731-40c3-b016-9b1a14b21534', 'ec02e62f-d1e6-4298-b12f-c6e92a79cb7e', 52.52, 13.405, 10.0, 'aaa46a03-a0b9-442f-b03e-8d41c500abfd', 'Iron Works', '2027-01-04', '13:00', 'UTC', 1799067600000, 1799067600000, 'counted', 'counted', 1, 0);
INSERT INTO "checkIns" VALUES ('bb3ead0f-3fdb-41e6-a32f-436b4b147aff', '017e464b-adf9-4884-8999-5e41031cb14a', '3ea610d0-bef7-4274-a4d4-430a2d1d26d8', 48.135791, 11.246813, 10.0, '505e8f4b-0921-4bdf-a426-160921a94685', 'Marzipan Gym', '2027-01-04', '13:00', 'UTC', 1799067600000, 1799067600000, 'counted', 'counted', 1, 0);
INSERT INTO "checkIns" VALUES ('951913ba-64a7-4af2-a1c7-6691bae575b9', '56edc401-6731-40c3-b016-9b1a14b21534', 'b8835c3a-a1b3-4fd4-a51c-75bfad29516b', 52.52, 13.405, 10.0, 'aaa46a03-a0b9-442f-b03e-8d41c500abfd', 'Iron Works', '2027-01-06', '13:00', 'UTC', 1799240400000, 1799240400000, 'counted', 'counted', 0, 0);
INSERT INTO "checkIns" VALUES ('ba424efb-6f5c-48c6-aab3-beae9366ae23', '017e464b-adf9-4884-8999-5e41031cb14a', 'fb814f57-7fb4-4286-929a-93dac0500d2d', 48.135791, 11.246813, 10.0, '505e8f4b-0921-4bdf-a426-160921a94685', 'Marzipan Gym', '2027-01-06', '13:00', 'UTC', 1799240400000, 1799240400000, 'counted', 'counted', 0, 0);
INSERT INTO "checkIns" VALUES ('eac2d3d4-d555-423e-a44e-71b53d3956ae', '017e464b-adf9-4884-8999-5e41031cb14a', '3c2c260d-d486-4955-809c-48e8c27014de', 48.135791, 11.246813, 10.0, '505e8f4b-0921-4bdf-a426-160921a94685', 'Marzipan Gym', '2027-01-08', '13:00', 'UTC', 1799413200000, 1799413200000, 'counted', 'counted', 0, 0);
INSERT INTO "contactHashes" VALUES ('85acddf2-70a8-404c-beb2-ba1b36ecd975', 'ML6tktycI8zowyAg_gsCQIGXltfC-8n80RRUTC1O-CE');
INSERT INTO "contactHashes" VALUES ('85acddf2-70a8-404c-beb2-ba1b36ecd975', 'V2OeudF_v2Wx6pE_5nD9qObaBkX-God_p0W-3TQUD38');
INSERT INTO "contactHashes" VALUES ('017e464b-adf9-4884-8999-5e41031cb14a', '-kp-E9cQvuQJSUuAb6KBFc16tGV2mLOswmbbXa4d8mE');
INSERT INTO "contactHashes" VALUES ('017e464b-adf9-4884-8999-5e41031cb14a', 'tzJK1oytRdnGBHVxiRwldlXxDlNPrINOljuThmSCnsw');
INSERT INTO "finalRows" VALUES ('8e269059-1e72-4f43-b617-55721581c7bb', '2027-01-04', 0, '017e464b-adf9-4884-8999-5e41031cb14a', 'fc8c166d-a0bc-4347-94e5-b34ff3f090f8', '{"rank":1,"checkIns":3,"lastCapturedAtMs":1799413200000,"lostTieBy":null,"days":["done","rest","done","rest","done","excused","rest"],"target":3,"streak":1,"absence":null}');
INSERT INTO "finalRows" VALUES ('8e269059-1e72-4f43-b617-55721581c7bb', '2027-01-04', 1, '56edc401-6731-40c3-b016-9b1a14b21534', NULL, '{"rank":2,"checkIns":2,"lastCapturedAtMs":1799240400000,"lostTieBy":null,"days":["done","rest","done","rest","excused","rest","rest"],"target":3,"streak":1,"absence":null}');
INSERT INTO "finalRows" VALUES ('8e269059-1e72-4f43-b617-55721581c7bb', '2027-01-04', 2, '1168409a-3220-403e-bc41-2b645913b87d', NULL, '{"rank":3,"checkIns":1,"lastCapturedAtMs":1799064000000,"lostTieBy":null,"days":["done","rest","missed","rest","missed","rest","rest"],"target":3,"streak":0,"absence":null}');
INSERT INTO "groups" VALUES ('8e269059-1e72-4f43-b617-55721581c7bb', 'Dawn Patrol', '6PJTYG', '017e464b-adf9-4884-8999-5e41031cb14a', 'b60c668f-45aa-4733-91d6-4707fa263274', '2027-01-04', '2027-01-11');
INSERT INTO "groups" VALUES ('38b68d74-a504-4fa5-98c1-415bf72191a1', 'Dawn Patrol', 'JR7CME', '85acddf2-70a8-404c-beb2-ba1b36ecd975', 'c2b9a992-cef6-4722-8aaf-b20240efdb41', '2027-01-11', '2027-01-11');
INSERT INTO "groups" VALUES ('a4ece3e2-d93e-4c81-a38a-4c7d85f75ce3', 'Dawn Patrol', 'AT4M9X', '017e464b-adf9-4884-8999-5e41031cb14a', '4597a079-b4ac-4828-a182-b554db20638b', '2027-01-11', '2027-01-11');
INSERT INTO "holidays" VALUES ('55e24216-4dbc-4eba-9c91-3eb3587c113e', '017e464b-adf9-4884-8999-5e41031cb14a', '2027-02-01', '2027-02-05');
INSERT INTO "identities" VALUES ('apple', 'provider-subject-of-ada', '017e464b-adf9-4884-8999-5e41031cb14a');
INSERT INTO "identities" VALUES ('google', 'provider-subject-of-ada', '017e464b-adf9-4884-8999-5e41031cb14a');
INSERT INTO "inviteBars" VALUES ('L_vQYDh3wqP7irrU4QuUlSq30D6nb2gddECl2nsbESE', '017e464b-adf9-4884-8999-5e41031cb14a');
INSERT INTO "inviteBars" VALUES ('Cs37ii89eoMQM7WCtgzLv6h5rynRb4hlzVJTINbQDCM', '85acddf2-70a8-404c-beb2-ba1b36ecd975');
INSERT INTO "invites" VALUES ('ACuYyOmdbEfCfW6RjbSbV2-uznkVh7nzzQ1sFE3r3Mg', '017e464b-adf9-4884-8999-5e41031cb14a', 1800273600000, '56edc401-6731-40c3-b016-9b1a14b21534', '95847ab4-6039-4d65-8efc-ae5d58852aa3', NULL);
INSERT INTO "invites" VALUES ('Cs37ii89eoMQM7WCtgzLv6h5rynRb4hlzVJTINbQDCM', '017e464b-adf9-4884-8999-5e41031cb14a', 1800964800000, NULL, NULL, NULL);
INSERT INTO "invites" VALUES ('L_vQYDh3wqP7irrU4QuUlSq30D6nb2gddECl2nsbESE', '85acddf2-70a8-404c-beb2-ba1b36ecd975', 1800964800000, NULL, NULL, NULL);
INSERT INTO "invites" VALUES ('EgvfJztM1X_9IeFlkfTUTuTaO-kGcLoC0RNrniEeJeU', '017e464b-adf9-4884-8999-5e41031cb14a', 1800964800000, NULL, NULL, NULL);
INSERT INTO "invites" VALUES ('Y-W6GCUjGZUBWIUchYVdQiprdx-St-cfaDIgoPIe8Vk', '017e464b-adf9-4884-8999-5e41031cb14a', 1800964800000, NULL, NULL, '8e269059-1e72-4f43-b617-55721581c7bb');
INSERT INTO "jobs" VALUES ('sweep-uploads', '', 1799755260000);
INSERT INTO "jobs" VALUES ('forget-attempts', '', 1799758800000);
INSERT INTO "jobs" VALUES ('daily-review', '017e464b-adf9-4884-8999-5e41031cb14a', 1799755200000);
INSERT INTO "jobs" VALUES ('daily-review', '85acddf2-70a8-404c-beb2-ba1b36ecd975', 1799755200000);
INSERT INTO "jobs" VALUES ('daily-review', '56edc401-6731-40c3-b016-9b1a14b21534', 1799830800000);
INSERT INTO "jobs" VALUES ('daily-review', '1168409a-3220-403e-bc41-2b645913b87d', 1799830800000);
INSERT INTO "jobs" VALUES ('finalise-weeks', '8e269059-1e72-4f43-b617-55721581c7bb', 1800252000000);
INSERT INTO "jobs" VALUES ('weekly-review', '017e464b-adf9-4884-8999-5e41031cb14a', 1800259200000);
INSERT INTO "jobs" VALUES ('weekly-review', '85acddf2-70a8-404c-beb2-ba1b36ecd975', 1800259200000);
INSERT INTO "jobs" VALUES ('weekly-review', '56edc401-6731-40c3-b016-9b1a14b21534', 1800259200000);
INSERT INTO "jobs" VALUES ('weekly-review', '1168409a-3220-403e-bc41-2b645913b87d', 1800259200000);
INSERT INTO "jobs" VALUES ('finalise-weeks', '38b68d74-a504-4fa5-98c1-415bf72191a1', 1799755200000);
INSERT INTO "jobs" VALUES ('finalise-weeks', 'a4ece3e2-d93e-4c81-a38a-4c7d85f75ce3', 1799755200000);
INSERT INTO "jobs" VALUES ('skip-reminder', '0ff6cc59-386b-4780-872e-b4f42fdd2556', 1799874000000);
INSERT INTO "jobs" VALUES ('skip-mail', '0ff6cc59-386b-4780-872e-b4f42fdd2556', 1799756100000);
INSERT INTO "jobs" VALUES ('skip-expiry', '0ff6cc59-386b-4780-872e-b4f42fdd2556', 1799884800000);
INSERT INTO "jobs" VALUES ('skip-reminder', '0858e0e9-af46-44ca-8d0b-44bcb32d1263', 1799874000000);
INSERT INTO "jobs" VALUES ('skip-mail', '0858e0e9-af46-44ca-8d0b-44bcb32d1263', 1799756100000);
INSERT INTO "jobs" VALUES ('skip-expiry', '0858e0e9-af46-44ca-8d0b-44bcb32d1263', 1799884800000);
INSERT INTO "jobs" VALUES ('skip-reminder', '2dcfdcb1-4e30-4d44-a6d5-60905a0a0f02', 1800046800000);
INSERT INTO "jobs" VALUES ('skip-mail', '2dcfdcb1-4e30-4d44-a6d5-60905a0a0f02', 1799756100000);
INSERT INTO "jobs" VALUES ('skip-expiry', '2dcfdcb1-4e30-4d44-a6d5-60905a0a0f02', 1800057600000);
INSERT INTO "jobs" VALUES ('skip-reminder', '8081d204-0976-48b1-9520-ef51216c731e', 1800046800000);
INSERT INTO "jobs" VALUES ('skip-mail', '8081d204-0976-48b1-9520-ef51216c731e', 1799756100000);
INSERT INTO "jobs" VALUES ('skip-expiry', '8081d204-0976-48b1-9520-ef51216c731e', 1800057600000);
INSERT INTO "medals" VALUES ('1168409a-3220-403e-bc41-2b645913b87d', 'first-check-in', 1799064000000);
INSERT INTO "medals" VALUES ('56edc401-6731-40c3-b016-9b1a14b21534', 'first-check-in', 1799067600000);
INSERT INTO "medals" VALUES ('017e464b-adf9-4884-8999-5e41031cb14a', 'first-check-in', 1799067600000);
INSERT INTO "messages" VALUES ('ba3e00eb-6455-4e6c-af7b-ffcb8117a28f', '95847ab4-6039-4d65-8efc-ae5d58852aa3', 3, 4, 'skip', '56edc401-6731-40c3-b016-9b1a14b21534', NULL, NULL, '858e3569-87bd-4099-baa0-bc13d24a5065', 1799064000000);
INSERT INTO "messages" VALUES ('b0183675-d3e6-4f09-9d63-b3e4d4e82dc9', '95847ab4-6039-4d65-8efc-ae5d58852aa3', 5, 6, 'skip', '017e464b-adf9-4884-8999-5e41031cb14a', NULL, NULL, 'cc09ba96-a282-4689-b7a1-5f6c35341ac2', 1799064000000);
INSERT INTO "messages" VALUES ('9f67f1b4-2ceb-48df-9c77-040fd8225d71', 'b60c668f-45aa-4733-91d6-4707fa263274', 4, 4, 'checkin', '1168409a-3220-403e-bc41-2b645913b87d', NULL, NULL, 'da8fd7e0-be58-407b-9053-4ea5c4ab63d2', 1799064000000);
INSERT INTO "messages" VALUES ('645b34b8-0fbd-463b-8918-6f9984356a29', 'b60c668f-45aa-4733-91d6-4707fa263274', 5, 5, 'checkin', '56edc401-6731-40c3-b016-9b1a14b21534', NULL, NULL, '28890811-e953-403b-8406-2e3b22fcd3a3', 1799067600000);
INSERT INTO "messages" VALUES ('62ac9bb0-7536-48d4-bcae-79be6ba55e66', '95847ab4-6039-4d65-8efc-ae5d58852aa3', 7, 7, 'checkin', '56edc401-6731-40c3-b016-9b1a14b21534', NULL, NULL, '28890811-e953-403b-8406-2e3b22fcd3a3', 1799067600000);
INSERT INTO "messages" VALUES ('4f8302bf-11f5-42ae-87b6-96b3de414253', 'b60c668f-45aa-4733-91d6-4707fa263274', 6, 6, 'checkin', '017e464b-adf9-4884-8999-5e41031cb14a', NULL, NULL, 'bb3ead0f-3fdb-41e6-a32f-436b4b147aff', 1799067600000);
INSERT INTO "messages" VALUES ('70d3e282-0988-4fc2-9f5e-6fc8704c6098', '95847ab4-6039-4d65-8efc-ae5d58852aa3', 8, 8, 'checkin', '017e464b-adf9-4884-8999-5e41031cb14a', NULL, NULL, 'bb3ead0f-3fdb-41e6-a32f-436b4b147aff', 1799067600000);
INSERT INTO "messages" VALUES ('941373f1-4cb0-4e3b-94d0-41197711f69e', 'b60c668f-45aa-4733-91d6-4707fa263274', 7, 7, 'checkin', '56edc401-6731-40c3-b016-9b1a14b21534', NULL, NULL, '951913ba-64a7-4af2-a1c7-6691bae575b9', 1799240400000);
INSERT INTO "messages" VALUES ('b28f6d57-e704-489f-b56a-37ca12712418', '95847ab4-6039-4d65-8efc-ae5d58852aa3', 9, 9, 'checkin', '56edc401-6731-40c3-b016-9b1a14b21534', NULL, NULL, '951913ba-64a7-4af2-a1c7-6691bae575b9', 1799240400000);
INSERT INTO "messages" VALUES ('b073564e-092d-4809-9237-a014c82bb14f', 'b60c668f-45aa-4733-91d6-4707fa263274', 8, 8, 'checkin', '017e464b-adf9-4884-8999-5e41031cb14a', NULL, NULL, 'ba424efb-6f5c-48c6-aab3-beae9366ae23', 1799240400000);
INSERT INTO "messages" VALUES ('931f291e-b30f-4312-aee7-e470677f624d', '95847ab4-6039-4d65-8efc-ae5d58852aa3', 10, 10, 'checkin', '017e464b-adf9-4884-8999-5e41031cb14a', NULL, NULL, 'ba424efb-6f5c-48c6-aab3-beae9366ae23', 1799240400000);
INSERT INTO "messages" VALUES ('4815a926-5a89-4d2f-9528-c1cc0427d206', 'b60c668f-45aa-4733-91d6-4707fa263274', 9, 9, 'checkin', '017e464b-adf9-4884-8999-5e41031cb14a', NULL, NULL, 'eac2d3d4-d555-423e-a44e-71b53d3956ae', 1799413200000);
INSERT INTO "messages" VALUES ('fed3781b-eb0a-4f33-831c-7a2b202ec60c', '95847ab4-6039-4d65-8efc-ae5d58852aa3', 11, 11, 'checkin', '017e464b-adf9-4884-8999-5e41031cb14a', NULL, NULL, 'eac2d3d4-d555-423e-a44e-71b53d3956ae', 1799413200000);
INSERT INTO "messages" VALUES ('c0fd161e-f56d-49e1-aebb-89626330c8a7', 'b60c668f-45aa-4733-91d6-4707fa263274', 10, 10, 'winner', NULL, NULL, NULL, 'fc8c166d-a0bc-4347-94e5-b34ff3f090f8', 1799755200000);
INSERT INTO "messages" VALUES ('9eb11e85-1ef6-4e76-945d-ae1db128425e', 'c2b9a992-cef6-4722-8aaf-b20240efdb41', 3, 3, 'text', '017e464b-adf9-4884-8999-5e41031cb14a', 'Marzipan', NULL, NULL, 1799755200000);
INSERT INTO "messages" VALUES ('ed4b2142-a6c0-476a-bf9f-7d5cbc5afb1f', '4597a079-b4ac-4828-a182-b554db20638b', 2, 2, 'text', '017e464b-adf9-4884-8999-5e41031cb14a', 'Marzipan', NULL, NULL, 1799755200000);
INSERT INTO "messages" VALUES ('9edf8f3c-9d8e-4159-8895-8508c05c66a6', 'c2b9a992-cef6-4722-8aaf-b20240efdb41', 4, 4, 'text', '85acddf2-70a8-404c-beb2-ba1b36ecd975', 'Liquorice', NULL, NULL, 1799755200000);
INSERT INTO "messages" VALUES ('14940cde-dd37-4a35-b0e6-75fe2c24c046', '95847ab4-6039-4d65-8efc-ae5d58852aa3', 12, 13, 'text', '017e464b-adf9-4884-8999-5e41031cb14a', 'Marzipan', NULL, NULL, 1799755200000);
INSERT INTO "messages" VALUES ('ab2bf42f-d1c4-41cd-8c62-0518211767bf', '95847ab4-6039-4d65-8efc-ae5d58852aa3', 14, 15, 'text', '56edc401-6731-40c3-b016-9b1a14b21534', 'Well said', '14940cde-dd37-4a35-b0e6-75fe2c24c046', NULL, 1799755200000);
INSERT INTO "messages" VALUES ('b907cec1-d1d0-4992-9d80-99de17c0614f', 'b60c668f-45aa-4733-91d6-4707fa263274', 11, 12, 'text', '017e464b-adf9-4884-8999-5e41031cb14a', 'Marzipan', NULL, NULL, 1799755200000);
INSERT INTO "messages" VALUES ('dcbd1eca-ff73-4492-bc03-e6d40107eb8f', 'b60c668f-45aa-4733-91d6-4707fa263274', 13, 14, 'text', '56edc401-6731-40c3-b016-9b1a14b21534', 'Well said', 'b907cec1-d1d0-4992-9d80-99de17c0614f', NULL, 1799755200000);
INSERT INTO "messages" VALUES ('fe7631be-01e9-4058-85e2-b12473890da0', '95847ab4-6039-4d65-8efc-ae5d58852aa3', 16, 16, 'skip', '017e464b-adf9-4884-8999-5e41031cb14a', NULL, NULL, '2dcfdcb1-4e30-4d44-a6d5-60905a0a0f02', 1799755200000);
INSERT INTO "messages" VALUES ('e7f6e3a4-fc03-4dc9-ae6a-514ce991aa81', '95847ab4-6039-4d65-8efc-ae5d58852aa3', 17, 17, 'skip', '56edc401-6731-40c3-b016-9b1a14b21534', NULL, NULL, '8081d204-0976-48b1-9520-ef51216c731e', 1799755200000);
INSERT INTO "messages" VALUES ('efc316a2-e298-446c-b98a-088c89f89e69', 'b60c668f-45aa-4733-91d6-4707fa263274', 15, 15, 'text', '017e464b-adf9-4884-8999-5e41031cb14a', 'Marzipan', NULL, NULL, 1799755200000);
INSERT INTO "migrations" VALUES ('001-check-ins');
INSERT INTO "migrations" VALUES ('002-partners');
INSERT INTO "migrations" VALUES ('003-groups');
INSERT INTO "migrations" VALUES ('004-progress-and-safety');
INSERT INTO "mutedTopics" VALUES ('017e464b-adf9-4884-8999-5e41031cb14a', 'leaderboard');
INSERT INTO "notifications" VALUES ('017e464b-adf9-4884-8999-5e41031cb14a', 'partner-joined:95847ab4-6039-4d65-8efc-ae5d58852aa3', 1799064000000000, 'partner-joined', '56edc401-6731-40c3-b016-9b1a14b21534', 'Ben is now your partner', 'You will see each other''s check-ins, and can ask each other for a skip.', '/chat/95847ab4-6039-4d65-8efc-ae5d58852aa3', 0, 1799064000000);
INSERT INTO "notifications" VALUES ('017e464b-adf9-4884-8999-5e41031cb14a', 'skip-requested:858e3569-87bd-4099-baa0-bc13d24a5065', 1799064000000002, 'skip-requested', '56edc401-6731-40c3-b016-9b1a14b21534', 'Ben asks to skip a day', 'Friday 8 January: approved.', '/skips/858e3569-87bd-4099-baa0-bc13d24a5065', 1, 1799064000000);
INSERT INTO "notifications" VALUES ('56edc401-6731-40c3-b016-9b1a14b21534', 'skip-decided:858e3569-87bd-4099-baa0-bc13d24a5065', 1799064000000003, 'skip-decided', '017e464b-adf9-4884-8999-5e41031cb14a', 'Adalind Quill approved your skip', 'Friday 8 January is excused.', '/skips/858e3569-87bd-4099-baa0-bc13d24a5065', 0, 1799064000000);
INSERT INTO "notifications" VALUES ('56edc401-6731-40c3-b016-9b1a14b21534', 'skip-requested:cc09ba96-a282-4689-b7a1-5f6c35341ac2', 1799064000000005, 'skip-requested', '017e464b-adf9-4884-8999-5e41031cb14a', 'Adalind Quill asks to skip a day', 'Saturday 9 January: approved.', '/skips/cc09ba96-a282-4689-b7a1-5f6c35341ac2', 1, 1799064000000);
INSERT INTO "notifications" VALUES ('017e464b-adf9-4884-8999-5e41031cb14a', 'skip-decided:cc09ba96-a282-4689-b7a1-5f6c35341ac2', 1799064000000006, 'skip-decided', '56edc401-6731-40c3-b016-9b1a14b21534', 'Ben approved your skip', 'Saturday 9 January is excused.', '/skips/cc09ba96-a282-4689-b7a1-5f6c35341ac2', 0, 1799064000000);
INSERT INTO "notifications" VALUES ('1168409a-3220-403e-bc41-2b645913b87d', 'medal:first-check-in', 1799064000000007, 'medal', '1168409a-3220-403e-bc41-2b645913b87d', 'New medal: First step', 'Make your first counted check-in: done.', '/progress/medals', 0, 1799064000000);
INSERT INTO "notifications" VALUES ('56edc401-6731-40c3-b016-9b1a14b21534', 'medal:first-check-in', 1799067600000000, 'medal', '56edc401-6731-40c3-b016-9b1a14b21534', 'New medal: First step', 'Make your first counted check-in: done.', '/progress/medals', 0, 1799067600000);
INSERT INTO "notifications" VALUES ('017e464b-adf9-4884-8999-5e41031cb14a', 'medal:first-check-in', 1799067600000001, 'medal', '017e464b-adf9-4884-8999-5e41031cb14a', 'New medal: First step', 'Make your first counted check-in: done.', '/progress/medals', 0, 1799067600000);
INSERT INTO "notifications" VALUES ('56edc401-6731-40c3-b016-9b1a14b21534', 'overtaken:8e269059-1e72-4f43-b617-55721581c7bb:2027-01-04', 1799067600000002, 'overtaken', '017e464b-adf9-4884-8999-5e41031cb14a', 'Adalind Quill overtook you', 'You are now 3rd in Dawn Patrol.', '/chat/b60c668f-45aa-4733-91d6-4707fa263274/leaderboard?week=2027-W01', 0, 1799067600000);
INSERT INTO "notifications" VALUES ('017e464b-adf9-4884-8999-5e41031cb14a', 'overtaken:8e269059-1e72-4f43-b617-55721581c7bb:2027-01-06', 1799240400000000, 'overtaken', '56edc401-6731-40c3-b016-9b1a14b21534', 'Ben overtook you', 'You are now 3rd in Dawn Patrol.', '/chat/b60c668f-45aa-4733-91d6-4707fa263274/leaderboard?week=2027-W01', 0, 1799240400000);
INSERT INTO "notifications" VALUES ('1168409a-3220-403e-bc41-2b645913b87d', 'overtaken:8e269059-1e72-4f43-b617-55721581c7bb:2027-01-06', 1799240400000001, 'overtaken', '56edc401-6731-40c3-b016-9b1a14b21534', 'Ben overtook you', 'You are now 2nd in Dawn Patrol.', '/chat/b60c668f-45aa-4733-91d6-4707fa263274/leaderboard?week=2027-W01', 0, 1799240400000);
INSERT INTO "notifications" VALUES ('56edc401-6731-40c3-b016-9b1a14b21534', 'overtaken:8e269059-1e72-4f43-b617-55721581c7bb:2027-01-06', 1799240400000003, 'overtaken', '017e464b-adf9-4884-8999-5e41031cb14a', 'Adalind Quill overtook you', 'You are now 2nd in Dawn Patrol.', '/chat/b60c668f-45aa-4733-91d6-4707fa263274/leaderboard?week=2027-W01', 0, 1799240400000);
INSERT INTO "notifications" VALUES ('85acddf2-70a8-404c-beb2-ba1b36ecd975', 'at-risk:85acddf2-70a8-404c-beb2-ba1b36ecd975:2027-01-06', 1799240400000004, 'at-risk', '85acddf2-70a8-404c-beb2-ba1b36ecd975', 'Add a day this week', 'You need 3 sessions to start a streak this week, and any day counts. It is your warm-up week, so there is nothing to lose.', '/', 0, 1799240400000);
INSERT INTO "notifications" VALUES ('85acddf2-70a8-404c-beb2-ba1b36ecd975', 'at-risk:85acddf2-70a8-404c-beb2-ba1b36ecd975:2027-01-08', 1799413200000000, 'at-risk', '85acddf2-70a8-404c-beb2-ba1b36ecd975', 'Last chance this week', 'You need 3 sessions to start a streak this week, with no day to spare. It is your warm-up week, so there is nothing to lose.', '/', 0, 1799413200000);
INSERT INTO "notifications" VALUES ('1168409a-3220-403e-bc41-2b645913b87d', 'at-risk:1168409a-3220-403e-bc41-2b645913b87d:2027-01-08', 1799413200000001, 'at-risk', '1168409a-3220-403e-bc41-2b645913b87d', 'Add a day this week', 'You need 2 sessions to start a streak this week, and any day counts. It is your warm-up week, so there is nothing to lose.', '/', 0, 1799413200000);
INSERT INTO "notifications" VALUES ('017e464b-adf9-4884-8999-5e41031cb14a', 'at-risk:017e464b-adf9-4884-8999-5e41031cb14a:2027-01-12', 1799755200000000, 'at-risk', '017e464b-adf9-4884-8999-5e41031cb14a', 'Add a day this week', 'You need 3 sessions, more than your training days left. Add a day, or cover one with a skip, a holiday or a pause.', '/', 0, 1799755200000);
INSERT INTO "notifications" VALUES ('56edc401-6731-40c3-b016-9b1a14b21534', 'at-risk:017e464b-adf9-4884-8999-5e41031cb14a:2027-01-12', 1799755200000001, 'at-risk', '017e464b-adf9-4884-8999-5e41031cb14a', 'Adalind Quill''s week is at risk', 'Adalind Quill needs 3 more sessions and has to add a day. A nudge may help.', '/chat/95847ab4-6039-4d65-8efc-ae5d58852aa3', 0, 1799755200000);
INSERT INTO "notifications" VALUES ('85acddf2-70a8-404c-beb2-ba1b36ecd975', 'at-risk:85acddf2-70a8-404c-beb2-ba1b36ecd975:2027-01-12', 1799755200000002, 'at-risk', '85acddf2-70a8-404c-beb2-ba1b36ecd975', 'Add a day this week', 'You need 3 sessions, more than your training days left. Add a day, or cover one with a skip, a holiday or a pause.', '/', 0, 1799755200000);
INSERT INTO "notifications" VALUES ('56edc401-6731-40c3-b016-9b1a14b21534', 'at-risk:56edc401-6731-40c3-b016-9b1a14b21534:2027-01-12', 1799755200000003, 'at-risk', '56edc401-6731-40c3-b016-9b1a14b21534', 'Add a day this week', 'You need 3 sessions, more than your training days left. Add a day, or cover one with a skip, a holiday or a pause.', '/', 0, 1799755200000);
INSERT INTO "notifications" VALUES ('017e464b-adf9-4884-8999-5e41031cb14a', 'at-risk:56edc401-6731-40c3-b016-9b1a14b21534:2027-01-12', 1799755200000004, 'at-risk', '56edc401-6731-40c3-b016-9b1a14b21534', 'Ben''s week is at risk', 'Ben needs 3 more sessions and has to add a day. A nudge may help.', '/chat/95847ab4-6039-4d65-8efc-ae5d58852aa3', 0, 1799755200000);
INSERT INTO "notifications" VALUES ('1168409a-3220-403e-bc41-2b645913b87d', 'at-risk:1168409a-3220-403e-bc41-2b645913b87d:2027-01-12', 1799755200000005, 'at-risk', '1168409a-3220-403e-bc41-2b645913b87d', 'Add a day this week', 'You need 3 sessions, more than your training days left. Add a day, or cover one with a skip, a holiday or a pause.', '/', 0, 1799755200000);
INSERT INTO "notifications" VALUES ('017e464b-adf9-4884-8999-5e41031cb14a', 'week-won:fc8c166d-a0bc-4347-94e5-b34ff3f090f8', 1799755200000006, 'week-won', '017e464b-adf9-4884-8999-5e41031cb14a', 'You won the week', 'First in Dawn Patrol, with 3 check-ins.', '/chat/b60c668f-45aa-4733-91d6-4707fa263274/leaderboard?week=2027-W01', 0, 1799755200000);
INSERT INTO "notifications" VALUES ('56edc401-6731-40c3-b016-9b1a14b21534', 'week-won:fc8c166d-a0bc-4347-94e5-b34ff3f090f8', 1799755200000008, 'week-won', '017e464b-adf9-4884-8999-5e41031cb14a', 'Adalind Quill won the week', 'First in Dawn Patrol, with 3 check-ins.', '/chat/b60c668f-45aa-4733-91d6-4707fa263274/leaderboard?week=2027-W01', 0, 1799755200000);
INSERT INTO "notifications" VALUES ('017e464b-adf9-4884-8999-5e41031cb14a', 'wrap:2027-W01', 1799755200000009, 'wrap', '017e464b-adf9-4884-8999-5e41031cb14a', 'Your weekly wrap is here', '3 sessions last week, against a target of 3.', '/progress/wrap', 0, 1799755200000);
INSERT INTO "notifications" VALUES ('85acddf2-70a8-404c-beb2-ba1b36ecd975', 'wrap:2027-W01', 1799755200000010, 'wrap', '85acddf2-70a8-404c-beb2-ba1b36ecd975', 'Your weekly wrap is here', '0 sessions last week, against a target of 3.', '/progress/wrap', 0, 1799755200000);
INSERT INTO "notifications" VALUES ('56edc401-6731-40c3-b016-9b1a14b21534', 'wrap:2027-W01', 1799755200000011, 'wrap', '56edc401-6731-40c3-b016-9b1a14b21534', 'Your weekly wrap is here', '2 sessions last week, against a target of 3.', '/progress/wrap', 0, 1799755200000);
INSERT INTO "notifications" VALUES ('1168409a-3220-403e-bc41-2b645913b87d', 'wrap:2027-W01', 1799755200000012, 'wrap', '1168409a-3220-403e-bc41-2b645913b87d', 'Your weekly wrap is here', '1 session last week, against a target of 3.', '/progress/wrap', 0, 1799755200000);
INSERT INTO "notifications" VALUES ('56edc401-6731-40c3-b016-9b1a14b21534', 'skip-requested:2dcfdcb1-4e30-4d44-a6d5-60905a0a0f02', 1799755200000021, 'skip-requested', '017e464b-adf9-4884-8999-5e41031cb14a', 'Adalind Quill asks to skip a day', 'Approve or decline Friday 15 January.', '/skips/2dcfdcb1-4e30-4d44-a6d5-60905a0a0f02', 0, 1799755200000);
INSERT INTO "notifications" VALUES ('017e464b-adf9-4884-8999-5e41031cb14a', 'skip-requested:8081d204-0976-48b1-9520-ef51216c731e', 1799755200000023, 'skip-requested', '56edc401-6731-40c3-b016-9b1a14b21534', 'Ben asks to skip a day', 'Approve or decline Friday 15 January.', '/skips/8081d204-0976-48b1-9520-ef51216c731e', 0, 1799755200000);
INSERT INTO "notifications" VALUES ('85acddf2-70a8-404c-beb2-ba1b36ecd975', 'partner-requested:017e464b-adf9-4884-8999-5e41031cb14a', 1799755200000024, 'partner-requested', '017e464b-adf9-4884-8999-5e41031cb14a', 'Adalind Quill wants to be your partner', 'They have your number in their contacts. Nothing is shared unless you accept.', '/partners', 0, 1799755200000);
INSERT INTO "offers" VALUES ('8f7dc3be-a995-4d55-8c9e-665371c52a95', 'Corner Gym', 'A free week', 'WEEK', 1799841600000);
INSERT INTO "partnerRequests" VALUES ('017e464b-adf9-4884-8999-5e41031cb14a', '85acddf2-70a8-404c-beb2-ba1b36ecd975', 1799755200000);
INSERT INTO "partners" VALUES ('017e464b-adf9-4884-8999-5e41031cb14a', '56edc401-6731-40c3-b016-9b1a14b21534', '95847ab4-6039-4d65-8efc-ae5d58852aa3', 1799064000000);
INSERT INTO "partners" VALUES ('56edc401-6731-40c3-b016-9b1a14b21534', '017e464b-adf9-4884-8999-5e41031cb14a', '95847ab4-6039-4d65-8efc-ae5d58852aa3', 1799064000000);
INSERT INTO "places" VALUES ('505e8f4b-0921-4bdf-a426-160921a94685', '017e464b-adf9-4884-8999-5e41031cb14a', 'Marzipan Gym', 48.135791, 11.246813, 150, 1799064000000);
INSERT INTO "places" VALUES ('aaa46a03-a0b9-442f-b03e-8d41c500abfd', '56edc401-6731-40c3-b016-9b1a14b21534', 'Iron Works', 52.52, 13.405, 150, 1799064000000);
INSERT INTO "places" VALUES ('aba84ae3-f85f-484e-80b6-2f86cb0d44c5', '85acddf2-70a8-404c-beb2-ba1b36ecd975', 'Liquorice', 52.52, 13.405, 150, 1799064000000);
INSERT INTO "reactions" VALUES ('14940cde-dd37-4a35-b0e6-75fe2c24c046', '56edc401-6731-40c3-b016-9b1a14b21534', '💪', 13);
INSERT INTO "reactions" VALUES ('ab2bf42f-d1c4-41cd-8c62-0518211767bf', '017e464b-adf9-4884-8999-5e41031cb14a', '💪', 15);
INSERT INTO "reactions" VALUES ('b907cec1-d1d0-4992-9d80-99de17c0614f', '56edc401-6731-40c3-b016-9b1a14b21534', '💪', 12);
INSERT INTO "reactions" VALUES ('dcbd1eca-ff73-4492-bc03-e6d40107eb8f', '017e464b-adf9-4884-8999-5e41031cb14a', '💪', 14);
INSERT INTO "secrets" VALUES ('contacts', 'DZo2AF2lQWxFc_NWN-AmVeAjOoeoN_vAq4qjBHiT97o');
INSERT INTO "sessions" VALUES ('6GcRa5q73TIug3h9nZT2aAu7PdtOO9Y6ngbOxcq2p-I', '017e464b-adf9-4884-8999-5e41031cb14a', 1799064000000);
INSERT INTO "sessions" VALUES ('6INRq_yY5HujJuyfKAoOULfUZX1j84aU6sVCzvSCRe4', '017e464b-adf9-4884-8999-5e41031cb14a', 1799064000000);
INSERT INTO "sessions" VALUES ('lZ2mslkONfxQ39N_iOKAt6TSTutPq82mhclVrNtFSOs', '017e464b-adf9-4884-8999-5e41031cb14a', 1799064000000);
INSERT INTO "sessions" VALUES ('DHr1LPn7OSOleTk_HjXdf6aJ8cCUjCtpLNKL1XnVAes', '56edc401-6731-40c3-b016-9b1a14b21534', 1799064000000);
INSERT INTO "sessions" VALUES ('L9lAwghjNyD9b1HM9jwFNNSKOSs7dUO9_LC86iI0LJg', '1168409a-3220-403e-bc41-2b645913b87d', 1799064000000);
INSERT INTO "sessions" VALUES ('H3FlXMGkY9n0qcdzxZilqW1rLpo7JhY57puZdw6mcf8', '85acddf2-70a8-404c-beb2-ba1b36ecd975', 1799064000000);
INSERT INTO "signInCodes" VALUES ('adalind@example.com', 'F_vPV835O9ub9kIBhIF3dnvmyknVGBBZfnUhyg19v6Q', 0, 1799755800000);
INSERT INTO "skipRequests" VALUES ('858e3569-87bd-4099-baa0-bc13d24a5065', '56edc401-6731-40c3-b016-9b1a14b21534', '017e464b-adf9-4884-8999-5e41031cb14a', '95847ab4-6039-4d65-8efc-ae5d58852aa3', '2027-01-08', 'approved', NULL, 'A wedding', 'Marzipan', 1799064000000001, 1799064000000, 1799452800000);
INSERT INTO "skipRequests" VALUES ('cc09ba96-a282-4689-b7a1-5f6c35341ac2', '017e464b-adf9-4884-8999-5e41031cb14a', '56edc401-6731-40c3-b016-9b1a14b21534', '95847ab4-6039-4d65-8efc-ae5d58852aa3', '2027-01-09', 'approved', NULL, 'Marzipan', NULL, 1799064000000004, 1799064000000, 1799539200000);
INSERT INTO "skipRequests" VALUES ('0ff6cc59-386b-4780-872e-b4f42fdd2556', '017e464b-adf9-4884-8999-5e41031cb14a', '85acddf2-70a8-404c-beb2-ba1b36ecd975', NULL, '2027-01-13', 'declined', NULL, 'Marzipan', 'Liquorice', 1799755200000014, 1799755200000, 1799884800000);
INSERT INTO "skipRequests" VALUES ('0858e0e9-af46-44ca-8d0b-44bcb32d1263', '85acddf2-70a8-404c-beb2-ba1b36ecd975', '017e464b-adf9-4884-8999-5e41031cb14a', NULL, '2027-01-13', 'declined', NULL, NULL, 'Marzipan', 1799755200000017, 1799755200000, 1799884800000);
INSERT INTO "skipRequests" VALUES ('2dcfdcb1-4e30-4d44-a6d5-60905a0a0f02', '017e464b-adf9-4884-8999-5e41031cb14a', '56edc401-6731-40c3-b016-9b1a14b21534', '95847ab4-6039-4d65-8efc-ae5d58852aa3', '2027-01-15', 'pending', NULL, 'Marzipan', NULL, 1799755200000020, 1799755200000, 1800057600000);
INSERT INTO "skipRequests" VALUES ('8081d204-0976-48b1-9520-ef51216c731e', '56edc401-6731-40c3-b016-9b1a14b21534', '017e464b-adf9-4884-8999-5e41031cb14a', '95847ab4-6039-4d65-8efc-ae5d58852aa3', '2027-01-15', 'pending', NULL, NULL, NULL, 1799755200000022, 1799755200000, 1800057600000);
INSERT INTO "tickets" VALUES ('de60d9ca-6d60-452a-890f-06ed95c774db', '1168409a-3220-403e-bc41-2b645913b87d', '017e464b-adf9-4884-8999-5e41031cb14a', 'Liquorice', '{"messageId":"efc316a2-e298-446c-b98a-088c89f89e69","type":"text","body":"Marzipan","subjectId":null}', 1799755200000);
INSERT INTO "tickets" VALUES ('1d0b7996-9ef8-4c43-846d-cd701243eadd', '017e464b-adf9-4884-8999-5e41031cb14a', '1168409a-3220-403e-bc41-2b645913b87d', 'Marzipan', '{}', 1799755200000);
INSERT INTO "tickets" VALUES ('d7807e63-d8ed-4760-91dd-b93b5e7957bd', '017e464b-adf9-4884-8999-5e41031cb14a', NULL, 'Marzipan', '{"phone":"Marzipan"}', 1799755200000);
INSERT INTO "tickets" VALUES ('12fe44a9-6e77-42a5-a197-76b34706f2f8', '56edc401-6731-40c3-b016-9b1a14b21534', NULL, 'Liquorice', '{}', 1799755200000);
INSERT INTO "uploads" VALUES ('b74795cd-f978-44de-bc08-9201ea4b3203', '017e464b-adf9-4884-8999-5e41031cb14a', 1799755200000);
INSERT INTO "users" VALUES ('017e464b-adf9-4884-8999-5e41031cb14a', 'adalind@example.com', 'Adalind Quill', 'https://example.com/quill.png', 'UTC', NULL, '{"startedOn":"2027-01-04","reminderTime":"18:00","schedules":[{"from":"2027-01-04","trainingDays":[1,3,5]}],"targets":[{"from":"2027-01-04","sessionsPerWeek":3}],"pauses":[]}', '{"settled":{"before":"2027-01-04","streak":{"current":0,"best":0}},"facts":{"routine":{"startedOn":"2027-01-04","reminderTime":"18:00","schedules":[{"from":"2027-01-04","trainingDays":[1,3,5]}],"targets":[{"from":"2027-01-04","sessionsPerWeek":3}],"pauses":[]},"sessions":[{"date":"2027-01-04","capturedAtMs":1799067600000,"timezone":"UTC"},{"date":"2027-01-06","capturedAtMs":1799240400000,"timezone":"UTC"},{"date":"2027-01-08","capturedAtMs":1799413200000,"timezone":"UTC"}],"excusedDates":["2027-01-09"],"unansweredSkips":[{"date":"2027-01-15","expiresAtMs":1800057600000}],"holidays":[{"start":"2027-02-01","end":"2027-02-05"}]}}', 1799064000000, 'ML6tktycI8zowyAg_gsCQIGXltfC-8n80RRUTC1O-CE');
INSERT INTO "users" VALUES ('56edc401-6731-40c3-b016-9b1a14b21534', 'aa04e647-5f39-47bd-92f0-6a64935ea7ff@example.com', 'Ben', NULL, 'UTC', NULL, '{"startedOn":"2027-01-04","reminderTime":"18:00","schedules":[{"from":"2027-01-04","trainingDays":[1,3,5]}],"targets":[{"from":"2027-01-04","sessionsPerWeek":3}],"pauses":[]}', '{"settled":{"before":"2027-01-04","streak":{"current":0,"best":0}},"facts":{"routine":{"startedOn":"2027-01-04","reminderTime":"18:00","schedules":[{"from":"2027-01-04","trainingDays":[1,3,5]}],"targets":[{"from":"2027-01-04","sessionsPerWeek":3}],"pauses":[]},"sessions":[{"date":"2027-01-04","capturedAtMs":1799067600000,"timezone":"UTC"},{"date":"2027-01-06","capturedAtMs":1799240400000,"timezone":"UTC"}],"excusedDates":["2027-01-08"],"unansweredSkips":[{"date":"2027-01-15","expiresAtMs":1800057600000}],"holidays":[]}}', 1799064000000, NULL);
INSERT INTO "users" VALUES ('1168409a-3220-403e-bc41-2b645913b87d', 'bb96547c-01cf-44f4-8edf-1e73ec07e81e@example.com', 'Cat', NULL, 'UTC', NULL, '{"startedOn":"2027-01-04","reminderTime":"18:00","schedules":[{"from":"2027-01-04","trainingDays":[1,3,5]}],"targets":[{"from":"2027-01-04","sessionsPerWeek":3}],"pauses":[]}', '{"settled":{"before":"2027-01-04","streak":{"current":0,"best":0}},"facts":{"routine":{"startedOn":"2027-01-04","reminderTime":"18:00","schedules":[{"from":"2027-01-04","trainingDays":[1,3,5]}],"targets":[{"from":"2027-01-04","sessionsPerWeek":3}],"pauses":[]},"sessions":[{"date":"2027-01-04","capturedAtMs":1799064000000,"timezone":"UTC"}],"excusedDates":[],"unansweredSkips":[],"holidays":[]}}', 1799064000000, NULL);
INSERT INTO "users" VALUES ('85acddf2-70a8-404c-beb2-ba1b36ecd975', '2192d497-b4b2-4be5-97e3-6cd9a1c1863c@example.com', 'Dan', NULL, 'UTC', NULL, '{"startedOn":"2027-01-04","reminderTime":"18:00","schedules":[{"from":"2027-01-04","trainingDays":[1,3,5]}],"targets":[{"from":"2027-01-04","sessionsPerWeek":3}],"pauses":[]}', '{"settled":{"before":"2027-01-04","streak":{"current":0,"best":0}},"facts":{"routine":{"startedOn":"2027-01-04","reminderTime":"18:00","schedules":[{"from":"2027-01-04","trainingDays":[1,3,5]}],"targets":[{"from":"2027-01-04","sessionsPerWeek":3}],"pauses":[]},"sessions":[],"excusedDates":[],"unansweredSkips":[],"holidays":[]}}', 1799064000000, '-kp-E9cQvuQJSUuAb6KBFc16tGV2mLOswmbbXa4d8mE');
INSERT INTO "wraps" VALUES ('017e464b-adf9-4884-8999-5e41031cb14a', '2027-01-04', '{"week":{"id":"2027-W01","monday":"2027-01-04","days":[{"date":"2027-01-04","state":"done"},{"date":"2027-01-05","state":"rest"},{"date":"2027-01-06","state":"done"},{"date":"2027-01-07","state":"rest"},{"date":"2027-01-08","state":"done"},{"date":"2027-01-09","state":"excused"},{"date":"2027-01-10","state":"rest"}],"sessions":3,"excused":1,"holidays":0,"pausedDays":0,"sessionsPerWeek":3,"target":3,"shortfall":0,"outcome":"qualified","warmUp":true},"streakBefore":0,"streakAfter":1,"topPlace":{"name":"Marzipan Gym","sessions":3},"tips":["A skip covered a day. Training early in the week leaves room for surprises later.","Meet your next target to make it 2 weeks in a row."]}');
INSERT INTO "wraps" VALUES ('85acddf2-70a8-404c-beb2-ba1b36ecd975', '2027-01-04', '{"week":{"id":"2027-W01","monday":"2027-01-04","days":[{"date":"2027-01-04","state":"missed"},{"date":"2027-01-05","state":"rest"},{"date":"2027-01-06","state":"missed"},{"date":"2027-01-07","state":"rest"},{"date":"2027-01-08","state":"missed"},{"date":"2027-01-09","state":"rest"},{"date":"2027-01-10","state":"rest"}],"sessions":0,"excused":0,"holidays":0,"pausedDays":0,"sessionsPerWeek":3,"target":3,"shortfall":3,"outcome":"missed","warmUp":true},"streakBefore":0,"streakAfter":0,"topPlace":null,"tips":["That was your warm-up week. This is your first full one, so train early in it.","Invite a partner. They see your check-ins, and can excuse a day when life gets in the way."]}');
INSERT INTO "wraps" VALUES ('56edc401-6731-40c3-b016-9b1a14b21534', '2027-01-04', '{"week":{"id":"2027-W01","monday":"2027-01-04","days":[{"date":"2027-01-04","state":"done"},{"date":"2027-01-05","state":"rest"},{"date":"2027-01-06","state":"done"},{"date":"2027-01-07","state":"rest"},{"date":"2027-01-08","state":"excused"},{"date":"2027-01-09","state":"rest"},{"date":"2027-01-10","state":"rest"}],"sessions":2,"excused":1,"holidays":0,"pausedDays":0,"sessionsPerWeek":3,"target":3,"shortfall":0,"outcome":"qualified","warmUp":true},"streakBefore":0,"streakAfter":1,"topPlace":{"name":"Iron Works","sessions":2},"tips":["A skip covered a day. Training early in the week leaves room for surprises later.","Meet your next target to make it 2 weeks in a row."]}');
INSERT INTO "wraps" VALUES ('1168409a-3220-403e-bc41-2b645913b87d', '2027-01-04', '{"week":{"id":"2027-W01","monday":"2027-01-04","days":[{"date":"2027-01-04","state":"done"},{"date":"2027-01-05","state":"rest"},{"date":"2027-01-06","state":"missed"},{"date":"2027-01-07","state":"rest"},{"date":"2027-01-08","state":"missed"},{"date":"2027-01-09","state":"rest"},{"date":"2027-01-10","state":"rest"}],"sessions":1,"excused":0,"holidays":0,"pausedDays":0,"sessionsPerWeek":3,"target":3,"shortfall":2,"outcome":"missed","warmUp":true},"streakBefore":0,"streakAfter":0,"topPlace":null,"tips":["That was your warm-up week. This is your first full one, so train early in it.","You missed Wednesday. If that day is often hard, swap it for another in your routine."]}');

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
INSERT INTO "appleGrants" VALUES ('d6ab1645-03bb-430c-949d-72cd18166540', '95a0ba99-1cdc-4c7e-b6d7-0b9227b45373', 'app.fitnessaccountability', 'token', 'd9726a10-57ac-4168-9cf6-bfda74622ad7');
INSERT INTO "attempts" VALUES ('K3digwREt8ATASXXN6VyqrRh-osqIpf4Fql_R02m1sA', 0, 1799758800000);
INSERT INTO "attempts" VALUES ('--2M8NT83jE7PgswN0H8WTVRzeBUTvjPfBlKt8nWr5I', 1, 1799758800000);
INSERT INTO "attempts" VALUES ('qIJdvKpNKcH5dB9TmNWC-m9Cnuh9_G8MtoODDbPOqgk', 1, 1799758800000);
INSERT INTO "attempts" VALUES ('QCT7KLMaqRkolg1VpGbMKvTdDu8cehXOmtuaUlU0AXA', 1, 1799758800000);
INSERT INTO "attempts" VALUES ('D9nM2XJ6Eu9YkCb_bT8gtoHOkKZ1wUnNTPdWamLeSPE', 1, 1799758800000);
INSERT INTO "attempts" VALUES ('EjnByOdLEas2QyZYc6xHQJdM70LUOpLCxqdsuNr5b7I', 1, 1799758800000);
INSERT INTO "blocks" VALUES ('c59d6260-1e74-4ea0-a508-dcef973ffda7', '95a0ba99-1cdc-4c7e-b6d7-0b9227b45373');
INSERT INTO "blocks" VALUES ('95a0ba99-1cdc-4c7e-b6d7-0b9227b45373', 'c59d6260-1e74-4ea0-a508-dcef973ffda7');
INSERT INTO "challenges" VALUES ('2027-01-11', 10);
INSERT INTO "chatMembers" VALUES ('1caffd87-44b1-4232-ae78-0ade4901591b', '95a0ba99-1cdc-4c7e-b6d7-0b9227b45373', 1, '2027-01-04', 1);
INSERT INTO "chatMembers" VALUES ('1caffd87-44b1-4232-ae78-0ade4901591b', '0c9c73dd-cb0a-4b17-b387-0a373fa4e034', 2, '2027-01-04', 2);
INSERT INTO "chatMembers" VALUES ('1caffd87-44b1-4232-ae78-0ade4901591b', 'c59d6260-1e74-4ea0-a508-dcef973ffda7', 3, '2027-01-04', 3);
INSERT INTO "chatMembers" VALUES ('162013ee-c90a-4e20-a76e-018734244f0b', '95a0ba99-1cdc-4c7e-b6d7-0b9227b45373', 1, '2027-01-04', 1);
INSERT INTO "chatMembers" VALUES ('162013ee-c90a-4e20-a76e-018734244f0b', '0c9c73dd-cb0a-4b17-b387-0a373fa4e034', 2, '2027-01-04', 2);
INSERT INTO "chatMembers" VALUES ('7af4d531-79cf-48f7-a0d0-70c3900d0878', '11b9848c-cc80-4d51-94ba-905323203b19', 1, '2027-01-12', 1);
INSERT INTO "chatMembers" VALUES ('e0aad1cf-99d6-4e76-a654-4be48f936341', '95a0ba99-1cdc-4c7e-b6d7-0b9227b45373', 1, '2027-01-12', 1);
INSERT INTO "chats" VALUES ('1caffd87-44b1-4232-ae78-0ade4901591b', 15, 0);
INSERT INTO "chats" VALUES ('162013ee-c90a-4e20-a76e-018734244f0b', 17, 0);
INSERT INTO "chats" VALUES ('7af4d531-79cf-48f7-a0d0-70c3900d0878', 4, 0);
INSERT INTO "chats" VALUES ('e0aad1cf-99d6-4e76-a654-4be48f936341', 2, 0);
INSERT INTO "checkInTallies" VALUES ('2027-01-04', 'c', 1);
INSERT INTO "checkInTallies" VALUES ('2027-01-04', '0', 1);
INSERT INTO "checkInTallies" VALUES ('2027-01-04', '9', 1);
INSERT INTO "checkInTallies" VALUES ('2027-01-06', '0', 1);
INSERT INTO "checkInTallies" VALUES ('2027-01-06', '9', 1);
INSERT INTO "checkInTallies" VALUES ('2027-01-08', '9', 1);
INSERT INTO "checkIns" VALUES ('d73cee25-11cf-47fd-af97-5e27c1f2bb87', 'c59d6260-1e74-4ea0-a508-dcef973ffda7', '43265610-20a9-46b6-95c9-b32cb2b523f1', 52.52, 13.405, 10.0, NULL, 'Unknown place', '2027-01-04', '12:00', 'UTC', 1799064000000, 1799064000000, 'counted', 'counted', 0, 0);
INSERT INTO "checkIns" VALUES ('9f3d43ea-e8bd-4604-8b6e-50a313360db1', '0c9c73dd-cb0a-4b17-b387-0a373fa4e034', '0cd19524-5bf7-4068-b1ba-c10e613de04c', 52.52, 13.405, 10.0, 'a3da1fd6-8a17-4f3e-976a-b3bb3f51737d', 'Iron Works', '2027-01-04', '13:00', 'UTC', 1799067600000, 1799067600000, 'counted', 'counted', 1, 0);
INSERT INTO "checkIns" VALUES ('5ac8093f-20d6-4c2d-8d44-fd1cb2534900', '95a0ba99-1cdc-4c7e-b6d7-0b9227b45373', '51a0dee9-c966-4ac9-9429-850545c3a673', 48.135791, 11.246813, 10.0, 'a92e63d0-6ad6-4537-bc39-1dd5cc17ab2f', 'Marzipan Gym', '2027-01-04', '13:00', 'UTC', 1799067600000, 1799067600000, 'counted', 'counted', 1, 0);
INSERT INTO "checkIns" VALUES ('c7b609e2-2eba-4f2f-b392-df33fcc198ee', '0c9c73dd-cb0a-4b17-b387-0a373fa4e034', '35b94c97-5673-4d71-9b41-31945369bcbe', 52.52, 13.405, 10.0, 'a3da1fd6-8a17-4f3e-976a-b3bb3f51737d', 'Iron Works', '2027-01-06', '13:00', 'UTC', 1799240400000, 1799240400000, 'counted', 'counted', 0, 0);
INSERT INTO "checkIns" VALUES ('134958de-5b61-41bc-8c16-51a5e6bac8a0', '95a0ba99-1cdc-4c7e-b6d7-0b9227b45373', '3cd02b95-246a-4664-ad40-b10dabb85bcd', 48.135791, 11.246813, 10.0, 'a92e63d0-6ad6-4537-bc39-1dd5cc17ab2f', 'Marzipan Gym', '2027-01-06', '13:00', 'UTC', 1799240400000, 1799240400000, 'counted', 'counted', 0, 0);
INSERT INTO "checkIns" VALUES ('2d823d45-aea7-43a5-86f8-f5b064c42c49', '95a0ba99-1cdc-4c7e-b6d7-0b9227b45373', '48a44bdc-4ee1-413a-bdc0-abe69069dd30', 48.135791, 11.246813, 10.0, 'a92e63d0-6ad6-4537-bc39-1dd5cc17ab2f', 'Marzipan Gym', '2027-01-08', '13:00', 'UTC', 1799413200000, 1799413200000, 'counted', 'counted', 0, 0);
INSERT INTO "contactHashes" VALUES ('11b9848c-cc80-4d51-94ba-905323203b19', 'pxRF4-f2cvi4X-sH9aLLoCmKsZTPc_KsQHGzHXG9KTo');
INSERT INTO "contactHashes" VALUES ('11b9848c-cc80-4d51-94ba-905323203b19', 'WiB5vJORo9BxpNPI0NSd37hoSt4OgvIy9bqLELhilkc');
INSERT INTO "contactHashes" VALUES ('95a0ba99-1cdc-4c7e-b6d7-0b9227b45373', 'XPxbTwKj6G9Opda_uXA8VQizIQLl-stXztLr5lk-Ze4');
INSERT INTO "contactHashes" VALUES ('95a0ba99-1cdc-4c7e-b6d7-0b9227b45373', '2M-fttYQ0X0ZLZ7sYrudxJC6CGuD1hV5bmr_V-nKwG4');
INSERT INTO "finalRows" VALUES ('e2885f35-e5da-464b-9cd4-6a0878393a0a', '2027-01-04', 0, '95a0ba99-1cdc-4c7e-b6d7-0b9227b45373', 'af9a3c0a-4f76-4489-a3f7-8d38b9549667', '{"rank":1,"checkIns":3,"lastCapturedAtMs":1799413200000,"lostTieBy":null,"days":["done","rest","done","rest","done","excused","rest"],"target":3,"streak":1,"absence":null}');
INSERT INTO "finalRows" VALUES ('e2885f35-e5da-464b-9cd4-6a0878393a0a', '2027-01-04', 1, '0c9c73dd-cb0a-4b17-b387-0a373fa4e034', NULL, '{"rank":2,"checkIns":2,"lastCapturedAtMs":1799240400000,"lostTieBy":null,"days":["done","rest","done","rest","excused","rest","rest"],"target":3,"streak":1,"absence":null}');
INSERT INTO "finalRows" VALUES ('e2885f35-e5da-464b-9cd4-6a0878393a0a', '2027-01-04', 2, 'c59d6260-1e74-4ea0-a508-dcef973ffda7', NULL, '{"rank":3,"checkIns":1,"lastCapturedAtMs":1799064000000,"lostTieBy":null,"days":["done","rest","missed","rest","missed","rest","rest"],"target":3,"streak":0,"absence":null}');
INSERT INTO "groups" VALUES ('e2885f35-e5da-464b-9cd4-6a0878393a0a', 'Dawn Patrol', '9Y3WYF', '95a0ba99-1cdc-4c7e-b6d7-0b9227b45373', '1caffd87-44b1-4232-ae78-0ade4901591b', '2027-01-04', '2027-01-11');
INSERT INTO "groups" VALUES ('7a541313-d071-46f9-8449-7211ae27dfc3', 'Dawn Patrol', 'JFHN4J', '11b9848c-cc80-4d51-94ba-905323203b19', '7af4d531-79cf-48f7-a0d0-70c3900d0878', '2027-01-11', '2027-01-11');
INSERT INTO "groups" VALUES ('06391604-043c-4382-91b5-d872012eb572', 'Dawn Patrol', 'QHK3AJ', '95a0ba99-1cdc-4c7e-b6d7-0b9227b45373', 'e0aad1cf-99d6-4e76-a654-4be48f936341', '2027-01-11', '2027-01-11');
INSERT INTO "holidays" VALUES ('21125da6-f89c-4158-b11a-98641ae4b7cd', '95a0ba99-1cdc-4c7e-b6d7-0b9227b45373', '2027-02-01', '2027-02-05');
INSERT INTO "identities" VALUES ('apple', 'provider-subject-of-ada', '95a0ba99-1cdc-4c7e-b6d7-0b9227b45373');
INSERT INTO "identities" VALUES ('google', 'provider-subject-of-ada', '95a0ba99-1cdc-4c7e-b6d7-0b9227b45373');
INSERT INTO "invites" VALUES ('4J7WULtaRh0Kwwjn5GpRSb33UoeJ87EA5qqhTcrv-co', '95a0ba99-1cdc-4c7e-b6d7-0b9227b45373', 1800273600000, '0c9c73dd-cb0a-4b17-b387-0a373fa4e034', '162013ee-c90a-4e20-a76e-018734244f0b', NULL);
INSERT INTO "invites" VALUES ('ELBSVsuqpv116J4yKWq4c97wzGqEnoVW4Rt7UmFSi1U', '95a0ba99-1cdc-4c7e-b6d7-0b9227b45373', 1800964800000, NULL, NULL, NULL);
INSERT INTO "invites" VALUES ('DCS7288wuz2_ROZoUHBel-b3MJcuz_1hzWekLp3LIdA', '95a0ba99-1cdc-4c7e-b6d7-0b9227b45373', 1800964800000, NULL, NULL, 'e2885f35-e5da-464b-9cd4-6a0878393a0a');
INSERT INTO "jobs" VALUES ('sweep-uploads', '', 1799755260000);
INSERT INTO "jobs" VALUES ('forget-attempts', '', 1799758800000);
INSERT INTO "jobs" VALUES ('daily-review', '95a0ba99-1cdc-4c7e-b6d7-0b9227b45373', 1799755200000);
INSERT INTO "jobs" VALUES ('daily-review', '11b9848c-cc80-4d51-94ba-905323203b19', 1799755200000);
INSERT INTO "jobs" VALUES ('daily-review', '0c9c73dd-cb0a-4b17-b387-0a373fa4e034', 1799830800000);
INSERT INTO "jobs" VALUES ('daily-review', 'c59d6260-1e74-4ea0-a508-dcef973ffda7', 1799830800000);
INSERT INTO "jobs" VALUES ('finalise-weeks', 'e2885f35-e5da-464b-9cd4-6a0878393a0a', 1800252000000);
INSERT INTO "jobs" VALUES ('weekly-review', '95a0ba99-1cdc-4c7e-b6d7-0b9227b45373', 1800259200000);
INSERT INTO "jobs" VALUES ('weekly-review', '11b9848c-cc80-4d51-94ba-905323203b19', 1800259200000);
INSERT INTO "jobs" VALUES ('weekly-review', '0c9c73dd-cb0a-4b17-b387-0a373fa4e034', 1800259200000);
INSERT INTO "jobs" VALUES ('weekly-review', 'c59d6260-1e74-4ea0-a508-dcef973ffda7', 1800259200000);
INSERT INTO "jobs" VALUES ('finalise-weeks', '7a541313-d071-46f9-8449-7211ae27dfc3', 1799755200000);
INSERT INTO "jobs" VALUES ('finalise-weeks', '06391604-043c-4382-91b5-d872012eb572', 1799755200000);
INSERT INTO "jobs" VALUES ('skip-reminder', '5478ea14-d161-4374-8aa6-7a9b75c32bcf', 1799874000000);
INSERT INTO "jobs" VALUES ('skip-mail', '5478ea14-d161-4374-8aa6-7a9b75c32bcf', 1799756100000);
INSERT INTO "jobs" VALUES ('skip-expiry', '5478ea14-d161-4374-8aa6-7a9b75c32bcf', 1799884800000);
INSERT INTO "jobs" VALUES ('skip-reminder', 'ee6a3eee-ba28-4892-ba9b-f663fc2a8594', 1800046800000);
INSERT INTO "jobs" VALUES ('skip-mail', 'ee6a3eee-ba28-4892-ba9b-f663fc2a8594', 1799756100000);
INSERT INTO "jobs" VALUES ('skip-expiry', 'ee6a3eee-ba28-4892-ba9b-f663fc2a8594', 1800057600000);
INSERT INTO "jobs" VALUES ('skip-reminder', '16089574-56f8-44f6-a521-c5c80841ea7c', 1800046800000);
INSERT INTO "jobs" VALUES ('skip-mail', '16089574-56f8-44f6-a521-c5c80841ea7c', 1799756100000);
INSERT INTO "jobs" VALUES ('skip-expiry', '16089574-56f8-44f6-a521-c5c80841ea7c', 1800057600000);
INSERT INTO "medals" VALUES ('c59d6260-1e74-4ea0-a508-dcef973ffda7', 'first-check-in', 1799064000000);
INSERT INTO "medals" VALUES ('0c9c73dd-cb0a-4b17-b387-0a373fa4e034', 'first-check-in', 1799067600000);
INSERT INTO "medals" VALUES ('95a0ba99-1cdc-4c7e-b6d7-0b9227b45373', 'first-check-in', 1799067600000);
INSERT INTO "messages" VALUES ('376bf494-be9b-44d9-a102-d4f65219c7fd', '162013ee-c90a-4e20-a76e-018734244f0b', 3, 4, 'skip', '0c9c73dd-cb0a-4b17-b387-0a373fa4e034', NULL, NULL, '2ad08eb5-edc4-4dce-9f84-bbe5455d72b6', 1799064000000);
INSERT INTO "messages" VALUES ('364ae545-8142-4bdc-a39a-0f00fa950277', '162013ee-c90a-4e20-a76e-018734244f0b', 5, 6, 'skip', '95a0ba99-1cdc-4c7e-b6d7-0b9227b45373', NULL, NULL, 'b18ffe20-c1a5-41ce-95c2-558815505e80', 1799064000000);
INSERT INTO "messages" VALUES ('2c0c76cd-9d8b-4e2f-8587-8466b5932c54', '1caffd87-44b1-4232-ae78-0ade4901591b', 4, 4, 'checkin', 'c59d6260-1e74-4ea0-a508-dcef973ffda7', NULL, NULL, 'd73cee25-11cf-47fd-af97-5e27c1f2bb87', 1799064000000);
INSERT INTO "messages" VALUES ('d6d40217-8f07-4705-a2bd-fa9ec307f36e', '1caffd87-44b1-4232-ae78-0ade4901591b', 5, 5, 'checkin', '0c9c73dd-cb0a-4b17-b387-0a373fa4e034', NULL, NULL, '9f3d43ea-e8bd-4604-8b6e-50a313360db1', 1799067600000);
INSERT INTO "messages" VALUES ('927a30e9-c90c-4b78-9a50-00c9c2c2dbc8', '162013ee-c90a-4e20-a76e-018734244f0b', 7, 7, 'checkin', '0c9c73dd-cb0a-4b17-b387-0a373fa4e034', NULL, NULL, '9f3d43ea-e8bd-4604-8b6e-50a313360db1', 1799067600000);
INSERT INTO "messages" VALUES ('960ab36c-06de-433a-a056-62808ae5f0ba', '1caffd87-44b1-4232-ae78-0ade4901591b', 6, 6, 'checkin', '95a0ba99-1cdc-4c7e-b6d7-0b9227b45373', NULL, NULL, '5ac8093f-20d6-4c2d-8d44-fd1cb2534900', 1799067600000);
INSERT INTO "messages" VALUES ('5a4ecfd4-1a8b-4d3c-bfec-4164975dba3c', '162013ee-c90a-4e20-a76e-018734244f0b', 8, 8, 'checkin', '95a0ba99-1cdc-4c7e-b6d7-0b9227b45373', NULL, NULL, '5ac8093f-20d6-4c2d-8d44-fd1cb2534900', 1799067600000);
INSERT INTO "messages" VALUES ('f27f61b3-2635-4fa5-986d-986585cefba1', '1caffd87-44b1-4232-ae78-0ade4901591b', 7, 7, 'checkin', '0c9c73dd-cb0a-4b17-b387-0a373fa4e034', NULL, NULL, 'c7b609e2-2eba-4f2f-b392-df33fcc198ee', 1799240400000);
INSERT INTO "messages" VALUES ('4c83879f-4b05-49bb-ac42-c50711f243ff', '162013ee-c90a-4e20-a76e-018734244f0b', 9, 9, 'checkin', '0c9c73dd-cb0a-4b17-b387-0a373fa4e034', NULL, NULL, 'c7b609e2-2eba-4f2f-b392-df33fcc198ee', 1799240400000);
INSERT INTO "messages" VALUES ('811b841d-458d-4317-84ab-ddad32a05193', '1caffd87-44b1-4232-ae78-0ade4901591b', 8, 8, 'checkin', '95a0ba99-1cdc-4c7e-b6d7-0b9227b45373', NULL, NULL, '134958de-5b61-41bc-8c16-51a5e6bac8a0', 1799240400000);
INSERT INTO "messages" VALUES ('3da30fc7-2fd6-4d66-b569-53e81fe5e98f', '162013ee-c90a-4e20-a76e-018734244f0b', 10, 10, 'checkin', '95a0ba99-1cdc-4c7e-b6d7-0b9227b45373', NULL, NULL, '134958de-5b61-41bc-8c16-51a5e6bac8a0', 1799240400000);
INSERT INTO "messages" VALUES ('d3ffaca0-eb06-4f66-b546-9b98749f2fed', '1caffd87-44b1-4232-ae78-0ade4901591b', 9, 9, 'checkin', '95a0ba99-1cdc-4c7e-b6d7-0b9227b45373', NULL, NULL, '2d823d45-aea7-43a5-86f8-f5b064c42c49', 1799413200000);
INSERT INTO "messages" VALUES ('064abae6-5690-49b8-9a33-f9c016ed1423', '162013ee-c90a-4e20-a76e-018734244f0b', 11, 11, 'checkin', '95a0ba99-1cdc-4c7e-b6d7-0b9227b45373', NULL, NULL, '2d823d45-aea7-43a5-86f8-f5b064c42c49', 1799413200000);
INSERT INTO "messages" VALUES ('8aa8be2e-c958-4353-a5f2-c4ad71812e3a', '1caffd87-44b1-4232-ae78-0ade4901591b', 10, 10, 'winner', NULL, NULL, NULL, 'af9a3c0a-4f76-4489-a3f7-8d38b9549667', 1799755200000);
INSERT INTO "messages" VALUES ('b639ddc3-6262-4938-a29a-9cc54153e7af', '7af4d531-79cf-48f7-a0d0-70c3900d0878', 3, 3, 'text', '95a0ba99-1cdc-4c7e-b6d7-0b9227b45373', 'Marzipan', NULL, NULL, 1799755200000);
INSERT INTO "messages" VALUES ('6e02a022-7645-4de5-975d-7ed959c560ee', 'e0aad1cf-99d6-4e76-a654-4be48f936341', 2, 2, 'text', '95a0ba99-1cdc-4c7e-b6d7-0b9227b45373', 'Marzipan', NULL, NULL, 1799755200000);
INSERT INTO "messages" VALUES ('b280a50e-9e49-4e50-bb6b-78be2b07ed22', '7af4d531-79cf-48f7-a0d0-70c3900d0878', 4, 4, 'text', '11b9848c-cc80-4d51-94ba-905323203b19', 'Liquorice', NULL, NULL, 1799755200000);
INSERT INTO "messages" VALUES ('d21fd806-7783-4eff-b628-baaf6a8968a4', '162013ee-c90a-4e20-a76e-018734244f0b', 12, 13, 'text', '95a0ba99-1cdc-4c7e-b6d7-0b9227b45373', 'Marzipan', NULL, NULL, 1799755200000);
INSERT INTO "messages" VALUES ('dfe0fc8a-fd14-4312-aaa6-cd545146f9eb', '162013ee-c90a-4e20-a76e-018734244f0b', 14, 15, 'text', '0c9c73dd-cb0a-4b17-b387-0a373fa4e034', 'Well said', 'd21fd806-7783-4eff-b628-baaf6a8968a4', NULL, 1799755200000);
INSERT INTO "messages" VALUES ('fb5cb98a-a25a-4536-8319-c31885751a69', '1caffd87-44b1-4232-ae78-0ade4901591b', 11, 12, 'text', '95a0ba99-1cdc-4c7e-b6d7-0b9227b45373', 'Marzipan', NULL, NULL, 1799755200000);
INSERT INTO "messages" VALUES ('ffcdd8db-e2b0-44ef-828f-5cfaa89b53ac', '1caffd87-44b1-4232-ae78-0ade4901591b', 13, 14, 'text', '0c9c73dd-cb0a-4b17-b387-0a373fa4e034', 'Well said', 'fb5cb98a-a25a-4536-8319-c31885751a69', NULL, 1799755200000);
INSERT INTO "messages" VALUES ('f79a9129-e026-4646-a4d4-f7a0f146eced', '162013ee-c90a-4e20-a76e-018734244f0b', 16, 16, 'skip', '95a0ba99-1cdc-4c7e-b6d7-0b9227b45373', NULL, NULL, 'ee6a3eee-ba28-4892-ba9b-f663fc2a8594', 1799755200000);
INSERT INTO "messages" VALUES ('9fcaad2c-d800-47d3-b022-bcf89f09de3d', '162013ee-c90a-4e20-a76e-018734244f0b', 17, 17, 'skip', '0c9c73dd-cb0a-4b17-b387-0a373fa4e034', NULL, NULL, '16089574-56f8-44f6-a521-c5c80841ea7c', 1799755200000);
INSERT INTO "messages" VALUES ('4e7428cd-66c0-4bc7-bcba-877eb9bdbe4b', '1caffd87-44b1-4232-ae78-0ade4901591b', 15, 15, 'text', '95a0ba99-1cdc-4c7e-b6d7-0b9227b45373', 'Marzipan', NULL, NULL, 1799755200000);
INSERT INTO "migrations" VALUES ('001-check-ins');
INSERT INTO "migrations" VALUES ('002-partners');
INSERT INTO "migrations" VALUES ('003-groups');
INSERT INTO "migrations" VALUES ('004-progress-and-safety');
INSERT INTO "mutedTopics" VALUES ('95a0ba99-1cdc-4c7e-b6d7-0b9227b45373', 'leaderboard');
INSERT INTO "notifications" VALUES ('95a0ba99-1cdc-4c7e-b6d7-0b9227b45373', 'partner-joined:162013ee-c90a-4e20-a76e-018734244f0b', 1799064000000000, 'partner-joined', '0c9c73dd-cb0a-4b17-b387-0a373fa4e034', 'Ben is now your partner', 'You will see each other''s check-ins, and can ask each other for a skip.', '/chat/162013ee-c90a-4e20-a76e-018734244f0b', 0, 1799064000000);
INSERT INTO "notifications" VALUES ('95a0ba99-1cdc-4c7e-b6d7-0b9227b45373', 'skip-requested:2ad08eb5-edc4-4dce-9f84-bbe5455d72b6', 1799064000000002, 'skip-requested', '0c9c73dd-cb0a-4b17-b387-0a373fa4e034', 'Ben asks to skip a day', 'Approve or decline Friday 8 January.', '/skips/2ad08eb5-edc4-4dce-9f84-bbe5455d72b6', 0, 1799064000000);
INSERT INTO "notifications" VALUES ('0c9c73dd-cb0a-4b17-b387-0a373fa4e034', 'skip-decided:2ad08eb5-edc4-4dce-9f84-bbe5455d72b6', 1799064000000003, 'skip-decided', '95a0ba99-1cdc-4c7e-b6d7-0b9227b45373', 'Adalind Quill approved your skip', 'Friday 8 January is excused.', '/skips/2ad08eb5-edc4-4dce-9f84-bbe5455d72b6', 0, 1799064000000);
INSERT INTO "notifications" VALUES ('0c9c73dd-cb0a-4b17-b387-0a373fa4e034', 'skip-requested:b18ffe20-c1a5-41ce-95c2-558815505e80', 1799064000000005, 'skip-requested', '95a0ba99-1cdc-4c7e-b6d7-0b9227b45373', 'Adalind Quill asks to skip a day', 'Approve or decline Saturday 9 January.', '/skips/b18ffe20-c1a5-41ce-95c2-558815505e80', 0, 1799064000000);
INSERT INTO "notifications" VALUES ('95a0ba99-1cdc-4c7e-b6d7-0b9227b45373', 'skip-decided:b18ffe20-c1a5-41ce-95c2-558815505e80', 1799064000000006, 'skip-decided', '0c9c73dd-cb0a-4b17-b387-0a373fa4e034', 'Ben approved your skip', 'Saturday 9 January is excused.', '/skips/b18ffe20-c1a5-41ce-95c2-558815505e80', 0, 1799064000000);
INSERT INTO "notifications" VALUES ('c59d6260-1e74-4ea0-a508-dcef973ffda7', 'medal:first-check-in', 1799064000000007, 'medal', 'c59d6260-1e74-4ea0-a508-dcef973ffda7', 'New medal: First step', 'Make your first counted check-in: done.', '/progress/medals', 0, 1799064000000);
INSERT INTO "notifications" VALUES ('0c9c73dd-cb0a-4b17-b387-0a373fa4e034', 'medal:first-check-in', 1799067600000000, 'medal', '0c9c73dd-cb0a-4b17-b387-0a373fa4e034', 'New medal: First step', 'Make your first counted check-in: done.', '/progress/medals', 0, 1799067600000);
INSERT INTO "notifications" VALUES ('95a0ba99-1cdc-4c7e-b6d7-0b9227b45373', 'medal:first-check-in', 1799067600000001, 'medal', '95a0ba99-1cdc-4c7e-b6d7-0b9227b45373', 'New medal: First step', 'Make your first counted check-in: done.', '/progress/medals', 0, 1799067600000);
INSERT INTO "notifications" VALUES ('0c9c73dd-cb0a-4b17-b387-0a373fa4e034', 'overtaken:e2885f35-e5da-464b-9cd4-6a0878393a0a:2027-01-04', 1799067600000002, 'overtaken', '95a0ba99-1cdc-4c7e-b6d7-0b9227b45373', 'Adalind Quill overtook you', 'You are now 3rd in Dawn Patrol.', '/chat/1caffd87-44b1-4232-ae78-0ade4901591b/leaderboard?week=2027-W01', 0, 1799067600000);
INSERT INTO "notifications" VALUES ('95a0ba99-1cdc-4c7e-b6d7-0b9227b45373', 'overtaken:e2885f35-e5da-464b-9cd4-6a0878393a0a:2027-01-06', 1799240400000000, 'overtaken', '0c9c73dd-cb0a-4b17-b387-0a373fa4e034', 'Ben overtook you', 'You are now 3rd in Dawn Patrol.', '/chat/1caffd87-44b1-4232-ae78-0ade4901591b/leaderboard?week=2027-W01', 0, 1799240400000);
INSERT INTO "notifications" VALUES ('c59d6260-1e74-4ea0-a508-dcef973ffda7', 'overtaken:e2885f35-e5da-464b-9cd4-6a0878393a0a:2027-01-06', 1799240400000001, 'overtaken', '0c9c73dd-cb0a-4b17-b387-0a373fa4e034', 'Ben overtook you', 'You are now 2nd in Dawn Patrol.', '/chat/1caffd87-44b1-4232-ae78-0ade4901591b/leaderboard?week=2027-W01', 0, 1799240400000);
INSERT INTO "notifications" VALUES ('0c9c73dd-cb0a-4b17-b387-0a373fa4e034', 'overtaken:e2885f35-e5da-464b-9cd4-6a0878393a0a:2027-01-06', 1799240400000002, 'overtaken', '95a0ba99-1cdc-4c7e-b6d7-0b9227b45373', 'Adalind Quill overtook you', 'You are now 2nd in Dawn Patrol.', '/chat/1caffd87-44b1-4232-ae78-0ade4901591b/leaderboard?week=2027-W01', 0, 1799240400000);
INSERT INTO "notifications" VALUES ('11b9848c-cc80-4d51-94ba-905323203b19', 'at-risk:11b9848c-cc80-4d51-94ba-905323203b19:2027-01-06', 1799240400000004, 'at-risk', '11b9848c-cc80-4d51-94ba-905323203b19', 'Add a day this week', 'You need 3 sessions to start a streak this week, and any day counts. It is your warm-up week, so there is nothing to lose.', '/', 0, 1799240400000);
INSERT INTO "notifications" VALUES ('11b9848c-cc80-4d51-94ba-905323203b19', 'at-risk:11b9848c-cc80-4d51-94ba-905323203b19:2027-01-08', 1799413200000000, 'at-risk', '11b9848c-cc80-4d51-94ba-905323203b19', 'Last chance this week', 'You need 3 sessions to start a streak this week, so every free day left counts. It is your warm-up week, so there is nothing to lose.', '/', 0, 1799413200000);
INSERT INTO "notifications" VALUES ('c59d6260-1e74-4ea0-a508-dcef973ffda7', 'at-risk:c59d6260-1e74-4ea0-a508-dcef973ffda7:2027-01-08', 1799413200000001, 'at-risk', 'c59d6260-1e74-4ea0-a508-dcef973ffda7', 'Add a day this week', 'You need 2 sessions to start a streak this week, and any day counts. It is your warm-up week, so there is nothing to lose.', '/', 0, 1799413200000);
INSERT INTO "notifications" VALUES ('95a0ba99-1cdc-4c7e-b6d7-0b9227b45373', 'at-risk:95a0ba99-1cdc-4c7e-b6d7-0b9227b45373:2027-01-12', 1799755200000000, 'at-risk', '95a0ba99-1cdc-4c7e-b6d7-0b9227b45373', 'Add a day this week', 'You need 3 sessions, more than your training days left. Add a day, ask a partner for a skip, book a holiday or pause.', '/', 0, 1799755200000);
INSERT INTO "notifications" VALUES ('0c9c73dd-cb0a-4b17-b387-0a373fa4e034', 'at-risk:95a0ba99-1cdc-4c7e-b6d7-0b9227b45373:2027-01-12', 1799755200000001, 'at-risk', '95a0ba99-1cdc-4c7e-b6d7-0b9227b45373', 'Adalind Quill''s week is at risk', 'Adalind Quill needs 3 more sessions and has to add a day. A nudge may help.', '/chat/162013ee-c90a-4e20-a76e-018734244f0b', 0, 1799755200000);
INSERT INTO "notifications" VALUES ('11b9848c-cc80-4d51-94ba-905323203b19', 'at-risk:11b9848c-cc80-4d51-94ba-905323203b19:2027-01-12', 1799755200000002, 'at-risk', '11b9848c-cc80-4d51-94ba-905323203b19', 'Add a day this week', 'You need 3 sessions, more than your training days left. Add a day, ask a partner for a skip, book a holiday or pause.', '/', 0, 1799755200000);
INSERT INTO "notifications" VALUES ('0c9c73dd-cb0a-4b17-b387-0a373fa4e034', 'at-risk:0c9c73dd-cb0a-4b17-b387-0a373fa4e034:2027-01-12', 1799755200000003, 'at-risk', '0c9c73dd-cb0a-4b17-b387-0a373fa4e034', 'Add a day this week', 'You need 3 sessions, more than your training days left. Add a day, ask a partner for a skip, book a holiday or pause.', '/', 0, 1799755200000);
INSERT INTO "notifications" VALUES ('95a0ba99-1cdc-4c7e-b6d7-0b9227b45373', 'at-risk:0c9c73dd-cb0a-4b17-b387-0a373fa4e034:2027-01-12', 1799755200000004, 'at-risk', '0c9c73dd-cb0a-4b17-b387-0a373fa4e034', 'Ben''s week is at risk', 'Ben needs 3 more sessions and has to add a day. A nudge may help.', '/chat/162013ee-c90a-4e20-a76e-018734244f0b', 0, 1799755200000);
INSERT INTO "notifications" VALUES ('c59d6260-1e74-4ea0-a508-dcef973ffda7', 'at-risk:c59d6260-1e74-4ea0-a508-dcef973ffda7:2027-01-12', 1799755200000005, 'at-risk', 'c59d6260-1e74-4ea0-a508-dcef973ffda7', 'Add a day this week', 'You need 3 sessions, more than your training days left. Add a day, ask a partner for a skip, book a holiday or pause.', '/', 0, 1799755200000);
INSERT INTO "notifications" VALUES ('0c9c73dd-cb0a-4b17-b387-0a373fa4e034', 'week-won:af9a3c0a-4f76-4489-a3f7-8d38b9549667', 1799755200000006, 'week-won', '95a0ba99-1cdc-4c7e-b6d7-0b9227b45373', 'Adalind Quill won the week', 'First in Dawn Patrol, with 3 check-ins.', '/chat/1caffd87-44b1-4232-ae78-0ade4901591b/leaderboard?week=2027-W01', 0, 1799755200000);
INSERT INTO "notifications" VALUES ('95a0ba99-1cdc-4c7e-b6d7-0b9227b45373', 'week-won:af9a3c0a-4f76-4489-a3f7-8d38b9549667', 1799755200000007, 'week-won', '95a0ba99-1cdc-4c7e-b6d7-0b9227b45373', 'Adalind Quill won the week', 'First in Dawn Patrol, with 3 check-ins.', '/chat/1caffd87-44b1-4232-ae78-0ade4901591b/leaderboard?week=2027-W01', 0, 1799755200000);
INSERT INTO "notifications" VALUES ('95a0ba99-1cdc-4c7e-b6d7-0b9227b45373', 'wrap:2027-W01', 1799755200000009, 'wrap', '95a0ba99-1cdc-4c7e-b6d7-0b9227b45373', 'Your weekly wrap is here', '3 sessions last week, against a target of 3.', '/progress/wrap', 0, 1799755200000);
INSERT INTO "notifications" VALUES ('11b9848c-cc80-4d51-94ba-905323203b19', 'wrap:2027-W01', 1799755200000010, 'wrap', '11b9848c-cc80-4d51-94ba-905323203b19', 'Your weekly wrap is here', '0 sessions last week, against a target of 3.', '/progress/wrap', 0, 1799755200000);
INSERT INTO "notifications" VALUES ('0c9c73dd-cb0a-4b17-b387-0a373fa4e034', 'wrap:2027-W01', 1799755200000011, 'wrap', '0c9c73dd-cb0a-4b17-b387-0a373fa4e034', 'Your weekly wrap is here', '2 sessions last week, against a target of 3.', '/progress/wrap', 0, 1799755200000);
INSERT INTO "notifications" VALUES ('c59d6260-1e74-4ea0-a508-dcef973ffda7', 'wrap:2027-W01', 1799755200000012, 'wrap', 'c59d6260-1e74-4ea0-a508-dcef973ffda7', 'Your weekly wrap is here', '1 session last week, against a target of 3.', '/progress/wrap', 0, 1799755200000);
INSERT INTO "notifications" VALUES ('0c9c73dd-cb0a-4b17-b387-0a373fa4e034', 'skip-requested:ee6a3eee-ba28-4892-ba9b-f663fc2a8594', 1799755200000018, 'skip-requested', '95a0ba99-1cdc-4c7e-b6d7-0b9227b45373', 'Adalind Quill asks to skip a day', 'Approve or decline Friday 15 January.', '/skips/ee6a3eee-ba28-4892-ba9b-f663fc2a8594', 0, 1799755200000);
INSERT INTO "notifications" VALUES ('95a0ba99-1cdc-4c7e-b6d7-0b9227b45373', 'skip-requested:16089574-56f8-44f6-a521-c5c80841ea7c', 1799755200000020, 'skip-requested', '0c9c73dd-cb0a-4b17-b387-0a373fa4e034', 'Ben asks to skip a day', 'Approve or decline Friday 15 January.', '/skips/16089574-56f8-44f6-a521-c5c80841ea7c', 0, 1799755200000);
INSERT INTO "notifications" VALUES ('11b9848c-cc80-4d51-94ba-905323203b19', 'partner-requested:95a0ba99-1cdc-4c7e-b6d7-0b9227b45373', 1799755200000021, 'partner-requested', '95a0ba99-1cdc-4c7e-b6d7-0b9227b45373', 'Adalind Quill wants to be your partner', 'They have your number in their contacts. Nothing is shared unless you accept.', '/partners', 0, 1799755200000);
INSERT INTO "offers" VALUES ('b224d65e-a2b1-4653-bf6e-12a706f5c806', 'Corner Gym', 'A free week', 'WEEK', 1799841600000);
INSERT INTO "partnerRequests" VALUES ('95a0ba99-1cdc-4c7e-b6d7-0b9227b45373', '11b9848c-cc80-4d51-94ba-905323203b19', 1799755200000);
INSERT INTO "partners" VALUES ('95a0ba99-1cdc-4c7e-b6d7-0b9227b45373', '0c9c73dd-cb0a-4b17-b387-0a373fa4e034', '162013ee-c90a-4e20-a76e-018734244f0b', 1799064000000);
INSERT INTO "partners" VALUES ('0c9c73dd-cb0a-4b17-b387-0a373fa4e034', '95a0ba99-1cdc-4c7e-b6d7-0b9227b45373', '162013ee-c90a-4e20-a76e-018734244f0b', 1799064000000);
INSERT INTO "places" VALUES ('a92e63d0-6ad6-4537-bc39-1dd5cc17ab2f', '95a0ba99-1cdc-4c7e-b6d7-0b9227b45373', 'Marzipan Gym', 48.135791, 11.246813, 150, 1799064000000);
INSERT INTO "places" VALUES ('a3da1fd6-8a17-4f3e-976a-b3bb3f51737d', '0c9c73dd-cb0a-4b17-b387-0a373fa4e034', 'Iron Works', 52.52, 13.405, 150, 1799064000000);
INSERT INTO "places" VALUES ('7b5b6c85-2616-4376-bf5c-aebbb8b679b7', '11b9848c-cc80-4d51-94ba-905323203b19', 'Liquorice', 52.52, 13.405, 150, 1799064000000);
INSERT INTO "reactions" VALUES ('d21fd806-7783-4eff-b628-baaf6a8968a4', '0c9c73dd-cb0a-4b17-b387-0a373fa4e034', '💪', 13);
INSERT INTO "reactions" VALUES ('dfe0fc8a-fd14-4312-aaa6-cd545146f9eb', '95a0ba99-1cdc-4c7e-b6d7-0b9227b45373', '💪', 15);
INSERT INTO "reactions" VALUES ('fb5cb98a-a25a-4536-8319-c31885751a69', '0c9c73dd-cb0a-4b17-b387-0a373fa4e034', '💪', 12);
INSERT INTO "reactions" VALUES ('ffcdd8db-e2b0-44ef-828f-5cfaa89b53ac', '95a0ba99-1cdc-4c7e-b6d7-0b9227b45373', '💪', 14);
INSERT INTO "secrets" VALUES ('contacts', 'vrA_SHlqcjqRL2nvyycNMsIUCH7R3UpjHvZmkinNBOE');
INSERT INTO "sessions" VALUES ('6GcRa5q73TIug3h9nZT2aAu7PdtOO9Y6ngbOxcq2p-I', '95a0ba99-1cdc-4c7e-b6d7-0b9227b45373', 1799064000000);
INSERT INTO "sessions" VALUES ('drhdMyYe108HoTfC_2Gc73nAekew0-KX7phjBhNtMco', '95a0ba99-1cdc-4c7e-b6d7-0b9227b45373', 1799064000000);
INSERT INTO "sessions" VALUES ('D90kBE7R-YkkiSA3mO2tPm-S3mjrKxekxq_bmkAehlo', '95a0ba99-1cdc-4c7e-b6d7-0b9227b45373', 1799064000000);
INSERT INTO "sessions" VALUES ('-lLxmHE7AM2LLLc9oHgcpeWT1SQ-_wEhzewOz-S6SO8', '0c9c73dd-cb0a-4b17-b387-0a373fa4e034', 1799064000000);
INSERT INTO "sessions" VALUES ('kXawgOh6Ah72HheYi-wUwRvtVd5eft5lqzgqfRoYYEg', 'c59d6260-1e74-4ea0-a508-dcef973ffda7', 1799064000000);
INSERT INTO "sessions" VALUES ('dcTIpQ2Mr1_tMwHjvV0Z5nKJpnBZSWtarAUWbHRpm2o', '11b9848c-cc80-4d51-94ba-905323203b19', 1799064000000);
INSERT INTO "signInCodes" VALUES ('adalind@example.com', 'O2K8ZFCnbqNO0qUcfBAi-1N5UJBTwrNghKFuVt8fK8o', 0, 1799755800000);
INSERT INTO "skipRequests" VALUES ('2ad08eb5-edc4-4dce-9f84-bbe5455d72b6', '0c9c73dd-cb0a-4b17-b387-0a373fa4e034', '95a0ba99-1cdc-4c7e-b6d7-0b9227b45373', '162013ee-c90a-4e20-a76e-018734244f0b', '2027-01-08', 'approved', NULL, 'A wedding', 'Marzipan', 1799064000000001, 1799064000000, 1799452800000);
INSERT INTO "skipRequests" VALUES ('b18ffe20-c1a5-41ce-95c2-558815505e80', '95a0ba99-1cdc-4c7e-b6d7-0b9227b45373', '0c9c73dd-cb0a-4b17-b387-0a373fa4e034', '162013ee-c90a-4e20-a76e-018734244f0b', '2027-01-09', 'approved', NULL, 'Marzipan', NULL, 1799064000000004, 1799064000000, 1799539200000);
INSERT INTO "skipRequests" VALUES ('5478ea14-d161-4374-8aa6-7a9b75c32bcf', '95a0ba99-1cdc-4c7e-b6d7-0b9227b45373', '11b9848c-cc80-4d51-94ba-905323203b19', NULL, '2027-01-13', 'declined', NULL, 'Marzipan', 'Liquorice', 1799755200000014, 1799755200000, 1799884800000);
INSERT INTO "skipRequests" VALUES ('ee6a3eee-ba28-4892-ba9b-f663fc2a8594', '95a0ba99-1cdc-4c7e-b6d7-0b9227b45373', '0c9c73dd-cb0a-4b17-b387-0a373fa4e034', '162013ee-c90a-4e20-a76e-018734244f0b', '2027-01-15', 'pending', NULL, 'Marzipan', NULL, 1799755200000017, 1799755200000, 1800057600000);
INSERT INTO "skipRequests" VALUES ('16089574-56f8-44f6-a521-c5c80841ea7c', '0c9c73dd-cb0a-4b17-b387-0a373fa4e034', '95a0ba99-1cdc-4c7e-b6d7-0b9227b45373', '162013ee-c90a-4e20-a76e-018734244f0b', '2027-01-15', 'pending', NULL, NULL, NULL, 1799755200000019, 1799755200000, 1800057600000);
INSERT INTO "tickets" VALUES ('5e96528c-83b0-478f-8a12-abdc42e731d6', 'c59d6260-1e74-4ea0-a508-dcef973ffda7', '95a0ba99-1cdc-4c7e-b6d7-0b9227b45373', 'Liquorice', '{"messageId":"4e7428cd-66c0-4bc7-bcba-877eb9bdbe4b","type":"text","body":"Marzipan","subjectId":null}', 1799755200000);
INSERT INTO "tickets" VALUES ('1de983e3-354c-4e92-b2a5-f5803315f979', '95a0ba99-1cdc-4c7e-b6d7-0b9227b45373', 'c59d6260-1e74-4ea0-a508-dcef973ffda7', 'Marzipan', '{}', 1799755200000);
INSERT INTO "tickets" VALUES ('451ef548-a88f-4744-83c2-d5212b5d170b', '95a0ba99-1cdc-4c7e-b6d7-0b9227b45373', NULL, 'Marzipan', '{"phone":"Marzipan"}', 1799755200000);
INSERT INTO "tickets" VALUES ('e789ec6f-b8af-4a4f-a442-977b99655175', '0c9c73dd-cb0a-4b17-b387-0a373fa4e034', NULL, 'Liquorice', '{}', 1799755200000);
INSERT INTO "uploads" VALUES ('d21aff30-6361-4740-9339-9459ea77e2d3', '95a0ba99-1cdc-4c7e-b6d7-0b9227b45373', 1799755200000);
INSERT INTO "users" VALUES ('95a0ba99-1cdc-4c7e-b6d7-0b9227b45373', 'adalind@example.com', 'Adalind Quill', 'https://example.com/quill.png', 'UTC', NULL, '{"startedOn":"2027-01-04","reminderTime":"18:00","schedules":[{"from":"2027-01-04","trainingDays":[1,3,5]}],"targets":[{"from":"2027-01-04","sessionsPerWeek":3}],"pauses":[]}', '{"settled":{"before":"2027-01-04","streak":{"current":0,"best":0}},"facts":{"routine":{"startedOn":"2027-01-04","reminderTime":"18:00","schedules":[{"from":"2027-01-04","trainingDays":[1,3,5]}],"targets":[{"from":"2027-01-04","sessionsPerWeek":3}],"pauses":[]},"sessions":[{"date":"2027-01-04","capturedAtMs":1799067600000,"timezone":"UTC"},{"date":"2027-01-06","capturedAtMs":1799240400000,"timezone":"UTC"},{"date":"2027-01-08","capturedAtMs":1799413200000,"timezone":"UTC"}],"excusedDates":["2027-01-09"],"unansweredSkips":[{"date":"2027-01-15","expiresAtMs":1800057600000}],"holidays":[{"start":"2027-02-01","end":"2027-02-05"}]}}', 1799064000000, 'pxRF4-f2cvi4X-sH9aLLoCmKsZTPc_KsQHGzHXG9KTo');
INSERT INTO "users" VALUES ('0c9c73dd-cb0a-4b17-b387-0a373fa4e034', '428000f2-febf-4d78-a930-e9b146617d25@example.com', 'Ben', NULL, 'UTC', NULL, '{"startedOn":"2027-01-04","reminderTime":"18:00","schedules":[{"from":"2027-01-04","trainingDays":[1,3,5]}],"targets":[{"from":"2027-01-04","sessionsPerWeek":3}],"pauses":[]}', '{"settled":{"before":"2027-01-04","streak":{"current":0,"best":0}},"facts":{"routine":{"startedOn":"2027-01-04","reminderTime":"18:00","schedules":[{"from":"2027-01-04","trainingDays":[1,3,5]}],"targets":[{"from":"2027-01-04","sessionsPerWeek":3}],"pauses":[]},"sessions":[{"date":"2027-01-04","capturedAtMs":1799067600000,"timezone":"UTC"},{"date":"2027-01-06","capturedAtMs":1799240400000,"timezone":"UTC"}],"excusedDates":["2027-01-08"],"unansweredSkips":[{"date":"2027-01-15","expiresAtMs":1800057600000}],"holidays":[]}}', 1799064000000, NULL);
INSERT INTO "users" VALUES ('c59d6260-1e74-4ea0-a508-dcef973ffda7', '5659d2f6-9507-4ef9-aa7c-fe361c9e1819@example.com', 'Cat', NULL, 'UTC', NULL, '{"startedOn":"2027-01-04","reminderTime":"18:00","schedules":[{"from":"2027-01-04","trainingDays":[1,3,5]}],"targets":[{"from":"2027-01-04","sessionsPerWeek":3}],"pauses":[]}', '{"settled":{"before":"2027-01-04","streak":{"current":0,"best":0}},"facts":{"routine":{"startedOn":"2027-01-04","reminderTime":"18:00","schedules":[{"from":"2027-01-04","trainingDays":[1,3,5]}],"targets":[{"from":"2027-01-04","sessionsPerWeek":3}],"pauses":[]},"sessions":[{"date":"2027-01-04","capturedAtMs":1799064000000,"timezone":"UTC"}],"excusedDates":[],"unansweredSkips":[],"holidays":[]}}', 1799064000000, NULL);
INSERT INTO "users" VALUES ('11b9848c-cc80-4d51-94ba-905323203b19', 'ec5b7607-ac96-4223-8e42-412e9553d4b8@example.com', 'Dan', NULL, 'UTC', NULL, '{"startedOn":"2027-01-04","reminderTime":"18:00","schedules":[{"from":"2027-01-04","trainingDays":[1,3,5]}],"targets":[{"from":"2027-01-04","sessionsPerWeek":3}],"pauses":[]}', '{"settled":{"before":"2027-01-04","streak":{"current":0,"best":0}},"facts":{"routine":{"startedOn":"2027-01-04","reminderTime":"18:00","schedules":[{"from":"2027-01-04","trainingDays":[1,3,5]}],"targets":[{"from":"2027-01-04","sessionsPerWeek":3}],"pauses":[]},"sessions":[],"excusedDates":[],"unansweredSkips":[],"holidays":[]}}', 1799064000000, 'XPxbTwKj6G9Opda_uXA8VQizIQLl-stXztLr5lk-Ze4');
INSERT INTO "wraps" VALUES ('95a0ba99-1cdc-4c7e-b6d7-0b9227b45373', '2027-01-04', '{"week":{"id":"2027-W01","monday":"2027-01-04","days":[{"date":"2027-01-04","state":"done"},{"date":"2027-01-05","state":"rest"},{"date":"2027-01-06","state":"done"},{"date":"2027-01-07","state":"rest"},{"date":"2027-01-08","state":"done"},{"date":"2027-01-09","state":"excused"},{"date":"2027-01-10","state":"rest"}],"sessions":3,"excused":1,"holidays":0,"pausedDays":0,"sessionsPerWeek":3,"target":3,"shortfall":0,"outcome":"qualified","warmUp":true},"streakBefore":0,"streakAfter":1,"topPlace":{"name":"Marzipan Gym","sessions":3},"tips":["A skip covered a day. Training early in the week leaves room for surprises later.","Meet your next target to make it 2 weeks in a row."]}');
INSERT INTO "wraps" VALUES ('11b9848c-cc80-4d51-94ba-905323203b19', '2027-01-04', '{"week":{"id":"2027-W01","monday":"2027-01-04","days":[{"date":"2027-01-04","state":"missed"},{"date":"2027-01-05","state":"rest"},{"date":"2027-01-06","state":"missed"},{"date":"2027-01-07","state":"rest"},{"date":"2027-01-08","state":"missed"},{"date":"2027-01-09","state":"rest"},{"date":"2027-01-10","state":"rest"}],"sessions":0,"excused":0,"holidays":0,"pausedDays":0,"sessionsPerWeek":3,"target":3,"shortfall":3,"outcome":"missed","warmUp":true},"streakBefore":0,"streakAfter":0,"topPlace":null,"tips":["That was your warm-up week. This is your first full one, so train early in it.","Invite a partner. They see your check-ins, and can excuse a day when life gets in the way."]}');
INSERT INTO "wraps" VALUES ('0c9c73dd-cb0a-4b17-b387-0a373fa4e034', '2027-01-04', '{"week":{"id":"2027-W01","monday":"2027-01-04","days":[{"date":"2027-01-04","state":"done"},{"date":"2027-01-05","state":"rest"},{"date":"2027-01-06","state":"done"},{"date":"2027-01-07","state":"rest"},{"date":"2027-01-08","state":"excused"},{"date":"2027-01-09","state":"rest"},{"date":"2027-01-10","state":"rest"}],"sessions":2,"excused":1,"holidays":0,"pausedDays":0,"sessionsPerWeek":3,"target":3,"shortfall":0,"outcome":"qualified","warmUp":true},"streakBefore":0,"streakAfter":1,"topPlace":{"name":"Iron Works","sessions":2},"tips":["A skip covered a day. Training early in the week leaves room for surprises later.","Meet your next target to make it 2 weeks in a row."]}');
INSERT INTO "wraps" VALUES ('c59d6260-1e74-4ea0-a508-dcef973ffda7', '2027-01-04', '{"week":{"id":"2027-W01","monday":"2027-01-04","days":[{"date":"2027-01-04","state":"done"},{"date":"2027-01-05","state":"rest"},{"date":"2027-01-06","state":"missed"},{"date":"2027-01-07","state":"rest"},{"date":"2027-01-08","state":"missed"},{"date":"2027-01-09","state":"rest"},{"date":"2027-01-10","state":"rest"}],"sessions":1,"excused":0,"holidays":0,"pausedDays":0,"sessionsPerWeek":3,"target":3,"shortfall":2,"outcome":"missed","warmUp":true},"streakBefore":0,"streakAfter":0,"topPlace":null,"tips":["That was your warm-up week. This is your first full one, so train early in it.","You missed Wednesday. If that day is often hard, swap it for another in your routine."]}');

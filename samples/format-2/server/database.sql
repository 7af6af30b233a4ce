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
  "readSeq" integer not null, "revision" integer not null default 0,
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
  "fromBrowser" integer not null
, "caption" text, "placeVersion" bigint, "visit" integer);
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
CREATE TABLE "heldDays" (
  "userId" text not null references "users" on delete cascade,
  "date" text not null,
  primary key ("userId", "date")
);
CREATE TABLE "holidays" (
  "id" text primary key,
  "userId" text not null references "users" on delete cascade,
  "start" text not null,
  "end" text not null
, "untold" integer not null default 0);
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
, "groupId" text references "groups" on delete cascade, "madeAccountAtMs" bigint);
CREATE TABLE "jobs" (
  "kind" text not null,
  "subject" text not null,
  "dueAtMs" bigint not null,
  primary key ("subject", "kind")
);
CREATE TABLE "keptRows" (
  "groupId" text not null references "groups" on delete cascade,
  "monday" text not null,
  "userId" text references "users" on delete cascade,
  "joinedSeq" integer not null,
  "joinedOn" text not null,
  "figures" text,
  unique ("groupId", "monday", "userId")
);
CREATE TABLE "mailQueue" (
  "userId" text not null references "users" on delete cascade,
  "key" text not null,
  "topic" text not null,
  "aboutUserId" text references "users" on delete cascade,
  "dueAtMs" bigint not null,
  primary key ("userId", "key")
);
CREATE TABLE "mailboxes" (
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
CREATE TABLE "nudges" (
  "userId" text not null references "users" on delete cascade,
  "partnerId" text not null references "users" on delete cascade,
  "date" text not null,
  primary key ("userId", "partnerId")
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
  "createdAtMs" bigint not null, "groupId" text references "groups" on delete cascade,
  primary key ("fromId", "toId")
);
CREATE TABLE "partners" (
  "userId" text not null references "users" on delete cascade,
  "partnerId" text not null references "users" on delete cascade,
  "chatId" text not null references "chats" on delete cascade,
  "createdAtMs" bigint not null, "toldAway" integer not null default 0, "toldPaused" integer not null default 0,
  primary key ("userId", "partnerId")
);
CREATE TABLE "pastCompanions" (
  "userId" text not null references "users" on delete cascade,
  "otherId" text not null references "users" on delete cascade,
  "displayName" text not null,
  "partedAtMs" bigint not null,
  primary key ("userId", "otherId")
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
CREATE TABLE "profilePhotos" (
  "userId" text primary key references "users" on delete cascade,
  "photoKey" text not null unique
);
CREATE TABLE "questions" (
  "messageId" text not null references "messages" on delete cascade,
  "userId" text not null references "users" on delete cascade,
  "changeSeq" integer not null,
  primary key ("messageId", "userId")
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
, "usedAtMs" bigint);
CREATE TABLE "signInCodes" (
  "longHash" text primary key,
  "shortHash" text,
  "email" text not null,
  "issuedAtMs" bigint not null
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
, "wasApproved" integer not null default 0);
CREATE TABLE "tickets" (
  "id" text primary key,
  "userId" text not null references "users" on delete cascade,
  "aboutUserId" text references "users" on delete cascade,
  "text" text not null,
  "diagnostics" text not null,
  "createdAtMs" bigint not null
, "photo" text, "aboutDeletedUser" integer not null default 0);
CREATE TABLE "uploads" (
  "photoKey" text primary key,
  "userId" text not null references "users" on delete cascade,
  "uploadedAtMs" bigint not null
);
CREATE TABLE "uptimes" (
  "fromMs" bigint primary key,
  "untilMs" bigint not null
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
, "phoneHash" text, "changeCount" integer not null default 0);
CREATE TABLE "wraps" (
  "userId" text not null references "users" on delete cascade,
  "monday" text not null,
  "wrap" text not null,
  primary key ("userId", "monday")
);
CREATE INDEX "appleGrantsByUser" on "appleGrants" ("userId");
CREATE INDEX "blocksByBlocked" on "blocks" ("blockedId");
CREATE INDEX "chatMembersByUser" on "chatMembers" ("userId", "chatId");
CREATE INDEX "checkInsByPlace" on "checkIns" ("userId", "placeId", "placeVersion", "date");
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
CREATE INDEX "keptRowsByUser" on "keptRows" ("userId");
CREATE INDEX "mailQueueByAbout" on "mailQueue" ("aboutUserId");
CREATE INDEX "mailQueueInOrder" on "mailQueue" ("dueAtMs");
CREATE INDEX "messagesByChange" on "messages" ("chatId", "changeSeq");
CREATE INDEX "messagesBySender" on "messages" ("senderId");
CREATE INDEX "messagesBySubject" on "messages" ("subjectId", "chatId") where "subjectId" is not null;
CREATE UNIQUE INDEX "messagesInOrder" on "messages" ("chatId", "seq");
CREATE INDEX "notificationsByAbout" on "notifications" ("aboutUserId");
CREATE INDEX "notificationsInOrder" on "notifications" ("userId", "position");
CREATE INDEX "notificationsUnread" on "notifications" ("userId") where "read" = 0;
CREATE INDEX "nudgesByPartner" on "nudges" ("partnerId");
CREATE UNIQUE INDEX "oneCountedCheckInADay" on "checkIns" ("userId", "date") where "verdict" = 'counted';
CREATE INDEX "partnerRequestsByGroup" on "partnerRequests" ("groupId");
CREATE INDEX "partnerRequestsReceived" on "partnerRequests" ("toId");
CREATE INDEX "partnersByChat" on "partners" ("chatId");
CREATE INDEX "partnersByPartner" on "partners" ("partnerId");
CREATE INDEX "pastCompanionsByOther" on "pastCompanions" ("otherId");
CREATE INDEX "placesByUser" on "places" ("userId");
CREATE INDEX "questionsByUser" on "questions" ("userId");
CREATE INDEX "reactionsByUser" on "reactions" ("userId");
CREATE INDEX "sessionsByUse" on "sessions" ("usedAtMs");
CREATE INDEX "sessionsByUser" on "sessions" ("userId");
CREATE INDEX "signInCodesByEmail" on "signInCodes" ("email");
CREATE INDEX "skipRequestsByChat" on "skipRequests" ("chatId");
CREATE INDEX "skipRequestsByDate" on "skipRequests" ("userId", "date");
CREATE INDEX "skipRequestsReceived" on "skipRequests" ("partnerId", "position");
CREATE INDEX "skipRequestsSent" on "skipRequests" ("userId", "position");
CREATE INDEX "ticketsByAbout" on "tickets" ("aboutUserId");
CREATE INDEX "ticketsByUser" on "tickets" ("userId");
CREATE INDEX "uploadsByUser" on "uploads" ("userId");
CREATE INDEX "usersByPhone" on "users" ("phoneHash") where "phoneHash" is not null;
CREATE INDEX "winsByGroup" on "finalRows" ("groupId", "userId") where "winId" is not null;
INSERT INTO "appleGrants" VALUES ('99c6891f-7736-4da0-a23b-02afa0f0ee08', '174ac239-2214-4b15-919d-0c29f86b7784', 'app.fitnessaccountability', 'token', 'fccf1df0-8ec5-4fc2-bdba-0f4017f45652');
INSERT INTO "attempts" VALUES ('7suCyJmT6RkH0CWR3SxAyVWoCXgwfepIcfE7UFUyIgI', 1, 1799758800000);
INSERT INTO "attempts" VALUES ('Za6twzr7oPglcuG_ZtgPcEHli4j6vH9P8XkHNHH1DUo', 0, 1799758800000);
INSERT INTO "attempts" VALUES ('--jlQ0rMWqIWELsfk4vY0EMpVDIHsT7wJ5WzmPEQV_U', 1, 1799798400000);
INSERT INTO "attempts" VALUES ('JD9HAz9S1IZUa89f0MvGE3_NldzREL495djWEhgFPG8', 20, 1799798400000);
INSERT INTO "attempts" VALUES ('Y6798rg23GB3WELbSCm91Fk_l879Vws6I8p7D8WlitM', 20, 1799798400000);
INSERT INTO "attempts" VALUES ('gX431NmlgQOB7eJze0bjkVRq0Q2a-e9MhzRRlybKbTU', 20, 1799798400000);
INSERT INTO "attempts" VALUES ('XlTyIz7xobgFTv1FoXMbaoxG4YqGOh4eu2QbOPbSfPs', 4, 1799798400000);
INSERT INTO "attempts" VALUES ('i3OKeEMZtJ45w9cEGNMcsWdt0ZUcxtGqBCP45LEQ3d4', 2, 1799798400000);
INSERT INTO "attempts" VALUES ('eXYcGHAZYnUAJGqgnwwVz0shMOK4gNggiAjea9emly4', 1, 1799798400000);
INSERT INTO "attempts" VALUES ('wwIZ8Qo6u5e5m9YM_WRZD-ARl6I1UGhHx4AZJ0V19K8', 1, 1799798400000);
INSERT INTO "attempts" VALUES ('qvNC3Oq8zB-I0rrNzGcxrj3hYrKIJwbiT1Kv-XxvDdk', 1, 1799798400000);
INSERT INTO "attempts" VALUES ('7mMyif0gRPnfTJ36dS_4yr83_LBJYI58iWZ5eAkgtRA', 1, 1799798400000);
INSERT INTO "attempts" VALUES ('oi8xMXMJIyaYS4-OUINWfLlckTPunA8i1Eoz62SZrTo', 1, 1799758800000);
INSERT INTO "attempts" VALUES ('N5jOhfMPkoe7fIL8ChtTwnJjdhqYZrTThg__o0-2qC8', 1, 1799758800000);
INSERT INTO "attempts" VALUES ('2MhY1fdHg22wdJGrdarIkar6xejcERnfrfGD_c0zcPU', 1, 1799798400000);
INSERT INTO "attempts" VALUES ('z_mxP1136VNIXgEv-g6OiOqX57pljbSHACicK6gbcjU', 2, 1799798400000);
INSERT INTO "attempts" VALUES ('ZmFd6jieIlHlnFmhOyZo6sCtCLiDMw-ouKjaDXm58mc', 1, 1799798400000);
INSERT INTO "attempts" VALUES ('D9nM2XJ6Eu9YkCb_bT8gtoHOkKZ1wUnNTPdWamLeSPE', 1, 1799758800000);
INSERT INTO "attempts" VALUES ('QCT7KLMaqRkolg1VpGbMKvTdDu8cehXOmtuaUlU0AXA', 1, 1799758800000);
INSERT INTO "attempts" VALUES ('EjnByOdLEas2QyZYc6xHQJdM70LUOpLCxqdsuNr5b7I', 1, 1799758800000);
INSERT INTO "attempts" VALUES ('8LZMsf0opFra0WiK901uqbwbQoDKRDmJIe87cgK10s0', 0, 1799798400000);
INSERT INTO "attempts" VALUES ('AV2EKI4--2oJSYn-a2yWVY2RQRm6r_W7dZQbsoA6CHw', 0, 1799798400000);
INSERT INTO "blocks" VALUES ('363debeb-63fa-4735-a3f7-52717d388467', '174ac239-2214-4b15-919d-0c29f86b7784');
INSERT INTO "blocks" VALUES ('174ac239-2214-4b15-919d-0c29f86b7784', '363debeb-63fa-4735-a3f7-52717d388467');
INSERT INTO "challenges" VALUES ('2027-01-11', 10);
INSERT INTO "chatMembers" VALUES ('1c1289cf-ae37-4c0c-88d8-79424166a664', '5236f4a3-4b06-4959-ae95-7fa2dde9a1fe', 1, '2026-12-28', 1, 1);
INSERT INTO "chatMembers" VALUES ('1c1289cf-ae37-4c0c-88d8-79424166a664', 'a77f52ec-bc13-470b-a164-7a67caf99cd8', 3, '2026-12-28', 3, 1);
INSERT INTO "chatMembers" VALUES ('1c1289cf-ae37-4c0c-88d8-79424166a664', '74a7761f-add6-43b4-a8ce-2c7f9c7e9589', 5, '2026-12-28', 5, 1);
INSERT INTO "chatMembers" VALUES ('d84a5811-1660-4fc2-9689-de63fddb75ff', '5236f4a3-4b06-4959-ae95-7fa2dde9a1fe', 1, '2026-12-28', 1, 1);
INSERT INTO "chatMembers" VALUES ('d84a5811-1660-4fc2-9689-de63fddb75ff', 'a77f52ec-bc13-470b-a164-7a67caf99cd8', 2, '2026-12-28', 2, 1);
INSERT INTO "chatMembers" VALUES ('1c1289cf-ae37-4c0c-88d8-79424166a664', '6e8f13f2-7135-47c5-9ccd-6bf9052ee3d8', 9, '2026-12-28', 9, 1);
INSERT INTO "chatMembers" VALUES ('f3870145-d348-43b6-8be4-edb8cb71c7cb', '174ac239-2214-4b15-919d-0c29f86b7784', 1, '2027-01-04', 1, 2);
INSERT INTO "chatMembers" VALUES ('f3870145-d348-43b6-8be4-edb8cb71c7cb', '98ed1ce2-0465-4525-aaeb-c8e8a33f805e', 3, '2027-01-04', 3, 0);
INSERT INTO "chatMembers" VALUES ('f3870145-d348-43b6-8be4-edb8cb71c7cb', '363debeb-63fa-4735-a3f7-52717d388467', 5, '2027-01-04', 5, 2);
INSERT INTO "chatMembers" VALUES ('92a56c5a-5d1a-41a5-b625-fd25880e0010', '174ac239-2214-4b15-919d-0c29f86b7784', 1, '2027-01-04', 1, 1);
INSERT INTO "chatMembers" VALUES ('92a56c5a-5d1a-41a5-b625-fd25880e0010', '98ed1ce2-0465-4525-aaeb-c8e8a33f805e', 2, '2027-01-04', 2, 0);
INSERT INTO "chatMembers" VALUES ('df59c7e0-0621-4691-a9d8-6995c6574473', '808efb02-5fb3-4cd7-92ab-6985bea64cd4', 1, '2027-01-08', 1, 0);
INSERT INTO "chatMembers" VALUES ('6860879a-7832-470f-9a9b-95a17b912b06', '808efb02-5fb3-4cd7-92ab-6985bea64cd4', 1, '2027-01-12', 1, 0);
INSERT INTO "chatMembers" VALUES ('ff5b947b-f37d-4422-b8c1-856a509c756d', '174ac239-2214-4b15-919d-0c29f86b7784', 1, '2027-01-12', 1, 1);
INSERT INTO "chats" VALUES ('1c1289cf-ae37-4c0c-88d8-79424166a664', 21, 19);
INSERT INTO "chats" VALUES ('d84a5811-1660-4fc2-9689-de63fddb75ff', 16, 0);
INSERT INTO "chats" VALUES ('f3870145-d348-43b6-8be4-edb8cb71c7cb', 21, 0);
INSERT INTO "chats" VALUES ('92a56c5a-5d1a-41a5-b625-fd25880e0010', 17, 0);
INSERT INTO "chats" VALUES ('df59c7e0-0621-4691-a9d8-6995c6574473', 8, 7);
INSERT INTO "chats" VALUES ('6860879a-7832-470f-9a9b-95a17b912b06', 6, 0);
INSERT INTO "chats" VALUES ('ff5b947b-f37d-4422-b8c1-856a509c756d', 2, 0);
INSERT INTO "checkInTallies" VALUES ('2027-01-01', '5', 1);
INSERT INTO "checkInTallies" VALUES ('2027-01-02', 'a', 0);
INSERT INTO "checkInTallies" VALUES ('2027-01-02', '7', 1);
INSERT INTO "checkInTallies" VALUES ('2027-01-04', '3', 1);
INSERT INTO "checkInTallies" VALUES ('2027-01-04', '9', 1);
INSERT INTO "checkInTallies" VALUES ('2027-01-04', '1', 1);
INSERT INTO "checkInTallies" VALUES ('2027-01-06', '9', 1);
INSERT INTO "checkInTallies" VALUES ('2027-01-06', '1', 1);
INSERT INTO "checkInTallies" VALUES ('2027-01-08', '1', 1);
INSERT INTO "checkIns" VALUES ('9fec6d64-769d-421a-9311-c08868d93edb', '5236f4a3-4b06-4959-ae95-7fa2dde9a1fe', 'd0cbd5b2-b156-4942-9146-927896526a18', 52.52, 13.405, 10.0, NULL, 'Unknown place', '2027-01-01', '23:58', 'UTC', 1798847880000, 1798847880000, 'counted', 'counted', 0, NULL, NULL, NULL);
INSERT INTO "checkIns" VALUES ('7ea2c8a5-9de3-40b9-a64e-fe58316c8e64', '5236f4a3-4b06-4959-ae95-7fa2dde9a1fe', '61fb2fb3-47da-4737-b554-3d31e9caa39f', 52.52, 13.405, 10.0, NULL, 'Unknown place', '2027-01-02', '00:01', 'UTC', 1798848060000, 1798848060000, 'same-visit', 'same-visit', 0, NULL, NULL, NULL);
INSERT INTO "checkIns" VALUES ('675a5e0b-741b-471d-b5da-abfbeee947bb', 'a77f52ec-bc13-470b-a164-7a67caf99cd8', NULL, 52.52, 13.405, 10.0, NULL, 'Unknown place', '2027-01-02', '00:01', 'UTC', 1798848060000, 1798848060000, 'withdrawn', 'counted', 0, NULL, NULL, NULL);
INSERT INTO "checkIns" VALUES ('51a7e574-92f1-40e8-a4eb-f5030c970425', '74a7761f-add6-43b4-a8ce-2c7f9c7e9589', '7c3800a1-d917-4328-a71b-a58111d1cb96', 52.52, 13.405, 10.0, NULL, 'Unknown place', '2027-01-02', '00:01', 'UTC', 1798848060000, 1798848060000, 'counted', 'counted', 0, NULL, NULL, NULL);
INSERT INTO "checkIns" VALUES ('cb2787f4-dacc-4410-94ae-c498fed8879d', '363debeb-63fa-4735-a3f7-52717d388467', '2a4a394f-d443-4514-900c-bf5e9befdb9d', 52.52, 13.405, 10.0, NULL, 'Unknown place', '2027-01-04', '12:00', 'UTC', 1799064000000, 1799064000000, 'counted', 'counted', 0, NULL, NULL, NULL);
INSERT INTO "checkIns" VALUES ('9f05e4ee-b329-439d-869e-3264dd3dc4fd', '98ed1ce2-0465-4525-aaeb-c8e8a33f805e', '6c91f212-24c8-43c3-913e-a6d32da1bb78', 52.52, 13.405, 10.0, 'e1016838-21b6-45f1-a255-d78c91f2ed0c', 'Iron Works', '2027-01-04', '13:00', 'UTC', 1799067600000, 1799067600000, 'counted', 'counted', 0, NULL, 1799064000000, 1);
INSERT INTO "checkIns" VALUES ('373ede55-b93d-4ca8-a214-5ed4e25e1a49', '174ac239-2214-4b15-919d-0c29f86b7784', '449f7d75-9bdc-4927-8d05-8b43786c1ac4', 48.135791, 11.246813, 10.0, 'be36aacb-6009-48d4-bc46-912f2047361b', 'Marzipan Gym', '2027-01-04', '13:00', 'UTC', 1799067600000, 1799067600000, 'counted', 'counted', 0, 'Marzipan', 1799064000000, 1);
INSERT INTO "checkIns" VALUES ('affa6df4-c767-42f4-a024-d49123586748', '98ed1ce2-0465-4525-aaeb-c8e8a33f805e', '7b2914b8-a8fe-4a8c-bf34-65df45d54b03', 52.52, 13.405, 10.0, 'e1016838-21b6-45f1-a255-d78c91f2ed0c', 'Iron Works', '2027-01-06', '13:00', 'UTC', 1799240400000, 1799240400000, 'counted', 'counted', 0, NULL, 1799064000000, 2);
INSERT INTO "checkIns" VALUES ('b9677a38-3cc8-47b5-ac57-98a052d1a746', '174ac239-2214-4b15-919d-0c29f86b7784', 'ad98d882-d1e7-4049-ae22-ab1a24005146', 48.135791, 11.246813, 10.0, 'be36aacb-6009-48d4-bc46-912f2047361b', 'Marzipan Gym', '2027-01-06', '13:00', 'UTC', 1799240400000, 1799240400000, 'counted', 'counted', 0, 'Marzipan', 1799064000000, 2);
INSERT INTO "checkIns" VALUES ('f115a2b6-3185-4549-a520-79e8a0b65579', '174ac239-2214-4b15-919d-0c29f86b7784', '5ff06bb9-8807-40a2-af25-33e3093b8104', 48.135791, 11.246813, 10.0, 'be36aacb-6009-48d4-bc46-912f2047361b', 'Marzipan Gym', '2027-01-08', '13:00', 'UTC', 1799413200000, 1799413200000, 'counted', 'counted', 0, 'Marzipan', 1799064000000, 3);
INSERT INTO "contactHashes" VALUES ('808efb02-5fb3-4cd7-92ab-6985bea64cd4', 'EIeBPkX9Hpoklpfl5ik_8I9oPXu_2qkJl0UNN9OvNlg');
INSERT INTO "contactHashes" VALUES ('808efb02-5fb3-4cd7-92ab-6985bea64cd4', 'T2K05f1YI9mb_TXWIV8_7Ql5HGR3I4vV4S5uUKKtsWM');
INSERT INTO "contactHashes" VALUES ('174ac239-2214-4b15-919d-0c29f86b7784', 'EdStfWFgaIRMOj6oS3XTkJY2WOmYsZJcOmjsj5BefpI');
INSERT INTO "contactHashes" VALUES ('174ac239-2214-4b15-919d-0c29f86b7784', 'Krh3yf2V8BXLGZYma_M27aJysdsKH2Vxx9kfrhX-npo');
INSERT INTO "finalRows" VALUES ('4bbc5c2d-aea3-4037-a387-f1ff7397b545', '2026-12-28', 0, '5236f4a3-4b06-4959-ae95-7fa2dde9a1fe', '591bc278-1687-48e9-88d7-76efe5af88de', '{"marks":{"questioned":0,"photosRemoved":0,"atNewPlace":0,"unregistered":1},"rank":1,"checkIns":1,"lastCapturedAtMs":1798847880000,"lostTieBy":null,"days":["missed","rest","missed","rest","done","rest","rest"],"target":3,"streak":0,"absence":null}');
INSERT INTO "finalRows" VALUES ('4bbc5c2d-aea3-4037-a387-f1ff7397b545', '2026-12-28', 1, '74a7761f-add6-43b4-a8ce-2c7f9c7e9589', NULL, '{"marks":{"questioned":0,"photosRemoved":0,"atNewPlace":0,"unregistered":1},"rank":2,"checkIns":1,"lastCapturedAtMs":1798848060000,"lostTieBy":"earlier-check-in","days":["missed","rest","missed","rest","missed","done","rest"],"target":3,"streak":0,"absence":null}');
INSERT INTO "finalRows" VALUES ('4bbc5c2d-aea3-4037-a387-f1ff7397b545', '2026-12-28', 2, 'a77f52ec-bc13-470b-a164-7a67caf99cd8', NULL, '{"rank":null,"checkIns":0,"lastCapturedAtMs":null,"lostTieBy":null,"days":["missed","rest","missed","rest","missed","paused","holiday"],"target":2,"streak":0,"absence":"away"}');
INSERT INTO "finalRows" VALUES ('4bbc5c2d-aea3-4037-a387-f1ff7397b545', '2026-12-28', 3, '6e8f13f2-7135-47c5-9ccd-6bf9052ee3d8', NULL, '{"rank":null,"checkIns":0,"lastCapturedAtMs":null,"lostTieBy":null,"days":["rest","rest","rest","rest","rest","rest","rest"],"target":0,"streak":0,"absence":null}');
INSERT INTO "finalRows" VALUES ('87fca9a7-c562-4db2-b4ff-1aec3e139696', '2027-01-04', 0, '174ac239-2214-4b15-919d-0c29f86b7784', 'a933d4e0-4312-4dda-bfc0-8d0a740a3072', '{"marks":{"questioned":0,"photosRemoved":0,"atNewPlace":3,"unregistered":0},"rank":1,"checkIns":3,"lastCapturedAtMs":1799413200000,"lostTieBy":null,"days":["done","rest","done","rest","done","excused","rest"],"target":3,"streak":1,"absence":null}');
INSERT INTO "finalRows" VALUES ('87fca9a7-c562-4db2-b4ff-1aec3e139696', '2027-01-04', 1, '808efb02-5fb3-4cd7-92ab-6985bea64cd4', NULL, '{"rank":null,"checkIns":0,"lastCapturedAtMs":null,"lostTieBy":null,"days":["missed","rest","missed","rest","missed","rest","rest"],"target":3,"streak":0,"absence":null}');
INSERT INTO "finalRows" VALUES ('87fca9a7-c562-4db2-b4ff-1aec3e139696', '2027-01-04', 2, NULL, NULL, '{"rank":null,"checkIns":0,"lastCapturedAtMs":null,"lostTieBy":null,"days":["rest","rest","rest","rest","missed","rest","rest"],"target":3,"streak":0,"absence":null}');
INSERT INTO "finalRows" VALUES ('4bbc5c2d-aea3-4037-a387-f1ff7397b545', '2027-01-04', 0, '5236f4a3-4b06-4959-ae95-7fa2dde9a1fe', NULL, '{"rank":null,"checkIns":0,"lastCapturedAtMs":null,"lostTieBy":null,"days":["missed","rest","missed","rest","missed","rest","rest"],"target":3,"streak":0,"absence":null}');
INSERT INTO "finalRows" VALUES ('4bbc5c2d-aea3-4037-a387-f1ff7397b545', '2027-01-04', 1, 'a77f52ec-bc13-470b-a164-7a67caf99cd8', NULL, '{"rank":null,"checkIns":0,"lastCapturedAtMs":null,"lostTieBy":null,"days":["paused","paused","paused","paused","paused","paused","paused"],"target":3,"streak":0,"absence":"paused"}');
INSERT INTO "finalRows" VALUES ('4bbc5c2d-aea3-4037-a387-f1ff7397b545', '2027-01-04', 2, '74a7761f-add6-43b4-a8ce-2c7f9c7e9589', NULL, '{"rank":null,"checkIns":0,"lastCapturedAtMs":null,"lostTieBy":null,"days":["missed","rest","missed","rest","missed","rest","rest"],"target":3,"streak":0,"absence":null}');
INSERT INTO "finalRows" VALUES ('4bbc5c2d-aea3-4037-a387-f1ff7397b545', '2027-01-04', 3, '6e8f13f2-7135-47c5-9ccd-6bf9052ee3d8', NULL, '{"rank":null,"checkIns":0,"lastCapturedAtMs":null,"lostTieBy":null,"days":["rest","rest","rest","rest","rest","rest","rest"],"target":0,"streak":0,"absence":null}');
INSERT INTO "finalRows" VALUES ('05a50239-6abb-4dae-b543-6735790f1b16', '2027-01-04', 0, '174ac239-2214-4b15-919d-0c29f86b7784', '27eb78b1-4f7b-48ba-bf30-a53a01f59c85', '{"marks":{"questioned":3,"photosRemoved":0,"atNewPlace":3,"unregistered":0},"rank":1,"checkIns":3,"lastCapturedAtMs":1799413200000,"lostTieBy":null,"days":["done","rest","done","rest","done","excused","rest"],"target":3,"streak":1,"absence":null}');
INSERT INTO "finalRows" VALUES ('05a50239-6abb-4dae-b543-6735790f1b16', '2027-01-04', 1, '98ed1ce2-0465-4525-aaeb-c8e8a33f805e', NULL, '{"marks":{"questioned":0,"photosRemoved":0,"atNewPlace":2,"unregistered":0},"rank":2,"checkIns":2,"lastCapturedAtMs":1799240400000,"lostTieBy":null,"days":["done","rest","done","rest","excused","rest","rest"],"target":3,"streak":1,"absence":null}');
INSERT INTO "finalRows" VALUES ('05a50239-6abb-4dae-b543-6735790f1b16', '2027-01-04', 2, '363debeb-63fa-4735-a3f7-52717d388467', NULL, '{"marks":{"questioned":1,"photosRemoved":0,"atNewPlace":0,"unregistered":1},"rank":3,"checkIns":1,"lastCapturedAtMs":1799064000000,"lostTieBy":null,"days":["done","rest","missed","rest","missed","rest","rest"],"target":3,"streak":0,"absence":null}');
INSERT INTO "groups" VALUES ('4bbc5c2d-aea3-4037-a387-f1ff7397b545', 'Night Owls', '3PWGXA', 'a77f52ec-bc13-470b-a164-7a67caf99cd8', '1c1289cf-ae37-4c0c-88d8-79424166a664', '2026-12-28', '2027-01-11');
INSERT INTO "groups" VALUES ('05a50239-6abb-4dae-b543-6735790f1b16', 'Dawn Patrol', 'KJMN3D', '174ac239-2214-4b15-919d-0c29f86b7784', 'f3870145-d348-43b6-8be4-edb8cb71c7cb', '2027-01-04', '2027-01-11');
INSERT INTO "groups" VALUES ('87fca9a7-c562-4db2-b4ff-1aec3e139696', 'Dawn Patrol', '6KWDYT', '808efb02-5fb3-4cd7-92ab-6985bea64cd4', 'df59c7e0-0621-4691-a9d8-6995c6574473', '2027-01-04', '2027-01-11');
INSERT INTO "groups" VALUES ('fc1e4bde-4c7f-44c7-8f8d-aed28674c4a6', 'Dawn Patrol', '4MAXRP', '808efb02-5fb3-4cd7-92ab-6985bea64cd4', '6860879a-7832-470f-9a9b-95a17b912b06', '2027-01-11', '2027-01-11');
INSERT INTO "groups" VALUES ('0ecbf543-9431-45ab-b688-c08bb3076ab8', 'Dawn Patrol', 'RGRJK4', '174ac239-2214-4b15-919d-0c29f86b7784', 'ff5b947b-f37d-4422-b8c1-856a509c756d', '2027-01-11', '2027-01-11');
INSERT INTO "heldDays" VALUES ('174ac239-2214-4b15-919d-0c29f86b7784', '2027-01-10');
INSERT INTO "holidays" VALUES ('bf97b685-5344-497a-a9e9-95c0ce4f8198', 'a77f52ec-bc13-470b-a164-7a67caf99cd8', '2027-01-03', '2027-01-03', 0);
INSERT INTO "holidays" VALUES ('45e69342-d301-4842-9f1b-02b0b5acfb07', '5236f4a3-4b06-4959-ae95-7fa2dde9a1fe', '2027-01-11', '2027-01-14', 0);
INSERT INTO "holidays" VALUES ('ec9cb0c4-811f-4cd9-91b8-8b42417deb0a', '174ac239-2214-4b15-919d-0c29f86b7784', '2027-02-01', '2027-02-05', 1);
INSERT INTO "identities" VALUES ('google', 'invited-friend', '6e8f13f2-7135-47c5-9ccd-6bf9052ee3d8');
INSERT INTO "identities" VALUES ('apple', 'provider-subject-of-ada', '174ac239-2214-4b15-919d-0c29f86b7784');
INSERT INTO "identities" VALUES ('google', 'provider-subject-of-ada', '174ac239-2214-4b15-919d-0c29f86b7784');
INSERT INTO "inviteBars" VALUES ('0dPXqqKIAngZPduTnV_ZEJudi7S8ksJM4n0tVnqFgtw', '174ac239-2214-4b15-919d-0c29f86b7784');
INSERT INTO "inviteBars" VALUES ('aFvWgHvRfnfP_rOxqvgnR7a55u_RFoZC3fSAAOE1rQw', '808efb02-5fb3-4cd7-92ab-6985bea64cd4');
INSERT INTO "invites" VALUES ('TBOLzjMsr8HSITsK-GgznFbxeDRLEqO6iU0YZoG0Zjo', '5236f4a3-4b06-4959-ae95-7fa2dde9a1fe', 1799668800000, 'a77f52ec-bc13-470b-a164-7a67caf99cd8', 'd84a5811-1660-4fc2-9689-de63fddb75ff', NULL, NULL);
INSERT INTO "invites" VALUES ('nVRJfpGawzVNnaLYPSofbeFPYL0HFBWQK3Ow7Uerj4I', '5236f4a3-4b06-4959-ae95-7fa2dde9a1fe', 1799668800000, '6e8f13f2-7135-47c5-9ccd-6bf9052ee3d8', '1c1289cf-ae37-4c0c-88d8-79424166a664', '4bbc5c2d-aea3-4037-a387-f1ff7397b545', 1798459200000);
INSERT INTO "invites" VALUES ('z1h2-qlcJC5jyT2OoADBCYHa4Uhps9GcvDF5t9rjZBc', '174ac239-2214-4b15-919d-0c29f86b7784', 1800273600000, '98ed1ce2-0465-4525-aaeb-c8e8a33f805e', '92a56c5a-5d1a-41a5-b625-fd25880e0010', NULL, NULL);
INSERT INTO "invites" VALUES ('aFvWgHvRfnfP_rOxqvgnR7a55u_RFoZC3fSAAOE1rQw', '174ac239-2214-4b15-919d-0c29f86b7784', 1800964800000, NULL, NULL, NULL, NULL);
INSERT INTO "invites" VALUES ('0dPXqqKIAngZPduTnV_ZEJudi7S8ksJM4n0tVnqFgtw', '808efb02-5fb3-4cd7-92ab-6985bea64cd4', 1800964800000, NULL, NULL, NULL, NULL);
INSERT INTO "invites" VALUES ('kPBwlBy4M_ngVxxFVGaYNv9ife0UEV4oW2GQRgwRops', '174ac239-2214-4b15-919d-0c29f86b7784', 1800964800000, NULL, NULL, NULL, NULL);
INSERT INTO "invites" VALUES ('zJD5TSfCKmIwCClCgoChnPUJ-Nmy5JBG1Qu1GhIsDDg', '174ac239-2214-4b15-919d-0c29f86b7784', 1800964800000, NULL, NULL, '05a50239-6abb-4dae-b543-6735790f1b16', NULL);
INSERT INTO "jobs" VALUES ('sign-of-life', '', 1799755260000);
INSERT INTO "jobs" VALUES ('empty-write-ahead-log', '', 1799755260000);
INSERT INTO "jobs" VALUES ('sweep-uploads', '', 1799755260000);
INSERT INTO "jobs" VALUES ('forget-attempts', '', 1799758800000);
INSERT INTO "jobs" VALUES ('expire-logins', '', 1799758800000);
INSERT INTO "jobs" VALUES ('sweep-invites', '', 1799758800000);
INSERT INTO "jobs" VALUES ('reminder-mail', '5236f4a3-4b06-4959-ae95-7fa2dde9a1fe', 1799776800000);
INSERT INTO "jobs" VALUES ('daily-review', 'a77f52ec-bc13-470b-a164-7a67caf99cd8', 1799827200000);
INSERT INTO "jobs" VALUES ('daily-review', '5236f4a3-4b06-4959-ae95-7fa2dde9a1fe', 1799830800000);
INSERT INTO "jobs" VALUES ('daily-review', '74a7761f-add6-43b4-a8ce-2c7f9c7e9589', 1799830800000);
INSERT INTO "jobs" VALUES ('daily-review', '174ac239-2214-4b15-919d-0c29f86b7784', 1799755200000);
INSERT INTO "jobs" VALUES ('daily-review', '98ed1ce2-0465-4525-aaeb-c8e8a33f805e', 1799830800000);
INSERT INTO "jobs" VALUES ('daily-review', '363debeb-63fa-4735-a3f7-52717d388467', 1799830800000);
INSERT INTO "jobs" VALUES ('daily-review', '808efb02-5fb3-4cd7-92ab-6985bea64cd4', 1799755200000);
INSERT INTO "jobs" VALUES ('absence-lines', '5236f4a3-4b06-4959-ae95-7fa2dde9a1fe', 1799971200000);
INSERT INTO "jobs" VALUES ('finalise-weeks', '87fca9a7-c562-4db2-b4ff-1aec3e139696', 1800252000000);
INSERT INTO "jobs" VALUES ('finalise-weeks', '4bbc5c2d-aea3-4037-a387-f1ff7397b545', 1800252000000);
INSERT INTO "jobs" VALUES ('finalise-weeks', '05a50239-6abb-4dae-b543-6735790f1b16', 1800252000000);
INSERT INTO "jobs" VALUES ('weekly-review', 'a77f52ec-bc13-470b-a164-7a67caf99cd8', 1800255600000);
INSERT INTO "jobs" VALUES ('weekly-review', '74a7761f-add6-43b4-a8ce-2c7f9c7e9589', 1800259200000);
INSERT INTO "jobs" VALUES ('weekly-review', '5236f4a3-4b06-4959-ae95-7fa2dde9a1fe', 1800259200000);
INSERT INTO "jobs" VALUES ('weekly-review', '174ac239-2214-4b15-919d-0c29f86b7784', 1800259200000);
INSERT INTO "jobs" VALUES ('weekly-review', '98ed1ce2-0465-4525-aaeb-c8e8a33f805e', 1800259200000);
INSERT INTO "jobs" VALUES ('weekly-review', '363debeb-63fa-4735-a3f7-52717d388467', 1800259200000);
INSERT INTO "jobs" VALUES ('weekly-review', '808efb02-5fb3-4cd7-92ab-6985bea64cd4', 1800259200000);
INSERT INTO "jobs" VALUES ('finalise-weeks', 'fc1e4bde-4c7f-44c7-8f8d-aed28674c4a6', 1799755200000);
INSERT INTO "jobs" VALUES ('finalise-weeks', '0ecbf543-9431-45ab-b688-c08bb3076ab8', 1799755200000);
INSERT INTO "jobs" VALUES ('skip-reminder', '7061f11f-0814-4b0c-a9a9-9766dfa35649', 1799874000000);
INSERT INTO "jobs" VALUES ('skip-expiry', '7061f11f-0814-4b0c-a9a9-9766dfa35649', 1799884800000);
INSERT INTO "jobs" VALUES ('skip-reminder', '38f5118a-a337-4a12-8c0b-bbccd3e2d9ee', 1799874000000);
INSERT INTO "jobs" VALUES ('skip-expiry', '38f5118a-a337-4a12-8c0b-bbccd3e2d9ee', 1799884800000);
INSERT INTO "jobs" VALUES ('skip-reminder', '25a3fb41-f9f3-46fd-ab2b-dfbe9c00abd7', 1800046800000);
INSERT INTO "jobs" VALUES ('skip-expiry', '25a3fb41-f9f3-46fd-ab2b-dfbe9c00abd7', 1800057600000);
INSERT INTO "jobs" VALUES ('skip-reminder', '97cb7714-b37b-468d-8a73-82403d1ad277', 1800046800000);
INSERT INTO "jobs" VALUES ('skip-expiry', '97cb7714-b37b-468d-8a73-82403d1ad277', 1800057600000);
INSERT INTO "jobs" VALUES ('absence-lines', '174ac239-2214-4b15-919d-0c29f86b7784', 1801440000000);
INSERT INTO "keptRows" VALUES ('87fca9a7-c562-4db2-b4ff-1aec3e139696', '2027-01-04', '174ac239-2214-4b15-919d-0c29f86b7784', 3, '2027-01-08', NULL);
INSERT INTO "keptRows" VALUES ('87fca9a7-c562-4db2-b4ff-1aec3e139696', '2027-01-04', NULL, 5, '2027-01-08', '{"rank":null,"checkIns":0,"lastCapturedAtMs":null,"lostTieBy":null,"days":["rest","rest","rest","rest","missed","rest","rest"],"target":3,"streak":0,"absence":null,"userId":null,"displayName":"Deleted user","avatarUrl":null}');
INSERT INTO "mailQueue" VALUES ('74a7761f-add6-43b4-a8ce-2c7f9c7e9589', 'at-risk:74a7761f-add6-43b4-a8ce-2c7f9c7e9589:2027-01-12', 'own-risk', '74a7761f-add6-43b4-a8ce-2c7f9c7e9589', 1799755320000);
INSERT INTO "mailQueue" VALUES ('174ac239-2214-4b15-919d-0c29f86b7784', 'at-risk:174ac239-2214-4b15-919d-0c29f86b7784:2027-01-12', 'own-risk', '174ac239-2214-4b15-919d-0c29f86b7784', 1799755320000);
INSERT INTO "mailQueue" VALUES ('98ed1ce2-0465-4525-aaeb-c8e8a33f805e', 'at-risk:174ac239-2214-4b15-919d-0c29f86b7784:2027-01-12', 'partner-risk', '174ac239-2214-4b15-919d-0c29f86b7784', 1799755320000);
INSERT INTO "mailQueue" VALUES ('98ed1ce2-0465-4525-aaeb-c8e8a33f805e', 'at-risk:98ed1ce2-0465-4525-aaeb-c8e8a33f805e:2027-01-12', 'own-risk', '98ed1ce2-0465-4525-aaeb-c8e8a33f805e', 1799755320000);
INSERT INTO "mailQueue" VALUES ('174ac239-2214-4b15-919d-0c29f86b7784', 'at-risk:98ed1ce2-0465-4525-aaeb-c8e8a33f805e:2027-01-12', 'partner-risk', '98ed1ce2-0465-4525-aaeb-c8e8a33f805e', 1799755320000);
INSERT INTO "mailQueue" VALUES ('363debeb-63fa-4735-a3f7-52717d388467', 'at-risk:363debeb-63fa-4735-a3f7-52717d388467:2027-01-12', 'own-risk', '363debeb-63fa-4735-a3f7-52717d388467', 1799755320000);
INSERT INTO "mailQueue" VALUES ('808efb02-5fb3-4cd7-92ab-6985bea64cd4', 'at-risk:808efb02-5fb3-4cd7-92ab-6985bea64cd4:2027-01-12', 'own-risk', '808efb02-5fb3-4cd7-92ab-6985bea64cd4', 1799755320000);
INSERT INTO "mailQueue" VALUES ('808efb02-5fb3-4cd7-92ab-6985bea64cd4', 'skip-requested:7061f11f-0814-4b0c-a9a9-9766dfa35649', 'skips', '174ac239-2214-4b15-919d-0c29f86b7784', 1799755320000);
INSERT INTO "mailQueue" VALUES ('174ac239-2214-4b15-919d-0c29f86b7784', 'skip-decided:7061f11f-0814-4b0c-a9a9-9766dfa35649', 'skips', '808efb02-5fb3-4cd7-92ab-6985bea64cd4', 1799755320000);
INSERT INTO "mailQueue" VALUES ('174ac239-2214-4b15-919d-0c29f86b7784', 'skip-requested:38f5118a-a337-4a12-8c0b-bbccd3e2d9ee', 'skips', '808efb02-5fb3-4cd7-92ab-6985bea64cd4', 1799755320000);
INSERT INTO "mailQueue" VALUES ('808efb02-5fb3-4cd7-92ab-6985bea64cd4', 'skip-decided:38f5118a-a337-4a12-8c0b-bbccd3e2d9ee', 'skips', '174ac239-2214-4b15-919d-0c29f86b7784', 1799755320000);
INSERT INTO "mailQueue" VALUES ('98ed1ce2-0465-4525-aaeb-c8e8a33f805e', 'skip-requested:25a3fb41-f9f3-46fd-ab2b-dfbe9c00abd7', 'skips', '174ac239-2214-4b15-919d-0c29f86b7784', 1799755320000);
INSERT INTO "mailQueue" VALUES ('174ac239-2214-4b15-919d-0c29f86b7784', 'skip-requested:97cb7714-b37b-468d-8a73-82403d1ad277', 'skips', '98ed1ce2-0465-4525-aaeb-c8e8a33f805e', 1799755320000);
INSERT INTO "mailQueue" VALUES ('98ed1ce2-0465-4525-aaeb-c8e8a33f805e', 'nudge:174ac239-2214-4b15-919d-0c29f86b7784:2027-01-12', 'nudges', '174ac239-2214-4b15-919d-0c29f86b7784', 1799755320000);
INSERT INTO "mailQueue" VALUES ('174ac239-2214-4b15-919d-0c29f86b7784', 'nudge:98ed1ce2-0465-4525-aaeb-c8e8a33f805e:2027-01-12', 'nudges', '98ed1ce2-0465-4525-aaeb-c8e8a33f805e', 1799755320000);
INSERT INTO "mailboxes" VALUES ('a77f52ec-bc13-470b-a164-7a67caf99cd8', 1799755200000, NULL, 0, NULL, '2026-12-29', '2027-01-01', NULL, 0, 0);
INSERT INTO "mailboxes" VALUES ('74a7761f-add6-43b4-a8ce-2c7f9c7e9589', 1798848060000, 'XBbIU7cbMTIXOj3ajriIg6SZ', 0, NULL, '2027-01-12', '2027-01-08', '2027-01-01', 0, 1);
INSERT INTO "mailboxes" VALUES ('5236f4a3-4b06-4959-ae95-7fa2dde9a1fe', 1799755200000, 'YVi4Z-PY2PBKKw_3EnvO8Pb7', 1, '2026-12-28', '2027-01-06', '2027-01-08', '2027-01-01', 1, 0);
INSERT INTO "mailboxes" VALUES ('6e8f13f2-7135-47c5-9ccd-6bf9052ee3d8', 1798459200000, NULL, 0, NULL, NULL, NULL, NULL, 0, 0);
INSERT INTO "mailboxes" VALUES ('174ac239-2214-4b15-919d-0c29f86b7784', 1799755200000, NULL, 0, NULL, '2027-01-12', NULL, NULL, 0, 0);
INSERT INTO "mailboxes" VALUES ('98ed1ce2-0465-4525-aaeb-c8e8a33f805e', 1799755200000, NULL, 0, NULL, '2027-01-12', NULL, NULL, 0, 0);
INSERT INTO "mailboxes" VALUES ('363debeb-63fa-4735-a3f7-52717d388467', 1799755200000, NULL, 0, NULL, '2027-01-12', NULL, NULL, 0, 0);
INSERT INTO "mailboxes" VALUES ('808efb02-5fb3-4cd7-92ab-6985bea64cd4', 1799755200000, NULL, 0, NULL, '2027-01-12', '2027-01-08', NULL, 0, 0);
INSERT INTO "medals" VALUES ('5236f4a3-4b06-4959-ae95-7fa2dde9a1fe', 'first-check-in', 1798847880000);
INSERT INTO "medals" VALUES ('a77f52ec-bc13-470b-a164-7a67caf99cd8', 'first-check-in', 1798848060000);
INSERT INTO "medals" VALUES ('74a7761f-add6-43b4-a8ce-2c7f9c7e9589', 'first-check-in', 1798848060000);
INSERT INTO "medals" VALUES ('363debeb-63fa-4735-a3f7-52717d388467', 'first-check-in', 1799064000000);
INSERT INTO "medals" VALUES ('98ed1ce2-0465-4525-aaeb-c8e8a33f805e', 'first-check-in', 1799067600000);
INSERT INTO "medals" VALUES ('174ac239-2214-4b15-919d-0c29f86b7784', 'first-check-in', 1799067600000);
INSERT INTO "messages" VALUES ('d4a62383-0711-44ca-96f5-29b7e4c571d5', '1c1289cf-ae37-4c0c-88d8-79424166a664', 2, 2, 'line', 'a77f52ec-bc13-470b-a164-7a67caf99cd8', 'joined the group', NULL, NULL, 1798459200000);
INSERT INTO "messages" VALUES ('91f7275e-e1c5-4894-9a1c-181948d8f86b', '1c1289cf-ae37-4c0c-88d8-79424166a664', 4, 4, 'line', '74a7761f-add6-43b4-a8ce-2c7f9c7e9589', 'joined the group', NULL, NULL, 1798459200000);
INSERT INTO "messages" VALUES ('f804b429-4207-4be9-9d69-0cb1eb0ff638', '1c1289cf-ae37-4c0c-88d8-79424166a664', 8, 8, 'line', '6e8f13f2-7135-47c5-9ccd-6bf9052ee3d8', 'joined the group', NULL, NULL, 1798459200000);
INSERT INTO "messages" VALUES ('5e998d08-f565-4da2-9bad-947b89083ae9', 'd84a5811-1660-4fc2-9689-de63fddb75ff', 3, 11, 'skip', 'a77f52ec-bc13-470b-a164-7a67caf99cd8', NULL, NULL, '6cf7c7b0-35df-4abb-903f-4d28a114b912', 1798794000000);
INSERT INTO "messages" VALUES ('b952e7de-b80d-452e-a6ab-3971e89a2321', 'd84a5811-1660-4fc2-9689-de63fddb75ff', 4, 6, 'skip', '5236f4a3-4b06-4959-ae95-7fa2dde9a1fe', NULL, NULL, '8ebfa2e6-2b74-4248-8113-4035a7966428', 1798794120000);
INSERT INTO "messages" VALUES ('f3e1dd0a-2468-443f-bd95-e3f508761bf2', '1c1289cf-ae37-4c0c-88d8-79424166a664', 10, 10, 'checkin', '5236f4a3-4b06-4959-ae95-7fa2dde9a1fe', NULL, NULL, '9fec6d64-769d-421a-9311-c08868d93edb', 1798847880000);
INSERT INTO "messages" VALUES ('5fce7626-935f-4cc3-91bc-1517605d0f51', 'd84a5811-1660-4fc2-9689-de63fddb75ff', 7, 7, 'checkin', '5236f4a3-4b06-4959-ae95-7fa2dde9a1fe', NULL, NULL, '9fec6d64-769d-421a-9311-c08868d93edb', 1798847880000);
INSERT INTO "messages" VALUES ('0a3f0591-edf1-4e2d-9df2-2d5e2b5d9063', '1c1289cf-ae37-4c0c-88d8-79424166a664', 11, 11, 'checkin', '5236f4a3-4b06-4959-ae95-7fa2dde9a1fe', NULL, NULL, '7ea2c8a5-9de3-40b9-a64e-fe58316c8e64', 1798848060000);
INSERT INTO "messages" VALUES ('6e4f2dc7-cccd-433b-be28-bbe212c1324e', 'd84a5811-1660-4fc2-9689-de63fddb75ff', 8, 8, 'checkin', '5236f4a3-4b06-4959-ae95-7fa2dde9a1fe', NULL, NULL, '7ea2c8a5-9de3-40b9-a64e-fe58316c8e64', 1798848060000);
INSERT INTO "messages" VALUES ('4cd23578-8470-487d-a893-dc69eb3c893c', '1c1289cf-ae37-4c0c-88d8-79424166a664', 12, 13, 'checkin', 'a77f52ec-bc13-470b-a164-7a67caf99cd8', NULL, NULL, '675a5e0b-741b-471d-b5da-abfbeee947bb', 1798848060000);
INSERT INTO "messages" VALUES ('226716d0-a8f8-4978-b9ca-b1e27e3be419', 'd84a5811-1660-4fc2-9689-de63fddb75ff', 9, 10, 'checkin', 'a77f52ec-bc13-470b-a164-7a67caf99cd8', NULL, NULL, '675a5e0b-741b-471d-b5da-abfbeee947bb', 1798848060000);
INSERT INTO "messages" VALUES ('1e332b9c-4ab8-446c-9c31-7a2c71c43734', '1c1289cf-ae37-4c0c-88d8-79424166a664', 16, 16, 'line', '5236f4a3-4b06-4959-ae95-7fa2dde9a1fe', 'renamed the group to “Night Owls”', NULL, NULL, 1798848060000);
INSERT INTO "messages" VALUES ('a220252f-3a3f-493f-b9a4-f3869cc3a351', '1c1289cf-ae37-4c0c-88d8-79424166a664', 17, 17, 'checkin', '74a7761f-add6-43b4-a8ce-2c7f9c7e9589', NULL, NULL, '51a7e574-92f1-40e8-a4eb-f5030c970425', 1798848060000);
INSERT INTO "messages" VALUES ('ef6eb4d5-a42d-4c15-ae5d-71726a2f186f', '1c1289cf-ae37-4c0c-88d8-79424166a664', 20, 20, 'line', 'a77f52ec-bc13-470b-a164-7a67caf99cd8', 'is now the owner', NULL, NULL, 1798848060000);
INSERT INTO "messages" VALUES ('702fd3a6-f16a-42ce-88ef-2a83291d0406', 'd84a5811-1660-4fc2-9689-de63fddb75ff', 14, 14, 'line', 'a77f52ec-bc13-470b-a164-7a67caf99cd8', 'has paused their routine', NULL, NULL, 1798848060000);
INSERT INTO "messages" VALUES ('ce885647-a981-42bf-83e2-d5fe9013b345', '1c1289cf-ae37-4c0c-88d8-79424166a664', 21, 21, 'winner', NULL, NULL, NULL, '591bc278-1687-48e9-88d7-76efe5af88de', 1799064000000);
INSERT INTO "messages" VALUES ('66f932d9-011b-4063-9514-af32e094d11b', 'd84a5811-1660-4fc2-9689-de63fddb75ff', 15, 15, 'line', 'a77f52ec-bc13-470b-a164-7a67caf99cd8', 'was on holiday, Sun 3 Jan', NULL, NULL, 1799064000000);
INSERT INTO "messages" VALUES ('52afbfbc-8398-4535-8918-cd7c491ff4be', 'f3870145-d348-43b6-8be4-edb8cb71c7cb', 2, 2, 'line', '98ed1ce2-0465-4525-aaeb-c8e8a33f805e', 'joined the group', NULL, NULL, 1799064000000);
INSERT INTO "messages" VALUES ('25af3268-1058-4cf8-b6a4-007eb1c54014', 'f3870145-d348-43b6-8be4-edb8cb71c7cb', 4, 4, 'line', '363debeb-63fa-4735-a3f7-52717d388467', 'joined the group', NULL, NULL, 1799064000000);
INSERT INTO "messages" VALUES ('99ab8909-429b-4675-a6fd-c786cd1ad4c1', '92a56c5a-5d1a-41a5-b625-fd25880e0010', 3, 4, 'skip', '98ed1ce2-0465-4525-aaeb-c8e8a33f805e', NULL, NULL, '5f0e51eb-a2f4-4ee7-95b3-5840a761b478', 1799064000000);
INSERT INTO "messages" VALUES ('3a1e6324-4f6e-4fea-be90-9128022bae07', '92a56c5a-5d1a-41a5-b625-fd25880e0010', 5, 6, 'skip', '174ac239-2214-4b15-919d-0c29f86b7784', NULL, NULL, 'b7ea8246-227d-40d3-86d5-ebd7f1cdbd33', 1799064000000);
INSERT INTO "messages" VALUES ('d8a0ab97-4885-4cca-a127-c3dbf169ff37', 'f3870145-d348-43b6-8be4-edb8cb71c7cb', 6, 7, 'checkin', '363debeb-63fa-4735-a3f7-52717d388467', NULL, NULL, 'cb2787f4-dacc-4410-94ae-c498fed8879d', 1799064000000);
INSERT INTO "messages" VALUES ('cf4abb1e-058c-4d6f-9099-b80e768379c4', 'f3870145-d348-43b6-8be4-edb8cb71c7cb', 8, 8, 'checkin', '98ed1ce2-0465-4525-aaeb-c8e8a33f805e', NULL, NULL, '9f05e4ee-b329-439d-869e-3264dd3dc4fd', 1799067600000);
INSERT INTO "messages" VALUES ('a8f85e92-7907-4db3-8700-ef296b7af0cb', '92a56c5a-5d1a-41a5-b625-fd25880e0010', 7, 7, 'checkin', '98ed1ce2-0465-4525-aaeb-c8e8a33f805e', NULL, NULL, '9f05e4ee-b329-439d-869e-3264dd3dc4fd', 1799067600000);
INSERT INTO "messages" VALUES ('11ccb106-5383-45ef-a13b-d0631c5d2496', 'f3870145-d348-43b6-8be4-edb8cb71c7cb', 9, 10, 'checkin', '174ac239-2214-4b15-919d-0c29f86b7784', NULL, NULL, '373ede55-b93d-4ca8-a214-5ed4e25e1a49', 1799067600000);
INSERT INTO "messages" VALUES ('5740fe9e-ce98-4283-9b69-41b21f635d72', '92a56c5a-5d1a-41a5-b625-fd25880e0010', 8, 8, 'checkin', '174ac239-2214-4b15-919d-0c29f86b7784', NULL, NULL, '373ede55-b93d-4ca8-a214-5ed4e25e1a49', 1799067600000);
INSERT INTO "messages" VALUES ('cbee7ba3-2b03-4041-b2c0-1e4ab4468b9b', 'f3870145-d348-43b6-8be4-edb8cb71c7cb', 11, 11, 'checkin', '98ed1ce2-0465-4525-aaeb-c8e8a33f805e', NULL, NULL, 'affa6df4-c767-42f4-a024-d49123586748', 1799240400000);
INSERT INTO "messages" VALUES ('007df271-4e53-423b-baf7-969637f84946', '92a56c5a-5d1a-41a5-b625-fd25880e0010', 9, 9, 'checkin', '98ed1ce2-0465-4525-aaeb-c8e8a33f805e', NULL, NULL, 'affa6df4-c767-42f4-a024-d49123586748', 1799240400000);
INSERT INTO "messages" VALUES ('028e9c96-7c95-4a9c-9b8f-673ceae4c4e3', 'f3870145-d348-43b6-8be4-edb8cb71c7cb', 12, 13, 'checkin', '174ac239-2214-4b15-919d-0c29f86b7784', NULL, NULL, 'b9677a38-3cc8-47b5-ac57-98a052d1a746', 1799240400000);
INSERT INTO "messages" VALUES ('e7dfb8ac-a620-4f56-985b-2fcd3a228daf', '92a56c5a-5d1a-41a5-b625-fd25880e0010', 10, 10, 'checkin', '174ac239-2214-4b15-919d-0c29f86b7784', NULL, NULL, 'b9677a38-3cc8-47b5-ac57-98a052d1a746', 1799240400000);
INSERT INTO "messages" VALUES ('9a0917ae-56c5-4e6c-8fd3-e7dee6e6c0b6', 'f3870145-d348-43b6-8be4-edb8cb71c7cb', 14, 15, 'checkin', '174ac239-2214-4b15-919d-0c29f86b7784', NULL, NULL, 'f115a2b6-3185-4549-a520-79e8a0b65579', 1799413200000);
INSERT INTO "messages" VALUES ('fe565c12-bf27-478a-9fba-e1f1ddc16fa6', '92a56c5a-5d1a-41a5-b625-fd25880e0010', 11, 11, 'checkin', '174ac239-2214-4b15-919d-0c29f86b7784', NULL, NULL, 'f115a2b6-3185-4549-a520-79e8a0b65579', 1799413200000);
INSERT INTO "messages" VALUES ('d7ef60db-763b-48fe-a642-c72d10dd3e13', 'df59c7e0-0621-4691-a9d8-6995c6574473', 2, 2, 'line', '174ac239-2214-4b15-919d-0c29f86b7784', 'joined the group', NULL, NULL, 1799413200000);
INSERT INTO "messages" VALUES ('65e751a7-37bf-48a0-af8e-4e144c604f14', 'df59c7e0-0621-4691-a9d8-6995c6574473', 6, 6, 'line', '174ac239-2214-4b15-919d-0c29f86b7784', 'left the group', NULL, NULL, 1799629200000);
INSERT INTO "messages" VALUES ('db479fbb-9dba-4a12-ac07-2cb06d5f0237', 'd84a5811-1660-4fc2-9689-de63fddb75ff', 16, 16, 'line', '5236f4a3-4b06-4959-ae95-7fa2dde9a1fe', 'is on holiday', NULL, NULL, 1799755200000);
INSERT INTO "messages" VALUES ('bff4631a-4711-4de9-9184-80ac5a05b176', 'df59c7e0-0621-4691-a9d8-6995c6574473', 8, 8, 'winner', NULL, NULL, NULL, 'a933d4e0-4312-4dda-bfc0-8d0a740a3072', 1799755200000);
INSERT INTO "messages" VALUES ('4d9859a0-5d41-4f98-99d5-6eb122caac12', 'f3870145-d348-43b6-8be4-edb8cb71c7cb', 16, 16, 'winner', NULL, NULL, NULL, '27eb78b1-4f7b-48ba-bf30-a53a01f59c85', 1799755200000);
INSERT INTO "messages" VALUES ('461b4902-dbcc-414c-85dd-0f09bfe9ec40', '6860879a-7832-470f-9a9b-95a17b912b06', 2, 2, 'line', '174ac239-2214-4b15-919d-0c29f86b7784', 'joined the group', NULL, NULL, 1799755200000);
INSERT INTO "messages" VALUES ('18d41b19-6a99-457b-8a2c-d431f3cd5b8b', '6860879a-7832-470f-9a9b-95a17b912b06', 4, 4, 'text', '174ac239-2214-4b15-919d-0c29f86b7784', 'Marzipan', NULL, NULL, 1799755200000);
INSERT INTO "messages" VALUES ('ddcc7a32-ef94-48ff-957d-2076fc744fb5', 'ff5b947b-f37d-4422-b8c1-856a509c756d', 2, 2, 'text', '174ac239-2214-4b15-919d-0c29f86b7784', 'Marzipan', NULL, NULL, 1799755200000);
INSERT INTO "messages" VALUES ('d92af2de-e39d-4b0f-a383-c88ba3d9cd9f', '6860879a-7832-470f-9a9b-95a17b912b06', 5, 5, 'line', '174ac239-2214-4b15-919d-0c29f86b7784', 'left the group', NULL, NULL, 1799755200000);
INSERT INTO "messages" VALUES ('aaa503d5-d2e8-492b-8ac4-5355abba2b4c', '6860879a-7832-470f-9a9b-95a17b912b06', 6, 6, 'text', '808efb02-5fb3-4cd7-92ab-6985bea64cd4', 'Liquorice', NULL, NULL, 1799755200000);
INSERT INTO "messages" VALUES ('fc6996de-7111-42d3-9cec-f3365b450138', '92a56c5a-5d1a-41a5-b625-fd25880e0010', 12, 13, 'text', '174ac239-2214-4b15-919d-0c29f86b7784', 'Marzipan', NULL, NULL, 1799755200000);
INSERT INTO "messages" VALUES ('3a8c341d-f2e1-4a08-aaf4-498a6415f202', '92a56c5a-5d1a-41a5-b625-fd25880e0010', 14, 15, 'text', '98ed1ce2-0465-4525-aaeb-c8e8a33f805e', 'Well said', 'fc6996de-7111-42d3-9cec-f3365b450138', NULL, 1799755200000);
INSERT INTO "messages" VALUES ('a510f460-6250-447c-8d04-0c580e5e717f', 'f3870145-d348-43b6-8be4-edb8cb71c7cb', 17, 18, 'text', '174ac239-2214-4b15-919d-0c29f86b7784', 'Marzipan', NULL, NULL, 1799755200000);
INSERT INTO "messages" VALUES ('7806abb7-652d-4057-ac36-628095ae8c26', 'f3870145-d348-43b6-8be4-edb8cb71c7cb', 19, 20, 'text', '98ed1ce2-0465-4525-aaeb-c8e8a33f805e', 'Well said', 'a510f460-6250-447c-8d04-0c580e5e717f', NULL, 1799755200000);
INSERT INTO "messages" VALUES ('077b1082-37c9-44bf-b758-fa3b57031491', '92a56c5a-5d1a-41a5-b625-fd25880e0010', 16, 16, 'skip', '174ac239-2214-4b15-919d-0c29f86b7784', NULL, NULL, '25a3fb41-f9f3-46fd-ab2b-dfbe9c00abd7', 1799755200000);
INSERT INTO "messages" VALUES ('b281866a-07b6-40c8-b742-b77b7faae6d6', '92a56c5a-5d1a-41a5-b625-fd25880e0010', 17, 17, 'skip', '98ed1ce2-0465-4525-aaeb-c8e8a33f805e', NULL, NULL, '97cb7714-b37b-468d-8a73-82403d1ad277', 1799755200000);
INSERT INTO "messages" VALUES ('8af7b863-53af-4ff6-948f-f5ad8a5ac2ce', 'f3870145-d348-43b6-8be4-edb8cb71c7cb', 21, 21, 'text', '174ac239-2214-4b15-919d-0c29f86b7784', 'Marzipan', NULL, NULL, 1799755200000);
INSERT INTO "migrations" VALUES ('001-check-ins');
INSERT INTO "migrations" VALUES ('002-partners');
INSERT INTO "migrations" VALUES ('003-groups');
INSERT INTO "migrations" VALUES ('004-progress-and-safety');
INSERT INTO "migrations" VALUES ('005-sign-in');
INSERT INTO "migrations" VALUES ('006-outages-and-safety');
INSERT INTO "migrations" VALUES ('007-nudges-and-mail');
INSERT INTO "migrations" VALUES ('008-proof');
INSERT INTO "migrations" VALUES ('009-absences-and-departures');
INSERT INTO "migrations" VALUES ('010-profile-photos');
INSERT INTO "migrations" VALUES ('011-user-changes');
INSERT INTO "migrations" VALUES ('012-plain-names');
INSERT INTO "mutedTopics" VALUES ('a77f52ec-bc13-470b-a164-7a67caf99cd8', 'mail');
INSERT INTO "mutedTopics" VALUES ('174ac239-2214-4b15-919d-0c29f86b7784', 'leaderboard');
INSERT INTO "notifications" VALUES ('5236f4a3-4b06-4959-ae95-7fa2dde9a1fe', 'partner-joined:d84a5811-1660-4fc2-9689-de63fddb75ff', 1798459200000000, 'partner-joined', 'a77f52ec-bc13-470b-a164-7a67caf99cd8', 'Finn is now your partner', 'You will see each other’s check-ins, and can ask each other for a skip.', '/chat/d84a5811-1660-4fc2-9689-de63fddb75ff', 0, 1798459200000);
INSERT INTO "notifications" VALUES ('a77f52ec-bc13-470b-a164-7a67caf99cd8', 'at-risk:a77f52ec-bc13-470b-a164-7a67caf99cd8:2026-12-29', 1798534800000000, 'at-risk', 'a77f52ec-bc13-470b-a164-7a67caf99cd8', 'Add a day this week', 'Three sessions by Sunday start your streak. You have nothing to lose yet.', '/', 0, 1798534800000);
INSERT INTO "notifications" VALUES ('5236f4a3-4b06-4959-ae95-7fa2dde9a1fe', 'at-risk:a77f52ec-bc13-470b-a164-7a67caf99cd8:2026-12-29', 1798534800000001, 'at-risk', 'a77f52ec-bc13-470b-a164-7a67caf99cd8', 'Finn’s week is at risk', 'Finn needs 3 more sessions and has to add a day. A nudge may help.', '/chat/d84a5811-1660-4fc2-9689-de63fddb75ff', 0, 1798534800000);
INSERT INTO "notifications" VALUES ('74a7761f-add6-43b4-a8ce-2c7f9c7e9589', 'at-risk:74a7761f-add6-43b4-a8ce-2c7f9c7e9589:2026-12-29', 1798534800000002, 'at-risk', '74a7761f-add6-43b4-a8ce-2c7f9c7e9589', 'Add a day this week', 'Three sessions by Sunday start your streak. You have nothing to lose yet.', '/', 0, 1798534800000);
INSERT INTO "notifications" VALUES ('5236f4a3-4b06-4959-ae95-7fa2dde9a1fe', 'at-risk:5236f4a3-4b06-4959-ae95-7fa2dde9a1fe:2026-12-29', 1798534800000003, 'at-risk', '5236f4a3-4b06-4959-ae95-7fa2dde9a1fe', 'Add a day this week', 'Three sessions by Sunday start your streak. You have nothing to lose yet.', '/', 0, 1798534800000);
INSERT INTO "notifications" VALUES ('a77f52ec-bc13-470b-a164-7a67caf99cd8', 'at-risk:5236f4a3-4b06-4959-ae95-7fa2dde9a1fe:2026-12-29', 1798534800000004, 'at-risk', '5236f4a3-4b06-4959-ae95-7fa2dde9a1fe', 'Eve’s week is at risk', 'Eve needs 3 more sessions and has to add a day. A nudge may help.', '/chat/d84a5811-1660-4fc2-9689-de63fddb75ff', 0, 1798534800000);
INSERT INTO "notifications" VALUES ('5236f4a3-4b06-4959-ae95-7fa2dde9a1fe', 'skip-requested:6cf7c7b0-35df-4abb-903f-4d28a114b912', 1798794000000001, 'skip-requested', 'a77f52ec-bc13-470b-a164-7a67caf99cd8', 'Finn asks to skip a day', 'Sunday 3 January: withdrawn.', '/skips/6cf7c7b0-35df-4abb-903f-4d28a114b912', 1, 1798794000000);
INSERT INTO "notifications" VALUES ('5236f4a3-4b06-4959-ae95-7fa2dde9a1fe', 'nudge:a77f52ec-bc13-470b-a164-7a67caf99cd8:2027-01-01', 1798794000000002, 'nudge', 'a77f52ec-bc13-470b-a164-7a67caf99cd8', 'Finn nudged you', '3 sessions to go this week. Time to train today?', '/', 0, 1798794000000);
INSERT INTO "notifications" VALUES ('a77f52ec-bc13-470b-a164-7a67caf99cd8', 'at-risk:a77f52ec-bc13-470b-a164-7a67caf99cd8:2027-01-01', 1798794000000003, 'at-risk', 'a77f52ec-bc13-470b-a164-7a67caf99cd8', 'Last chance this week', 'Three sessions by Sunday start your streak. You have nothing to lose yet.', '/', 0, 1798794000000);
INSERT INTO "notifications" VALUES ('5236f4a3-4b06-4959-ae95-7fa2dde9a1fe', 'at-risk:a77f52ec-bc13-470b-a164-7a67caf99cd8:2027-01-01', 1798794000000004, 'at-risk', 'a77f52ec-bc13-470b-a164-7a67caf99cd8', 'Last chance for Finn', 'Finn needs 3 more sessions, with no day to spare. A nudge may help.', '/chat/d84a5811-1660-4fc2-9689-de63fddb75ff', 0, 1798794000000);
INSERT INTO "notifications" VALUES ('74a7761f-add6-43b4-a8ce-2c7f9c7e9589', 'at-risk:74a7761f-add6-43b4-a8ce-2c7f9c7e9589:2027-01-01', 1798794000000005, 'at-risk', '74a7761f-add6-43b4-a8ce-2c7f9c7e9589', 'Last chance this week', 'Three sessions by Sunday start your streak. You have nothing to lose yet.', '/', 0, 1798794000000);
INSERT INTO "notifications" VALUES ('5236f4a3-4b06-4959-ae95-7fa2dde9a1fe', 'at-risk:5236f4a3-4b06-4959-ae95-7fa2dde9a1fe:2027-01-01', 1798794000000006, 'at-risk', '5236f4a3-4b06-4959-ae95-7fa2dde9a1fe', 'Last chance this week', 'Three sessions by Sunday start your streak. You have nothing to lose yet.', '/', 0, 1798794000000);
INSERT INTO "notifications" VALUES ('a77f52ec-bc13-470b-a164-7a67caf99cd8', 'at-risk:5236f4a3-4b06-4959-ae95-7fa2dde9a1fe:2027-01-01', 1798794000000007, 'at-risk', '5236f4a3-4b06-4959-ae95-7fa2dde9a1fe', 'Last chance for Eve', 'Eve needs 3 more sessions, with no day to spare. A nudge may help.', '/chat/d84a5811-1660-4fc2-9689-de63fddb75ff', 0, 1798794000000);
INSERT INTO "notifications" VALUES ('a77f52ec-bc13-470b-a164-7a67caf99cd8', 'skip-requested:8ebfa2e6-2b74-4248-8113-4035a7966428', 1798794120000001, 'skip-requested', '5236f4a3-4b06-4959-ae95-7fa2dde9a1fe', 'Eve asks to skip a day', 'Friday 1 January: withdrawn.', '/skips/8ebfa2e6-2b74-4248-8113-4035a7966428', 1, 1798794120000);
INSERT INTO "notifications" VALUES ('5236f4a3-4b06-4959-ae95-7fa2dde9a1fe', 'skip-decided:8ebfa2e6-2b74-4248-8113-4035a7966428', 1798794120000002, 'skip-decided', 'a77f52ec-bc13-470b-a164-7a67caf99cd8', 'Finn approved your skip', 'Friday 1 January is excused.', '/skips/8ebfa2e6-2b74-4248-8113-4035a7966428', 0, 1798794120000);
INSERT INTO "notifications" VALUES ('5236f4a3-4b06-4959-ae95-7fa2dde9a1fe', 'medal:first-check-in', 1798847880000000, 'medal', '5236f4a3-4b06-4959-ae95-7fa2dde9a1fe', 'New medal: First step', 'Your first counted check-in.', '/progress/medals', 0, 1798847880000);
INSERT INTO "notifications" VALUES ('a77f52ec-bc13-470b-a164-7a67caf99cd8', 'medal:first-check-in', 1798848060000000, 'medal', 'a77f52ec-bc13-470b-a164-7a67caf99cd8', 'New medal: First step', 'Your first counted check-in.', '/progress/medals', 0, 1798848060000);
INSERT INTO "notifications" VALUES ('5236f4a3-4b06-4959-ae95-7fa2dde9a1fe', 'partner-requested:74a7761f-add6-43b4-a8ce-2c7f9c7e9589', 1798848060000001, 'partner-requested', '74a7761f-add6-43b4-a8ce-2c7f9c7e9589', 'Gus wants to be your partner', 'You are both in Night Owls. Nothing more is shared unless you accept.', '/partners', 0, 1798848060000);
INSERT INTO "notifications" VALUES ('74a7761f-add6-43b4-a8ce-2c7f9c7e9589', 'medal:first-check-in', 1798848060000002, 'medal', '74a7761f-add6-43b4-a8ce-2c7f9c7e9589', 'New medal: First step', 'Your first counted check-in.', '/progress/medals', 0, 1798848060000);
INSERT INTO "notifications" VALUES ('a77f52ec-bc13-470b-a164-7a67caf99cd8', 'made-owner:f3b8e8c8-30cf-4637-819f-8c31ec3fc42c', 1798848060000004, 'made-owner', NULL, 'You now own Night Owls', 'You can rename the group, change its code, remove members and hand it over.', '/chat/1c1289cf-ae37-4c0c-88d8-79424166a664', 0, 1798848060000);
INSERT INTO "notifications" VALUES ('a77f52ec-bc13-470b-a164-7a67caf99cd8', 'wrap:2026-W53', 1799064000000000, 'wrap', 'a77f52ec-bc13-470b-a164-7a67caf99cd8', 'Your weekly wrap is here', 'Last week was your warm-up. Your streak can start this week.', '/progress/wrap', 0, 1799064000000);
INSERT INTO "notifications" VALUES ('5236f4a3-4b06-4959-ae95-7fa2dde9a1fe', 'week-won:591bc278-1687-48e9-88d7-76efe5af88de', 1799064000000001, 'week-won', '5236f4a3-4b06-4959-ae95-7fa2dde9a1fe', 'You won the week', 'First in Night Owls, with 1 check-in.', '/chat/1c1289cf-ae37-4c0c-88d8-79424166a664/leaderboard?week=2026-W53', 0, 1799064000000);
INSERT INTO "notifications" VALUES ('6e8f13f2-7135-47c5-9ccd-6bf9052ee3d8', 'week-won:591bc278-1687-48e9-88d7-76efe5af88de', 1799064000000002, 'week-won', '5236f4a3-4b06-4959-ae95-7fa2dde9a1fe', 'Eve won the week', 'First in Night Owls, with 1 check-in.', '/chat/1c1289cf-ae37-4c0c-88d8-79424166a664/leaderboard?week=2026-W53', 0, 1799064000000);
INSERT INTO "notifications" VALUES ('74a7761f-add6-43b4-a8ce-2c7f9c7e9589', 'week-won:591bc278-1687-48e9-88d7-76efe5af88de', 1799064000000003, 'week-won', '5236f4a3-4b06-4959-ae95-7fa2dde9a1fe', 'Eve won the week', 'First in Night Owls, with 1 check-in.', '/chat/1c1289cf-ae37-4c0c-88d8-79424166a664/leaderboard?week=2026-W53', 0, 1799064000000);
INSERT INTO "notifications" VALUES ('a77f52ec-bc13-470b-a164-7a67caf99cd8', 'week-won:591bc278-1687-48e9-88d7-76efe5af88de', 1799064000000004, 'week-won', '5236f4a3-4b06-4959-ae95-7fa2dde9a1fe', 'Eve won the week', 'First in Night Owls, with 1 check-in.', '/chat/1c1289cf-ae37-4c0c-88d8-79424166a664/leaderboard?week=2026-W53', 0, 1799064000000);
INSERT INTO "notifications" VALUES ('74a7761f-add6-43b4-a8ce-2c7f9c7e9589', 'wrap:2026-W53', 1799064000000005, 'wrap', '74a7761f-add6-43b4-a8ce-2c7f9c7e9589', 'Your weekly wrap is here', 'Last week was your warm-up. Your streak can start this week.', '/progress/wrap', 0, 1799064000000);
INSERT INTO "notifications" VALUES ('5236f4a3-4b06-4959-ae95-7fa2dde9a1fe', 'wrap:2026-W53', 1799064000000006, 'wrap', '5236f4a3-4b06-4959-ae95-7fa2dde9a1fe', 'Your weekly wrap is here', 'Last week was your warm-up. Your streak can start this week.', '/progress/wrap', 0, 1799064000000);
INSERT INTO "notifications" VALUES ('174ac239-2214-4b15-919d-0c29f86b7784', 'partner-joined:92a56c5a-5d1a-41a5-b625-fd25880e0010', 1799064000000007, 'partner-joined', '98ed1ce2-0465-4525-aaeb-c8e8a33f805e', 'Ben is now your partner', 'You will see each other’s check-ins, and can ask each other for a skip.', '/chat/92a56c5a-5d1a-41a5-b625-fd25880e0010', 0, 1799064000000);
INSERT INTO "notifications" VALUES ('174ac239-2214-4b15-919d-0c29f86b7784', 'skip-requested:5f0e51eb-a2f4-4ee7-95b3-5840a761b478', 1799064000000009, 'skip-requested', '98ed1ce2-0465-4525-aaeb-c8e8a33f805e', 'Ben asks to skip a day', 'Friday 8 January: approved.', '/skips/5f0e51eb-a2f4-4ee7-95b3-5840a761b478', 1, 1799064000000);
INSERT INTO "notifications" VALUES ('98ed1ce2-0465-4525-aaeb-c8e8a33f805e', 'skip-decided:5f0e51eb-a2f4-4ee7-95b3-5840a761b478', 1799064000000010, 'skip-decided', '174ac239-2214-4b15-919d-0c29f86b7784', 'Adalind Quill approved your skip', 'Friday 8 January is excused.', '/skips/5f0e51eb-a2f4-4ee7-95b3-5840a761b478', 0, 1799064000000);
INSERT INTO "notifications" VALUES ('98ed1ce2-0465-4525-aaeb-c8e8a33f805e', 'skip-requested:b7ea8246-227d-40d3-86d5-ebd7f1cdbd33', 1799064000000012, 'skip-requested', '174ac239-2214-4b15-919d-0c29f86b7784', 'Adalind Quill asks to skip a day', 'Saturday 9 January: approved.', '/skips/b7ea8246-227d-40d3-86d5-ebd7f1cdbd33', 1, 1799064000000);
INSERT INTO "notifications" VALUES ('174ac239-2214-4b15-919d-0c29f86b7784', 'skip-decided:b7ea8246-227d-40d3-86d5-ebd7f1cdbd33', 1799064000000013, 'skip-decided', '98ed1ce2-0465-4525-aaeb-c8e8a33f805e', 'Ben approved your skip', 'Saturday 9 January is excused.', '/skips/b7ea8246-227d-40d3-86d5-ebd7f1cdbd33', 0, 1799064000000);
INSERT INTO "notifications" VALUES ('363debeb-63fa-4735-a3f7-52717d388467', 'medal:first-check-in', 1799064000000014, 'medal', '363debeb-63fa-4735-a3f7-52717d388467', 'New medal: First step', 'Your first counted check-in.', '/progress/medals', 0, 1799064000000);
INSERT INTO "notifications" VALUES ('98ed1ce2-0465-4525-aaeb-c8e8a33f805e', 'medal:first-check-in', 1799067600000000, 'medal', '98ed1ce2-0465-4525-aaeb-c8e8a33f805e', 'New medal: First step', 'Your first counted check-in.', '/progress/medals', 0, 1799067600000);
INSERT INTO "notifications" VALUES ('174ac239-2214-4b15-919d-0c29f86b7784', 'medal:first-check-in', 1799067600000001, 'medal', '174ac239-2214-4b15-919d-0c29f86b7784', 'New medal: First step', 'Your first counted check-in.', '/progress/medals', 0, 1799067600000);
INSERT INTO "notifications" VALUES ('98ed1ce2-0465-4525-aaeb-c8e8a33f805e', 'overtaken:05a50239-6abb-4dae-b543-6735790f1b16:2027-01-04', 1799067600000002, 'overtaken', '174ac239-2214-4b15-919d-0c29f86b7784', 'Adalind Quill overtook you', 'You are now 3rd in Dawn Patrol.', '/chat/f3870145-d348-43b6-8be4-edb8cb71c7cb/leaderboard?week=2027-W01', 0, 1799067600000);
INSERT INTO "notifications" VALUES ('174ac239-2214-4b15-919d-0c29f86b7784', 'questioned:373ede55-b93d-4ca8-a214-5ed4e25e1a49', 1799067600000003, 'questioned', '98ed1ce2-0465-4525-aaeb-c8e8a33f805e', 'Ben has a question about your check-in', 'The one on Monday 4 January. It still counts. You can reply, or withdraw it.', '/chat/f3870145-d348-43b6-8be4-edb8cb71c7cb?message=11ccb106-5383-45ef-a13b-d0631c5d2496', 0, 1799067600000);
INSERT INTO "notifications" VALUES ('174ac239-2214-4b15-919d-0c29f86b7784', 'overtaken:05a50239-6abb-4dae-b543-6735790f1b16:2027-01-06', 1799240400000000, 'overtaken', '98ed1ce2-0465-4525-aaeb-c8e8a33f805e', 'Ben overtook you', 'You are now 3rd in Dawn Patrol.', '/chat/f3870145-d348-43b6-8be4-edb8cb71c7cb/leaderboard?week=2027-W01', 0, 1799240400000);
INSERT INTO "notifications" VALUES ('363debeb-63fa-4735-a3f7-52717d388467', 'overtaken:05a50239-6abb-4dae-b543-6735790f1b16:2027-01-06', 1799240400000001, 'overtaken', '98ed1ce2-0465-4525-aaeb-c8e8a33f805e', 'Ben overtook you', 'You are now 2nd in Dawn Patrol.', '/chat/f3870145-d348-43b6-8be4-edb8cb71c7cb/leaderboard?week=2027-W01', 0, 1799240400000);
INSERT INTO "notifications" VALUES ('98ed1ce2-0465-4525-aaeb-c8e8a33f805e', 'overtaken:05a50239-6abb-4dae-b543-6735790f1b16:2027-01-06', 1799240400000003, 'overtaken', '174ac239-2214-4b15-919d-0c29f86b7784', 'Adalind Quill overtook you', 'You are now 2nd in Dawn Patrol.', '/chat/f3870145-d348-43b6-8be4-edb8cb71c7cb/leaderboard?week=2027-W01', 0, 1799240400000);
INSERT INTO "notifications" VALUES ('174ac239-2214-4b15-919d-0c29f86b7784', 'questioned:b9677a38-3cc8-47b5-ac57-98a052d1a746', 1799240400000004, 'questioned', '98ed1ce2-0465-4525-aaeb-c8e8a33f805e', 'Ben has a question about your check-in', 'The one on Wednesday 6 January. It still counts. You can reply, or withdraw it.', '/chat/f3870145-d348-43b6-8be4-edb8cb71c7cb?message=028e9c96-7c95-4a9c-9b8f-673ceae4c4e3', 0, 1799240400000);
INSERT INTO "notifications" VALUES ('5236f4a3-4b06-4959-ae95-7fa2dde9a1fe', 'at-risk:5236f4a3-4b06-4959-ae95-7fa2dde9a1fe:2027-01-06', 1799240400000005, 'at-risk', '5236f4a3-4b06-4959-ae95-7fa2dde9a1fe', 'Add a day this week', 'Three sessions by Sunday start your streak.', '/', 0, 1799240400000);
INSERT INTO "notifications" VALUES ('a77f52ec-bc13-470b-a164-7a67caf99cd8', 'at-risk:5236f4a3-4b06-4959-ae95-7fa2dde9a1fe:2027-01-06', 1799240400000006, 'at-risk', '5236f4a3-4b06-4959-ae95-7fa2dde9a1fe', 'Eve’s week is at risk', 'Eve needs 3 more sessions and has to add a day. A nudge may help.', '/chat/d84a5811-1660-4fc2-9689-de63fddb75ff', 0, 1799240400000);
INSERT INTO "notifications" VALUES ('74a7761f-add6-43b4-a8ce-2c7f9c7e9589', 'at-risk:74a7761f-add6-43b4-a8ce-2c7f9c7e9589:2027-01-06', 1799240400000007, 'at-risk', '74a7761f-add6-43b4-a8ce-2c7f9c7e9589', 'Add a day this week', 'Three sessions by Sunday start your streak.', '/', 0, 1799240400000);
INSERT INTO "notifications" VALUES ('808efb02-5fb3-4cd7-92ab-6985bea64cd4', 'at-risk:808efb02-5fb3-4cd7-92ab-6985bea64cd4:2027-01-06', 1799240400000008, 'at-risk', '808efb02-5fb3-4cd7-92ab-6985bea64cd4', 'Add a day this week', 'Three sessions by Sunday start your streak. You have nothing to lose yet.', '/', 0, 1799240400000);
INSERT INTO "notifications" VALUES ('174ac239-2214-4b15-919d-0c29f86b7784', 'questioned:f115a2b6-3185-4549-a520-79e8a0b65579', 1799413200000000, 'questioned', '98ed1ce2-0465-4525-aaeb-c8e8a33f805e', 'Ben has a question about your check-in', 'The one on Friday 8 January. It still counts. You can reply, or withdraw it.', '/chat/f3870145-d348-43b6-8be4-edb8cb71c7cb?message=9a0917ae-56c5-4e6c-8fd3-e7dee6e6c0b6', 0, 1799413200000);
INSERT INTO "notifications" VALUES ('5236f4a3-4b06-4959-ae95-7fa2dde9a1fe', 'at-risk:5236f4a3-4b06-4959-ae95-7fa2dde9a1fe:2027-01-08', 1799413200000001, 'at-risk', '5236f4a3-4b06-4959-ae95-7fa2dde9a1fe', 'Last chance this week', 'Three sessions by Sunday start your streak.', '/', 0, 1799413200000);
INSERT INTO "notifications" VALUES ('a77f52ec-bc13-470b-a164-7a67caf99cd8', 'at-risk:5236f4a3-4b06-4959-ae95-7fa2dde9a1fe:2027-01-08', 1799413200000002, 'at-risk', '5236f4a3-4b06-4959-ae95-7fa2dde9a1fe', 'Last chance for Eve', 'Eve needs 3 more sessions, with no day to spare. A nudge may help.', '/chat/d84a5811-1660-4fc2-9689-de63fddb75ff', 0, 1799413200000);
INSERT INTO "notifications" VALUES ('74a7761f-add6-43b4-a8ce-2c7f9c7e9589', 'at-risk:74a7761f-add6-43b4-a8ce-2c7f9c7e9589:2027-01-08', 1799413200000003, 'at-risk', '74a7761f-add6-43b4-a8ce-2c7f9c7e9589', 'Last chance this week', 'Three sessions by Sunday start your streak.', '/', 0, 1799413200000);
INSERT INTO "notifications" VALUES ('363debeb-63fa-4735-a3f7-52717d388467', 'at-risk:363debeb-63fa-4735-a3f7-52717d388467:2027-01-08', 1799413200000004, 'at-risk', '363debeb-63fa-4735-a3f7-52717d388467', 'Add a day this week', 'Two more by Sunday start your streak. You have nothing to lose yet.', '/', 0, 1799413200000);
INSERT INTO "notifications" VALUES ('808efb02-5fb3-4cd7-92ab-6985bea64cd4', 'at-risk:808efb02-5fb3-4cd7-92ab-6985bea64cd4:2027-01-08', 1799413200000005, 'at-risk', '808efb02-5fb3-4cd7-92ab-6985bea64cd4', 'Last chance this week', 'Three sessions by Sunday start your streak. You have nothing to lose yet.', '/', 0, 1799413200000);
INSERT INTO "notifications" VALUES ('74a7761f-add6-43b4-a8ce-2c7f9c7e9589', 'at-risk:74a7761f-add6-43b4-a8ce-2c7f9c7e9589:2027-01-12', 1799755200000000, 'at-risk', '74a7761f-add6-43b4-a8ce-2c7f9c7e9589', 'Add a day this week', 'Three sessions by Sunday start your streak.', '/', 0, 1799755200000);
INSERT INTO "notifications" VALUES ('174ac239-2214-4b15-919d-0c29f86b7784', 'at-risk:174ac239-2214-4b15-919d-0c29f86b7784:2027-01-12', 1799755200000001, 'at-risk', '174ac239-2214-4b15-919d-0c29f86b7784', 'Add a day this week', 'Three sessions by Sunday keep your streak.', '/', 0, 1799755200000);
INSERT INTO "notifications" VALUES ('98ed1ce2-0465-4525-aaeb-c8e8a33f805e', 'at-risk:174ac239-2214-4b15-919d-0c29f86b7784:2027-01-12', 1799755200000002, 'at-risk', '174ac239-2214-4b15-919d-0c29f86b7784', 'Adalind Quill’s week is at risk', 'Adalind Quill needs 3 more sessions and has to add a day. A nudge may help.', '/chat/92a56c5a-5d1a-41a5-b625-fd25880e0010', 0, 1799755200000);
INSERT INTO "notifications" VALUES ('98ed1ce2-0465-4525-aaeb-c8e8a33f805e', 'at-risk:98ed1ce2-0465-4525-aaeb-c8e8a33f805e:2027-01-12', 1799755200000003, 'at-risk', '98ed1ce2-0465-4525-aaeb-c8e8a33f805e', 'Add a day this week', 'Three sessions by Sunday keep your streak.', '/', 0, 1799755200000);
INSERT INTO "notifications" VALUES ('174ac239-2214-4b15-919d-0c29f86b7784', 'at-risk:98ed1ce2-0465-4525-aaeb-c8e8a33f805e:2027-01-12', 1799755200000004, 'at-risk', '98ed1ce2-0465-4525-aaeb-c8e8a33f805e', 'Ben’s week is at risk', 'Ben needs 3 more sessions and has to add a day. A nudge may help.', '/chat/92a56c5a-5d1a-41a5-b625-fd25880e0010', 0, 1799755200000);
INSERT INTO "notifications" VALUES ('363debeb-63fa-4735-a3f7-52717d388467', 'at-risk:363debeb-63fa-4735-a3f7-52717d388467:2027-01-12', 1799755200000005, 'at-risk', '363debeb-63fa-4735-a3f7-52717d388467', 'Add a day this week', 'Three sessions by Sunday start your streak.', '/', 0, 1799755200000);
INSERT INTO "notifications" VALUES ('808efb02-5fb3-4cd7-92ab-6985bea64cd4', 'at-risk:808efb02-5fb3-4cd7-92ab-6985bea64cd4:2027-01-12', 1799755200000006, 'at-risk', '808efb02-5fb3-4cd7-92ab-6985bea64cd4', 'Add a day this week', 'Three sessions by Sunday start your streak.', '/', 0, 1799755200000);
INSERT INTO "notifications" VALUES ('174ac239-2214-4b15-919d-0c29f86b7784', 'week-won:27eb78b1-4f7b-48ba-bf30-a53a01f59c85', 1799755200000008, 'week-won', '174ac239-2214-4b15-919d-0c29f86b7784', 'You won the week', 'First in Dawn Patrol, with 3 check-ins.', '/chat/f3870145-d348-43b6-8be4-edb8cb71c7cb/leaderboard?week=2027-W01', 0, 1799755200000);
INSERT INTO "notifications" VALUES ('98ed1ce2-0465-4525-aaeb-c8e8a33f805e', 'week-won:27eb78b1-4f7b-48ba-bf30-a53a01f59c85', 1799755200000010, 'week-won', '174ac239-2214-4b15-919d-0c29f86b7784', 'Adalind Quill won the week', 'First in Dawn Patrol, with 3 check-ins.', '/chat/f3870145-d348-43b6-8be4-edb8cb71c7cb/leaderboard?week=2027-W01', 0, 1799755200000);
INSERT INTO "notifications" VALUES ('a77f52ec-bc13-470b-a164-7a67caf99cd8', 'wrap:2027-W01', 1799755200000011, 'wrap', 'a77f52ec-bc13-470b-a164-7a67caf99cd8', 'Your weekly wrap is here', '0 sessions last week, and your pause covered the rest.', '/progress/wrap', 0, 1799755200000);
INSERT INTO "notifications" VALUES ('74a7761f-add6-43b4-a8ce-2c7f9c7e9589', 'wrap:2027-W01', 1799755200000012, 'wrap', '74a7761f-add6-43b4-a8ce-2c7f9c7e9589', 'Your weekly wrap is here', '0 sessions last week, against a target of 3.', '/progress/wrap', 0, 1799755200000);
INSERT INTO "notifications" VALUES ('5236f4a3-4b06-4959-ae95-7fa2dde9a1fe', 'wrap:2027-W01', 1799755200000013, 'wrap', '5236f4a3-4b06-4959-ae95-7fa2dde9a1fe', 'Your weekly wrap is here', '0 sessions last week, against a target of 3.', '/progress/wrap', 0, 1799755200000);
INSERT INTO "notifications" VALUES ('174ac239-2214-4b15-919d-0c29f86b7784', 'wrap:2027-W01', 1799755200000014, 'wrap', '174ac239-2214-4b15-919d-0c29f86b7784', 'Your weekly wrap is here', '3 sessions and 1 excused day last week, against a target of 3.', '/progress/wrap', 0, 1799755200000);
INSERT INTO "notifications" VALUES ('98ed1ce2-0465-4525-aaeb-c8e8a33f805e', 'wrap:2027-W01', 1799755200000015, 'wrap', '98ed1ce2-0465-4525-aaeb-c8e8a33f805e', 'Your weekly wrap is here', '2 sessions and 1 excused day last week, against a target of 3.', '/progress/wrap', 0, 1799755200000);
INSERT INTO "notifications" VALUES ('363debeb-63fa-4735-a3f7-52717d388467', 'wrap:2027-W01', 1799755200000016, 'wrap', '363debeb-63fa-4735-a3f7-52717d388467', 'Your weekly wrap is here', 'Last week was your warm-up. Your streak can start this week.', '/progress/wrap', 0, 1799755200000);
INSERT INTO "notifications" VALUES ('808efb02-5fb3-4cd7-92ab-6985bea64cd4', 'wrap:2027-W01', 1799755200000017, 'wrap', '808efb02-5fb3-4cd7-92ab-6985bea64cd4', 'Your weekly wrap is here', 'Last week was your warm-up. Your streak can start this week.', '/progress/wrap', 0, 1799755200000);
INSERT INTO "notifications" VALUES ('174ac239-2214-4b15-919d-0c29f86b7784', 'partner-left:31937aeb-a321-4fc5-a5bd-29bdd5fc8800', 1799755200000025, 'partner-left', '808efb02-5fb3-4cd7-92ab-6985bea64cd4', 'Dan is no longer your partner', 'Your streak stands, and so do the skips that they approved.', '/partners', 0, 1799755200000);
INSERT INTO "notifications" VALUES ('98ed1ce2-0465-4525-aaeb-c8e8a33f805e', 'skip-requested:25a3fb41-f9f3-46fd-ab2b-dfbe9c00abd7', 1799755200000027, 'skip-requested', '174ac239-2214-4b15-919d-0c29f86b7784', 'Adalind Quill asks to skip a day', 'Approve or decline Friday 15 January.', '/skips/25a3fb41-f9f3-46fd-ab2b-dfbe9c00abd7', 0, 1799755200000);
INSERT INTO "notifications" VALUES ('174ac239-2214-4b15-919d-0c29f86b7784', 'skip-requested:97cb7714-b37b-468d-8a73-82403d1ad277', 1799755200000029, 'skip-requested', '98ed1ce2-0465-4525-aaeb-c8e8a33f805e', 'Ben asks to skip a day', 'Approve or decline Friday 15 January.', '/skips/97cb7714-b37b-468d-8a73-82403d1ad277', 0, 1799755200000);
INSERT INTO "notifications" VALUES ('98ed1ce2-0465-4525-aaeb-c8e8a33f805e', 'nudge:174ac239-2214-4b15-919d-0c29f86b7784:2027-01-12', 1799755200000030, 'nudge', '174ac239-2214-4b15-919d-0c29f86b7784', 'Adalind Quill nudged you', '3 sessions to go this week. Time to train today?', '/', 0, 1799755200000);
INSERT INTO "notifications" VALUES ('174ac239-2214-4b15-919d-0c29f86b7784', 'nudge:98ed1ce2-0465-4525-aaeb-c8e8a33f805e:2027-01-12', 1799755200000031, 'nudge', '98ed1ce2-0465-4525-aaeb-c8e8a33f805e', 'Ben nudged you', '3 sessions to go this week. Time to train today?', '/', 0, 1799755200000);
INSERT INTO "notifications" VALUES ('808efb02-5fb3-4cd7-92ab-6985bea64cd4', 'partner-requested:174ac239-2214-4b15-919d-0c29f86b7784', 1799755200000032, 'partner-requested', '174ac239-2214-4b15-919d-0c29f86b7784', 'Adalind Quill wants to be your partner', 'They have your number in their contacts. Nothing is shared unless you accept.', '/partners', 0, 1799755200000);
INSERT INTO "nudges" VALUES ('a77f52ec-bc13-470b-a164-7a67caf99cd8', '5236f4a3-4b06-4959-ae95-7fa2dde9a1fe', '2027-01-01');
INSERT INTO "nudges" VALUES ('174ac239-2214-4b15-919d-0c29f86b7784', '98ed1ce2-0465-4525-aaeb-c8e8a33f805e', '2027-01-12');
INSERT INTO "nudges" VALUES ('98ed1ce2-0465-4525-aaeb-c8e8a33f805e', '174ac239-2214-4b15-919d-0c29f86b7784', '2027-01-12');
INSERT INTO "offers" VALUES ('f6353773-d09d-49e5-8b2e-d4bfb8fc6411', 'Corner Gym', 'A free week', 'WEEK', 1799841600000);
INSERT INTO "partnerRequests" VALUES ('74a7761f-add6-43b4-a8ce-2c7f9c7e9589', '5236f4a3-4b06-4959-ae95-7fa2dde9a1fe', 1798848060000, '4bbc5c2d-aea3-4037-a387-f1ff7397b545');
INSERT INTO "partnerRequests" VALUES ('174ac239-2214-4b15-919d-0c29f86b7784', '808efb02-5fb3-4cd7-92ab-6985bea64cd4', 1799755200000, NULL);
INSERT INTO "partners" VALUES ('5236f4a3-4b06-4959-ae95-7fa2dde9a1fe', 'a77f52ec-bc13-470b-a164-7a67caf99cd8', 'd84a5811-1660-4fc2-9689-de63fddb75ff', 1798459200000, 1, 0);
INSERT INTO "partners" VALUES ('a77f52ec-bc13-470b-a164-7a67caf99cd8', '5236f4a3-4b06-4959-ae95-7fa2dde9a1fe', 'd84a5811-1660-4fc2-9689-de63fddb75ff', 1798459200000, 0, 1);
INSERT INTO "partners" VALUES ('174ac239-2214-4b15-919d-0c29f86b7784', '98ed1ce2-0465-4525-aaeb-c8e8a33f805e', '92a56c5a-5d1a-41a5-b625-fd25880e0010', 1799064000000, 0, 0);
INSERT INTO "partners" VALUES ('98ed1ce2-0465-4525-aaeb-c8e8a33f805e', '174ac239-2214-4b15-919d-0c29f86b7784', '92a56c5a-5d1a-41a5-b625-fd25880e0010', 1799064000000, 0, 0);
INSERT INTO "pastCompanions" VALUES ('808efb02-5fb3-4cd7-92ab-6985bea64cd4', '174ac239-2214-4b15-919d-0c29f86b7784', 'Adalind Quill', 1799755200000);
INSERT INTO "pastCompanions" VALUES ('174ac239-2214-4b15-919d-0c29f86b7784', '808efb02-5fb3-4cd7-92ab-6985bea64cd4', 'Dan', 1799755200000);
INSERT INTO "places" VALUES ('be36aacb-6009-48d4-bc46-912f2047361b', '174ac239-2214-4b15-919d-0c29f86b7784', 'Marzipan Gym', 48.135791, 11.246813, 150, 1799064000000);
INSERT INTO "places" VALUES ('e1016838-21b6-45f1-a255-d78c91f2ed0c', '98ed1ce2-0465-4525-aaeb-c8e8a33f805e', 'Iron Works', 52.52, 13.405, 150, 1799064000000);
INSERT INTO "places" VALUES ('cc2c15b2-9d66-4fb5-818f-810158aa7c08', '808efb02-5fb3-4cd7-92ab-6985bea64cd4', 'Liquorice', 52.52, 13.405, 150, 1799064000000);
INSERT INTO "profilePhotos" VALUES ('174ac239-2214-4b15-919d-0c29f86b7784', '303dcb34-c9ab-4109-8fa1-a5e11dab9133');
INSERT INTO "questions" VALUES ('d8a0ab97-4885-4cca-a127-c3dbf169ff37', '174ac239-2214-4b15-919d-0c29f86b7784', 7);
INSERT INTO "questions" VALUES ('11ccb106-5383-45ef-a13b-d0631c5d2496', '98ed1ce2-0465-4525-aaeb-c8e8a33f805e', 10);
INSERT INTO "questions" VALUES ('028e9c96-7c95-4a9c-9b8f-673ceae4c4e3', '98ed1ce2-0465-4525-aaeb-c8e8a33f805e', 13);
INSERT INTO "questions" VALUES ('9a0917ae-56c5-4e6c-8fd3-e7dee6e6c0b6', '98ed1ce2-0465-4525-aaeb-c8e8a33f805e', 15);
INSERT INTO "reactions" VALUES ('fc6996de-7111-42d3-9cec-f3365b450138', '98ed1ce2-0465-4525-aaeb-c8e8a33f805e', '💪', 13);
INSERT INTO "reactions" VALUES ('3a8c341d-f2e1-4a08-aaf4-498a6415f202', '174ac239-2214-4b15-919d-0c29f86b7784', '💪', 15);
INSERT INTO "reactions" VALUES ('a510f460-6250-447c-8d04-0c580e5e717f', '98ed1ce2-0465-4525-aaeb-c8e8a33f805e', '💪', 18);
INSERT INTO "reactions" VALUES ('7806abb7-652d-4057-ac36-628095ae8c26', '174ac239-2214-4b15-919d-0c29f86b7784', '💪', 20);
INSERT INTO "secrets" VALUES ('contacts', 'T8KkZU3mG658AEwP4SQtUAp5oPO0e629DddG4MLFEL0');
INSERT INTO "secrets" VALUES ('group-links', '9ba4tzzQZiesqPV-QYu45bxHt23ZSmTwpuQ3nXqkJsQ');
INSERT INTO "sessions" VALUES ('BW_0tYWnsEVAkwp5jNBmHAIsMQWyIObpjvMfY_qvI3I', '5236f4a3-4b06-4959-ae95-7fa2dde9a1fe', 1798459200000, 1799755200000);
INSERT INTO "sessions" VALUES ('VleHrlYbMP8wB9eQH4yVjyAthoZxgXRCgx4osTgyXHM', 'a77f52ec-bc13-470b-a164-7a67caf99cd8', 1798459200000, 1799755200000);
INSERT INTO "sessions" VALUES ('Zdxq2qjw3h7YS10Tb_P4X0CUgIHlE-q6f-2Rqj5VRlE', '74a7761f-add6-43b4-a8ce-2c7f9c7e9589', 1798459200000, 1798848060000);
INSERT INTO "sessions" VALUES ('KLI8LiignAPhaDp0fIA8j3qSN_jNWlj7lrXzs-ni0gc', '6e8f13f2-7135-47c5-9ccd-6bf9052ee3d8', 1798459200000, 1798459200000);
INSERT INTO "sessions" VALUES ('6GcRa5q73TIug3h9nZT2aAu7PdtOO9Y6ngbOxcq2p-I', '174ac239-2214-4b15-919d-0c29f86b7784', 1799064000000, 1799755200000);
INSERT INTO "sessions" VALUES ('s0GYem1SLoc7a4SDIX3E8i1_-tpjFaIvrPtpg-4x_i4', '174ac239-2214-4b15-919d-0c29f86b7784', 1799064000000, 1799064000000);
INSERT INTO "sessions" VALUES ('H0jLVj2kYPZdNiGCN4mW6TA2yZoi-I50if174za8LxE', '174ac239-2214-4b15-919d-0c29f86b7784', 1799064000000, 1799064000000);
INSERT INTO "sessions" VALUES ('04gUsd3-WK4lDZ43gmos7uMIos6IIC2AV2xtWa7b2E0', '98ed1ce2-0465-4525-aaeb-c8e8a33f805e', 1799064000000, 1799755200000);
INSERT INTO "sessions" VALUES ('OmCZkvlkuHAEahBnjVW56fZmeg0g8ejte_3usJFPvR8', '363debeb-63fa-4735-a3f7-52717d388467', 1799064000000, 1799755200000);
INSERT INTO "sessions" VALUES ('35yAMiX3sYNm0viqPv3evq2Ml0EYO78-AMdjFMt4fkQ', '808efb02-5fb3-4cd7-92ab-6985bea64cd4', 1799064000000, 1799755200000);
INSERT INTO "signInCodes" VALUES ('wl9NY4dBIUSpKJM51HhgEvkEnSxQeAnAqNVNrMbMCzY', 'VNP3zIGDheeIzUzHJFugPnAxMXPiuZeOpeJTfTokfro', 'adalind@example.com', 1799755200000);
INSERT INTO "skipRequests" VALUES ('6cf7c7b0-35df-4abb-903f-4d28a114b912', 'a77f52ec-bc13-470b-a164-7a67caf99cd8', '5236f4a3-4b06-4959-ae95-7fa2dde9a1fe', 'd84a5811-1660-4fc2-9689-de63fddb75ff', '2027-01-03', 'withdrawn', 'holiday', NULL, NULL, 1798794000000000, 1798794000000, 1799020800000, 0);
INSERT INTO "skipRequests" VALUES ('8ebfa2e6-2b74-4248-8113-4035a7966428', '5236f4a3-4b06-4959-ae95-7fa2dde9a1fe', 'a77f52ec-bc13-470b-a164-7a67caf99cd8', 'd84a5811-1660-4fc2-9689-de63fddb75ff', '2027-01-01', 'withdrawn', 'trained', NULL, NULL, 1798794120000000, 1798794120000, 1798848000000, 1);
INSERT INTO "skipRequests" VALUES ('5f0e51eb-a2f4-4ee7-95b3-5840a761b478', '98ed1ce2-0465-4525-aaeb-c8e8a33f805e', '174ac239-2214-4b15-919d-0c29f86b7784', '92a56c5a-5d1a-41a5-b625-fd25880e0010', '2027-01-08', 'approved', NULL, 'A wedding', 'Marzipan', 1799064000000008, 1799064000000, 1799452800000, 0);
INSERT INTO "skipRequests" VALUES ('b7ea8246-227d-40d3-86d5-ebd7f1cdbd33', '174ac239-2214-4b15-919d-0c29f86b7784', '98ed1ce2-0465-4525-aaeb-c8e8a33f805e', '92a56c5a-5d1a-41a5-b625-fd25880e0010', '2027-01-09', 'approved', NULL, 'Marzipan', NULL, 1799064000000011, 1799064000000, 1799539200000, 0);
INSERT INTO "skipRequests" VALUES ('7061f11f-0814-4b0c-a9a9-9766dfa35649', '174ac239-2214-4b15-919d-0c29f86b7784', '808efb02-5fb3-4cd7-92ab-6985bea64cd4', NULL, '2027-01-13', 'declined', NULL, 'Marzipan', 'Liquorice', 1799755200000019, 1799755200000, 1799884800000, 0);
INSERT INTO "skipRequests" VALUES ('38f5118a-a337-4a12-8c0b-bbccd3e2d9ee', '808efb02-5fb3-4cd7-92ab-6985bea64cd4', '174ac239-2214-4b15-919d-0c29f86b7784', NULL, '2027-01-13', 'declined', NULL, NULL, 'Marzipan', 1799755200000022, 1799755200000, 1799884800000, 0);
INSERT INTO "skipRequests" VALUES ('25a3fb41-f9f3-46fd-ab2b-dfbe9c00abd7', '174ac239-2214-4b15-919d-0c29f86b7784', '98ed1ce2-0465-4525-aaeb-c8e8a33f805e', '92a56c5a-5d1a-41a5-b625-fd25880e0010', '2027-01-15', 'pending', NULL, 'Marzipan', NULL, 1799755200000026, 1799755200000, 1800057600000, 0);
INSERT INTO "skipRequests" VALUES ('97cb7714-b37b-468d-8a73-82403d1ad277', '98ed1ce2-0465-4525-aaeb-c8e8a33f805e', '174ac239-2214-4b15-919d-0c29f86b7784', '92a56c5a-5d1a-41a5-b625-fd25880e0010', '2027-01-15', 'pending', NULL, NULL, NULL, 1799755200000028, 1799755200000, 1800057600000, 0);
INSERT INTO "tickets" VALUES ('07eafc6a-b4e8-44a6-b8ca-987b4723833a', '5236f4a3-4b06-4959-ae95-7fa2dde9a1fe', '74a7761f-add6-43b4-a8ce-2c7f9c7e9589', 'This photo', '{"messageId":"a220252f-3a3f-493f-b9a4-f3869cc3a351","sent":"2027-01-02T00:01:00.000Z","type":"checkin","taken":"2027-01-02 00:01","place":"Unknown place","latest 1":"2027-01-02T00:01:00.000Z | checkin | 2027-01-02 00:01 | Unknown place","latest 2":"2026-12-28T12:00:00.000Z | line | joined the group"}', 1798848060000, '/9j/2wBDAAgGBgcGBQgHBwcJCQgKDBQNDAsLDBkSEw8UHRofHh0aHBwgJC4nICIsIxwcKDcpLDAxNDQ0Hyc5PTgyPC4zNDL/2wBDAQkJCQwLDBgNDRgyIRwhMjIyMjIyMjIyMjIyMjIyMjIyMjIyMjIyMjIyMjIyMjIyMjIyMjIyMjIyMjIyMjIyMjL/wAARCABAADADASIAAhEBAxEB/8QAFQABAQAAAAAAAAAAAAAAAAAAAAX/xAAUEAEAAAAAAAAAAAAAAAAAAAAA/8QAFgEBAQEAAAAAAAAAAAAAAAAAAAUH/8QAFBEBAAAAAAAAAAAAAAAAAAAAAP/aAAwDAQACEQMRAD8AggNFUAAAAAAAAAAAAAAAAAAAAAAH/9k=', 0);
INSERT INTO "tickets" VALUES ('2fc147b1-df96-4f3d-8837-409f40639cef', '5236f4a3-4b06-4959-ae95-7fa2dde9a1fe', NULL, 'Rude', '{}', 1798848060000, NULL, 1);
INSERT INTO "tickets" VALUES ('57086652-f3e2-4671-99a9-660b5653a674', '363debeb-63fa-4735-a3f7-52717d388467', '174ac239-2214-4b15-919d-0c29f86b7784', 'Liquorice', '{"messageId":"8af7b863-53af-4ff6-948f-f5ad8a5ac2ce","sent":"2027-01-12T12:00:00.000Z","type":"text","body":"Marzipan","latest 1":"2027-01-12T12:00:00.000Z | text | Marzipan","latest 2":"2027-01-12T12:00:00.000Z | text | Marzipan","latest 3":"2027-01-08T13:00:00.000Z | checkin | 2027-01-08 13:00 | Marzipan Gym | Marzipan","latest 4":"2027-01-06T13:00:00.000Z | checkin | 2027-01-06 13:00 | Marzipan Gym | Marzipan","latest 5":"2027-01-04T13:00:00.000Z | checkin | 2027-01-04 13:00 | Marzipan Gym | Marzipan"}', 1799755200000, NULL, 0);
INSERT INTO "tickets" VALUES ('10d9e77f-bcf2-4d1a-92b5-04c6d0ec5397', '174ac239-2214-4b15-919d-0c29f86b7784', '363debeb-63fa-4735-a3f7-52717d388467', 'Marzipan', '{"latest 1":"2027-01-04T12:00:00.000Z | checkin | 2027-01-04 12:00 | Unknown place","latest 2":"2027-01-04T12:00:00.000Z | line | joined the group"}', 1799755200000, NULL, 0);
INSERT INTO "tickets" VALUES ('59af30ea-d8bd-4ac7-a0e6-92d7d7414048', '174ac239-2214-4b15-919d-0c29f86b7784', NULL, 'Marzipan', '{"phone":"Marzipan"}', 1799755200000, NULL, 0);
INSERT INTO "tickets" VALUES ('c6f75d34-e97b-48bd-a21b-d20758b7d54c', '98ed1ce2-0465-4525-aaeb-c8e8a33f805e', NULL, 'Liquorice', '{}', 1799755200000, NULL, 0);
INSERT INTO "uploads" VALUES ('65554f97-0b9d-4489-8baa-ce875563b938', '174ac239-2214-4b15-919d-0c29f86b7784', 1799755200000);
INSERT INTO "uptimes" VALUES (0, 1798459200000);
INSERT INTO "uptimes" VALUES (1798459200000, 1799755200000);
INSERT INTO "users" VALUES ('5236f4a3-4b06-4959-ae95-7fa2dde9a1fe', '8ac86948-a13d-402a-830c-9e84694201b6@example.com', 'Eve', NULL, 'UTC', NULL, '{"startedOn":"2026-12-28","reminderTime":"18:00","schedules":[{"from":"2026-12-28","trainingDays":[1,3,5]}],"targets":[{"from":"2026-12-28","sessionsPerWeek":3}],"pauses":[]}', '{"settled":{"before":"2027-01-04","streak":{"current":0,"best":0}},"facts":{"routine":{"startedOn":"2026-12-28","reminderTime":"18:00","schedules":[{"from":"2026-12-28","trainingDays":[1,3,5]}],"targets":[{"from":"2026-12-28","sessionsPerWeek":3}],"pauses":[]},"sessions":[],"excusedDates":[],"unansweredSkips":[],"holidays":[{"start":"2027-01-11","end":"2027-01-14"}],"heldDates":[]}}', 1798459200000, NULL, 21);
INSERT INTO "users" VALUES ('a77f52ec-bc13-470b-a164-7a67caf99cd8', '0e72cd31-b6f9-4ed8-82e0-9165233c6345@example.com', 'Finn', NULL, 'Europe/Berlin', '2026-12-28', '{"startedOn":"2026-12-28","reminderTime":"18:00","schedules":[{"from":"2026-12-28","trainingDays":[1,3,5]}],"targets":[{"from":"2026-12-28","sessionsPerWeek":3}],"pauses":[{"start":"2027-01-02","liftedOn":null}]}', '{"settled":{"before":"2027-01-04","streak":{"current":0,"best":0}},"facts":{"routine":{"startedOn":"2026-12-28","reminderTime":"18:00","schedules":[{"from":"2026-12-28","trainingDays":[1,3,5]}],"targets":[{"from":"2026-12-28","sessionsPerWeek":3}],"pauses":[{"start":"2027-01-02","liftedOn":null}]},"sessions":[],"excusedDates":[],"unansweredSkips":[],"holidays":[],"heldDates":[]}}', 1798459200000, NULL, 22);
INSERT INTO "users" VALUES ('74a7761f-add6-43b4-a8ce-2c7f9c7e9589', 'b32e1b6b-00f9-4fdb-b3c0-aae75868fff0@example.com', 'Gus', NULL, 'UTC', NULL, '{"startedOn":"2026-12-28","reminderTime":"18:00","schedules":[{"from":"2026-12-28","trainingDays":[1,3,5]}],"targets":[{"from":"2026-12-28","sessionsPerWeek":3}],"pauses":[]}', '{"settled":{"before":"2027-01-04","streak":{"current":0,"best":0}},"facts":{"routine":{"startedOn":"2026-12-28","reminderTime":"18:00","schedules":[{"from":"2026-12-28","trainingDays":[1,3,5]}],"targets":[{"from":"2026-12-28","sessionsPerWeek":3}],"pauses":[]},"sessions":[],"excusedDates":[],"unansweredSkips":[],"holidays":[],"heldDates":[]}}', 1798459200000, NULL, 14);
INSERT INTO "users" VALUES ('6e8f13f2-7135-47c5-9ccd-6bf9052ee3d8', NULL, 'New member', NULL, 'UTC', NULL, NULL, '{"settled":null,"facts":{"routine":null,"sessions":[],"excusedDates":[],"unansweredSkips":[],"holidays":[]}}', 1798459200000, NULL, 1);
INSERT INTO "users" VALUES ('174ac239-2214-4b15-919d-0c29f86b7784', 'adalind@example.com', 'Adalind Quill', '/api/v1/photos/303dcb34-c9ab-4109-8fa1-a5e11dab9133?size=thumbnail', 'UTC', NULL, '{"startedOn":"2027-01-04","reminderTime":"18:00","schedules":[{"from":"2027-01-04","trainingDays":[1,3,5]}],"targets":[{"from":"2027-01-04","sessionsPerWeek":3}],"pauses":[]}', '{"settled":{"before":"2027-01-04","streak":{"current":0,"best":0}},"facts":{"routine":{"startedOn":"2027-01-04","reminderTime":"18:00","schedules":[{"from":"2027-01-04","trainingDays":[1,3,5]}],"targets":[{"from":"2027-01-04","sessionsPerWeek":3}],"pauses":[]},"sessions":[{"date":"2027-01-04","capturedAtMs":1799067600000,"timezone":"UTC"},{"date":"2027-01-06","capturedAtMs":1799240400000,"timezone":"UTC"},{"date":"2027-01-08","capturedAtMs":1799413200000,"timezone":"UTC"}],"excusedDates":["2027-01-09"],"unansweredSkips":[{"date":"2027-01-15","expiresAtMs":1800057600000}],"holidays":[{"start":"2027-02-01","end":"2027-02-05"}],"heldDates":["2027-01-10"]}}', 1799064000000, 'EIeBPkX9Hpoklpfl5ik_8I9oPXu_2qkJl0UNN9OvNlg', 30);
INSERT INTO "users" VALUES ('98ed1ce2-0465-4525-aaeb-c8e8a33f805e', 'b17b0615-4c64-4d1d-9a3f-a2463aaa9f26@example.com', 'Ben', NULL, 'UTC', NULL, '{"startedOn":"2027-01-04","reminderTime":"18:00","schedules":[{"from":"2027-01-04","trainingDays":[1,3,5]}],"targets":[{"from":"2027-01-04","sessionsPerWeek":3}],"pauses":[]}', '{"settled":{"before":"2027-01-04","streak":{"current":0,"best":0}},"facts":{"routine":{"startedOn":"2027-01-04","reminderTime":"18:00","schedules":[{"from":"2027-01-04","trainingDays":[1,3,5]}],"targets":[{"from":"2027-01-04","sessionsPerWeek":3}],"pauses":[]},"sessions":[{"date":"2027-01-04","capturedAtMs":1799067600000,"timezone":"UTC"},{"date":"2027-01-06","capturedAtMs":1799240400000,"timezone":"UTC"}],"excusedDates":["2027-01-08"],"unansweredSkips":[{"date":"2027-01-15","expiresAtMs":1800057600000}],"holidays":[],"heldDates":[]}}', 1799064000000, NULL, 16);
INSERT INTO "users" VALUES ('363debeb-63fa-4735-a3f7-52717d388467', 'da9684ca-6ece-49bb-adc0-864b60acdfbd@example.com', 'Cat', NULL, 'UTC', NULL, '{"startedOn":"2027-01-04","reminderTime":"18:00","schedules":[{"from":"2027-01-04","trainingDays":[1,3,5]}],"targets":[{"from":"2027-01-04","sessionsPerWeek":3}],"pauses":[]}', '{"settled":{"before":"2027-01-04","streak":{"current":0,"best":0}},"facts":{"routine":{"startedOn":"2027-01-04","reminderTime":"18:00","schedules":[{"from":"2027-01-04","trainingDays":[1,3,5]}],"targets":[{"from":"2027-01-04","sessionsPerWeek":3}],"pauses":[]},"sessions":[{"date":"2027-01-04","capturedAtMs":1799064000000,"timezone":"UTC"}],"excusedDates":[],"unansweredSkips":[],"holidays":[],"heldDates":[]}}', 1799064000000, NULL, 11);
INSERT INTO "users" VALUES ('808efb02-5fb3-4cd7-92ab-6985bea64cd4', '5ad724f6-e08b-405e-8028-de8f976d63f9@example.com', 'Dan', NULL, 'UTC', NULL, '{"startedOn":"2027-01-04","reminderTime":"18:00","schedules":[{"from":"2027-01-04","trainingDays":[1,3,5]}],"targets":[{"from":"2027-01-04","sessionsPerWeek":3}],"pauses":[]}', '{"settled":{"before":"2027-01-04","streak":{"current":0,"best":0}},"facts":{"routine":{"startedOn":"2027-01-04","reminderTime":"18:00","schedules":[{"from":"2027-01-04","trainingDays":[1,3,5]}],"targets":[{"from":"2027-01-04","sessionsPerWeek":3}],"pauses":[]},"sessions":[],"excusedDates":[],"unansweredSkips":[],"holidays":[],"heldDates":[]}}', 1799064000000, 'EdStfWFgaIRMOj6oS3XTkJY2WOmYsZJcOmjsj5BefpI', 17);
INSERT INTO "wraps" VALUES ('a77f52ec-bc13-470b-a164-7a67caf99cd8', '2026-12-28', '{"week":{"id":"2026-W53","monday":"2026-12-28","days":[{"date":"2026-12-28","state":"missed"},{"date":"2026-12-29","state":"rest"},{"date":"2026-12-30","state":"missed"},{"date":"2026-12-31","state":"rest"},{"date":"2027-01-01","state":"missed"},{"date":"2027-01-02","state":"paused"},{"date":"2027-01-03","state":"holiday"}],"sessions":0,"excused":0,"holidays":1,"pausedDays":1,"sessionsPerWeek":3,"target":2,"shortfall":2,"outcome":"missed","warmUp":true},"streakBefore":0,"streakAfter":0,"topPlace":null,"tips":["Your routine is paused. When you are ready, resume with a target that feels easy.","That was your warm-up week. This is your first full one, so train early in it."]}');
INSERT INTO "wraps" VALUES ('74a7761f-add6-43b4-a8ce-2c7f9c7e9589', '2026-12-28', '{"week":{"id":"2026-W53","monday":"2026-12-28","days":[{"date":"2026-12-28","state":"missed"},{"date":"2026-12-29","state":"rest"},{"date":"2026-12-30","state":"missed"},{"date":"2026-12-31","state":"rest"},{"date":"2027-01-01","state":"missed"},{"date":"2027-01-02","state":"done"},{"date":"2027-01-03","state":"rest"}],"sessions":1,"excused":0,"holidays":0,"pausedDays":0,"sessionsPerWeek":3,"target":3,"shortfall":2,"outcome":"missed","warmUp":true},"streakBefore":0,"streakAfter":0,"topPlace":null,"tips":["That was your warm-up week. This is your first full one, so train early in it.","Invite a partner. They see your check-ins, and can excuse a day when life gets in the way."]}');
INSERT INTO "wraps" VALUES ('5236f4a3-4b06-4959-ae95-7fa2dde9a1fe', '2026-12-28', '{"week":{"id":"2026-W53","monday":"2026-12-28","days":[{"date":"2026-12-28","state":"missed"},{"date":"2026-12-29","state":"rest"},{"date":"2026-12-30","state":"missed"},{"date":"2026-12-31","state":"rest"},{"date":"2027-01-01","state":"done"},{"date":"2027-01-02","state":"rest"},{"date":"2027-01-03","state":"rest"}],"sessions":1,"excused":0,"holidays":0,"pausedDays":0,"sessionsPerWeek":3,"target":3,"shortfall":2,"outcome":"missed","warmUp":true},"streakBefore":0,"streakAfter":0,"topPlace":null,"tips":["That was your warm-up week. This is your first full one, so train early in it.","One full week is all that a new streak takes."]}');
INSERT INTO "wraps" VALUES ('a77f52ec-bc13-470b-a164-7a67caf99cd8', '2027-01-04', '{"week":{"id":"2027-W01","monday":"2027-01-04","days":[{"date":"2027-01-04","state":"paused"},{"date":"2027-01-05","state":"paused"},{"date":"2027-01-06","state":"paused"},{"date":"2027-01-07","state":"paused"},{"date":"2027-01-08","state":"paused"},{"date":"2027-01-09","state":"paused"},{"date":"2027-01-10","state":"paused"}],"sessions":0,"excused":0,"holidays":0,"pausedDays":7,"sessionsPerWeek":3,"target":3,"shortfall":3,"outcome":"paused","warmUp":false},"streakBefore":0,"streakAfter":0,"topPlace":null,"tips":["Your routine is paused. When you are ready, resume with a target that feels easy.","One full week is all that a new streak takes."]}');
INSERT INTO "wraps" VALUES ('74a7761f-add6-43b4-a8ce-2c7f9c7e9589', '2027-01-04', '{"week":{"id":"2027-W01","monday":"2027-01-04","days":[{"date":"2027-01-04","state":"missed"},{"date":"2027-01-05","state":"rest"},{"date":"2027-01-06","state":"missed"},{"date":"2027-01-07","state":"rest"},{"date":"2027-01-08","state":"missed"},{"date":"2027-01-09","state":"rest"},{"date":"2027-01-10","state":"rest"}],"sessions":0,"excused":0,"holidays":0,"pausedDays":0,"sessionsPerWeek":3,"target":3,"shortfall":3,"outcome":"missed","warmUp":false},"streakBefore":0,"streakAfter":0,"topPlace":null,"tips":["Start small: plan one short session early in the week, and pack your bag the night before.","A target of 3 may be too many for now. A lower one that you hit builds a streak."]}');
INSERT INTO "wraps" VALUES ('5236f4a3-4b06-4959-ae95-7fa2dde9a1fe', '2027-01-04', '{"week":{"id":"2027-W01","monday":"2027-01-04","days":[{"date":"2027-01-04","state":"missed"},{"date":"2027-01-05","state":"rest"},{"date":"2027-01-06","state":"missed"},{"date":"2027-01-07","state":"rest"},{"date":"2027-01-08","state":"missed"},{"date":"2027-01-09","state":"rest"},{"date":"2027-01-10","state":"rest"}],"sessions":0,"excused":0,"holidays":0,"pausedDays":0,"sessionsPerWeek":3,"target":3,"shortfall":3,"outcome":"missed","warmUp":false},"streakBefore":0,"streakAfter":0,"topPlace":null,"tips":["Start small: plan one short session early in the week, and pack your bag the night before.","A target of 3 may be too many for now. A lower one that you hit builds a streak."]}');
INSERT INTO "wraps" VALUES ('174ac239-2214-4b15-919d-0c29f86b7784', '2027-01-04', '{"week":{"id":"2027-W01","monday":"2027-01-04","days":[{"date":"2027-01-04","state":"done"},{"date":"2027-01-05","state":"rest"},{"date":"2027-01-06","state":"done"},{"date":"2027-01-07","state":"rest"},{"date":"2027-01-08","state":"done"},{"date":"2027-01-09","state":"excused"},{"date":"2027-01-10","state":"rest"}],"sessions":3,"excused":1,"holidays":0,"pausedDays":0,"sessionsPerWeek":3,"target":3,"shortfall":0,"outcome":"qualified","warmUp":true},"streakBefore":0,"streakAfter":1,"topPlace":{"name":"Marzipan Gym","sessions":3},"tips":["A skip covered a day. Training early in the week leaves room for surprises later.","Meet your next target to make it 2 weeks in a row."]}');
INSERT INTO "wraps" VALUES ('98ed1ce2-0465-4525-aaeb-c8e8a33f805e', '2027-01-04', '{"week":{"id":"2027-W01","monday":"2027-01-04","days":[{"date":"2027-01-04","state":"done"},{"date":"2027-01-05","state":"rest"},{"date":"2027-01-06","state":"done"},{"date":"2027-01-07","state":"rest"},{"date":"2027-01-08","state":"excused"},{"date":"2027-01-09","state":"rest"},{"date":"2027-01-10","state":"rest"}],"sessions":2,"excused":1,"holidays":0,"pausedDays":0,"sessionsPerWeek":3,"target":3,"shortfall":0,"outcome":"qualified","warmUp":true},"streakBefore":0,"streakAfter":1,"topPlace":{"name":"Iron Works","sessions":2},"tips":["A skip covered a day. Training early in the week leaves room for surprises later.","Meet your next target to make it 2 weeks in a row."]}');
INSERT INTO "wraps" VALUES ('363debeb-63fa-4735-a3f7-52717d388467', '2027-01-04', '{"week":{"id":"2027-W01","monday":"2027-01-04","days":[{"date":"2027-01-04","state":"done"},{"date":"2027-01-05","state":"rest"},{"date":"2027-01-06","state":"missed"},{"date":"2027-01-07","state":"rest"},{"date":"2027-01-08","state":"missed"},{"date":"2027-01-09","state":"rest"},{"date":"2027-01-10","state":"rest"}],"sessions":1,"excused":0,"holidays":0,"pausedDays":0,"sessionsPerWeek":3,"target":3,"shortfall":2,"outcome":"missed","warmUp":true},"streakBefore":0,"streakAfter":0,"topPlace":null,"tips":["That was your warm-up week. This is your first full one, so train early in it.","Invite a partner. They see your check-ins, and can excuse a day when life gets in the way."]}');
INSERT INTO "wraps" VALUES ('808efb02-5fb3-4cd7-92ab-6985bea64cd4', '2027-01-04', '{"week":{"id":"2027-W01","monday":"2027-01-04","days":[{"date":"2027-01-04","state":"missed"},{"date":"2027-01-05","state":"rest"},{"date":"2027-01-06","state":"missed"},{"date":"2027-01-07","state":"rest"},{"date":"2027-01-08","state":"missed"},{"date":"2027-01-09","state":"rest"},{"date":"2027-01-10","state":"rest"}],"sessions":0,"excused":0,"holidays":0,"pausedDays":0,"sessionsPerWeek":3,"target":3,"shortfall":3,"outcome":"missed","warmUp":true},"streakBefore":0,"streakAfter":0,"topPlace":null,"tips":["That was your warm-up week. This is your first full one, so train early in it.","Invite a partner. They see your check-ins, and can excuse a day when life gets in the way."]}');

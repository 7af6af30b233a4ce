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
INSERT INTO "appleGrants" VALUES ('c66d0354-6719-4dfd-a537-bc0a8e76fca7', '63ef31c9-10aa-4b8c-aac6-c6b9cad81af9', 'app.fitnessaccountability', 'token', '78ce033d-c53a-4775-affd-36c1b5e79510');
INSERT INTO "attempts" VALUES ('Z_inxBRBfjupE4N77Jkm1HkCR7Cw26FxQ0LIYKqGibc', 0, 1799758800000);
INSERT INTO "attempts" VALUES ('53KHVh8G2klJBDk7pSrxRTTVjwnuRxsOr6wxKz55g1g', 1, 1799758800000);
INSERT INTO "attempts" VALUES ('TSTPUIpXVi_b_-UWlhxwoPpcdYu1P9XnAVIT9vcj4qA', 1, 1799758800000);
INSERT INTO "attempts" VALUES ('QCT7KLMaqRkolg1VpGbMKvTdDu8cehXOmtuaUlU0AXA', 1, 1799758800000);
INSERT INTO "attempts" VALUES ('D9nM2XJ6Eu9YkCb_bT8gtoHOkKZ1wUnNTPdWamLeSPE', 1, 1799758800000);
INSERT INTO "attempts" VALUES ('EjnByOdLEas2QyZYc6xHQJdM70LUOpLCxqdsuNr5b7I', 1, 1799758800000);
INSERT INTO "blocks" VALUES ('134620c8-7c89-4952-8bc3-94b7f1f42ffa', '63ef31c9-10aa-4b8c-aac6-c6b9cad81af9');
INSERT INTO "blocks" VALUES ('63ef31c9-10aa-4b8c-aac6-c6b9cad81af9', '134620c8-7c89-4952-8bc3-94b7f1f42ffa');
INSERT INTO "challenges" VALUES ('2027-01-11', 10);
INSERT INTO "chatMembers" VALUES ('e062232c-4f16-4629-9124-b8a18bc54fa6', '63ef31c9-10aa-4b8c-aac6-c6b9cad81af9', 1, '2027-01-04', 1);
INSERT INTO "chatMembers" VALUES ('e062232c-4f16-4629-9124-b8a18bc54fa6', 'a39df6a6-e086-40cf-a585-7c78280815dd', 2, '2027-01-04', 2);
INSERT INTO "chatMembers" VALUES ('e062232c-4f16-4629-9124-b8a18bc54fa6', '134620c8-7c89-4952-8bc3-94b7f1f42ffa', 3, '2027-01-04', 3);
INSERT INTO "chatMembers" VALUES ('b2ecdbcb-a182-415c-a3c4-9baa6f8f2195', '63ef31c9-10aa-4b8c-aac6-c6b9cad81af9', 1, '2027-01-04', 1);
INSERT INTO "chatMembers" VALUES ('b2ecdbcb-a182-415c-a3c4-9baa6f8f2195', 'a39df6a6-e086-40cf-a585-7c78280815dd', 2, '2027-01-04', 2);
INSERT INTO "chatMembers" VALUES ('4acc29e1-cde6-4f3d-a98d-806ff3703f93', 'b9eedd6f-a9a6-48dd-99f8-762cb0c9ad92', 1, '2027-01-12', 1);
INSERT INTO "chatMembers" VALUES ('0b3286c1-03ba-48e2-ac42-1aae484d1bd2', '63ef31c9-10aa-4b8c-aac6-c6b9cad81af9', 1, '2027-01-12', 1);
INSERT INTO "chats" VALUES ('e062232c-4f16-4629-9124-b8a18bc54fa6', 15, 0);
INSERT INTO "chats" VALUES ('b2ecdbcb-a182-415c-a3c4-9baa6f8f2195', 17, 0);
INSERT INTO "chats" VALUES ('4acc29e1-cde6-4f3d-a98d-806ff3703f93', 4, 0);
INSERT INTO "chats" VALUES ('0b3286c1-03ba-48e2-ac42-1aae484d1bd2', 2, 0);
INSERT INTO "checkInTallies" VALUES ('2027-01-04', '1', 1);
INSERT INTO "checkInTallies" VALUES ('2027-01-04', 'a', 1);
INSERT INTO "checkInTallies" VALUES ('2027-01-04', '6', 1);
INSERT INTO "checkInTallies" VALUES ('2027-01-06', 'a', 1);
INSERT INTO "checkInTallies" VALUES ('2027-01-06', '6', 1);
INSERT INTO "checkInTallies" VALUES ('2027-01-08', '6', 1);
INSERT INTO "checkIns" VALUES ('4d33a073-5146-4230-8747-a8ffcab5aadf', '134620c8-7c89-4952-8bc3-94b7f1f42ffa', 'fbf2da40-cf41-4ee4-a719-515df0cd2eb2', 52.52, 13.405, 10.0, NULL, 'Unknown place', '2027-01-04', '12:00', 'UTC', 1799064000000, 1799064000000, 'counted', 'counted', 0, 0);
INSERT INTO "checkIns" VALUES ('579144bf-01fc-477f-8355-a4fa5bcd2391', 'a39df6a6-e086-40cf-a585-7c78280815dd', '6d7768fd-3367-4a53-ae86-3ab527dcd1b8', 52.52, 13.405, 10.0, '76cc0699-f76e-4d08-9ce3-839a9f183068', 'Iron Works', '2027-01-04', '13:00', 'UTC', 1799067600000, 1799067600000, 'counted', 'counted', 1, 0);
INSERT INTO "checkIns" VALUES ('6b4973aa-31ba-46c4-a32e-f70f1c2c8ed9', '63ef31c9-10aa-4b8c-aac6-c6b9cad81af9', '6d7274cd-be7e-46f4-9bf7-982b11fa7c18', 48.135791, 11.246813, 10.0, '8ef83432-8787-47f6-87e8-723662988b10', 'Marzipan Gym', '2027-01-04', '13:00', 'UTC', 1799067600000, 1799067600000, 'counted', 'counted', 1, 0);
INSERT INTO "checkIns" VALUES ('a4a5de0e-b29f-4d0f-bef7-ce246ece43c6', 'a39df6a6-e086-40cf-a585-7c78280815dd', 'b3ea131f-9ab5-476a-851b-641872fcb5eb', 52.52, 13.405, 10.0, '76cc0699-f76e-4d08-9ce3-839a9f183068', 'Iron Works', '2027-01-06', '13:00', 'UTC', 1799240400000, 1799240400000, 'counted', 'counted', 0, 0);
INSERT INTO "checkIns" VALUES ('b81fec19-2e91-4145-bf43-1dd3d93ce00f', '63ef31c9-10aa-4b8c-aac6-c6b9cad81af9', 'ec8f75e6-bd01-4d34-ad75-809f314c73fb', 48.135791, 11.246813, 10.0, '8ef83432-8787-47f6-87e8-723662988b10', 'Marzipan Gym', '2027-01-06', '13:00', 'UTC', 1799240400000, 1799240400000, 'counted', 'counted', 0, 0);
INSERT INTO "checkIns" VALUES ('a03f210a-9387-4cbe-a3e7-bf5fe522d92d', '63ef31c9-10aa-4b8c-aac6-c6b9cad81af9', '09caa5b4-14ee-4be8-9b63-b88c8123a4ee', 48.135791, 11.246813, 10.0, '8ef83432-8787-47f6-87e8-723662988b10', 'Marzipan Gym', '2027-01-08', '13:00', 'UTC', 1799413200000, 1799413200000, 'counted', 'counted', 0, 0);
INSERT INTO "contactHashes" VALUES ('b9eedd6f-a9a6-48dd-99f8-762cb0c9ad92', '0YxxIahE7ULHUBTSxVEVRz-D0CprgNXOL1mL_S4bfdA');
INSERT INTO "contactHashes" VALUES ('b9eedd6f-a9a6-48dd-99f8-762cb0c9ad92', 'ZROzX97MLrCav2k7s_moR5WPMQhzy-TR2mWZoMKnGTE');
INSERT INTO "contactHashes" VALUES ('63ef31c9-10aa-4b8c-aac6-c6b9cad81af9', 'nT53QzDnrpMa4_CTrAk0gK4yJf2khlqHBEXW1ajwYq8');
INSERT INTO "contactHashes" VALUES ('63ef31c9-10aa-4b8c-aac6-c6b9cad81af9', 'fudZo5bSwSaXV9voHP2lLLk-h-Me9ZNh7jlitXqEyRE');
INSERT INTO "finalRows" VALUES ('aed3ed1e-25bc-423e-8e74-0d70ca8b5a2a', '2027-01-04', 0, '63ef31c9-10aa-4b8c-aac6-c6b9cad81af9', 'f1f9de34-d23b-4f87-9c66-7a3e767f2e8b', '{"rank":1,"checkIns":3,"lastCapturedAtMs":1799413200000,"lostTieBy":null,"days":[{"date":"2027-01-04","state":"done"},{"date":"2027-01-05","state":"rest"},{"date":"2027-01-06","state":"done"},{"date":"2027-01-07","state":"rest"},{"date":"2027-01-08","state":"done"},{"date":"2027-01-09","state":"excused"},{"date":"2027-01-10","state":"rest"}],"target":3,"streak":1,"absence":null}');
INSERT INTO "finalRows" VALUES ('aed3ed1e-25bc-423e-8e74-0d70ca8b5a2a', '2027-01-04', 1, 'a39df6a6-e086-40cf-a585-7c78280815dd', NULL, '{"rank":2,"checkIns":2,"lastCapturedAtMs":1799240400000,"lostTieBy":null,"days":[{"date":"2027-01-04","state":"done"},{"date":"2027-01-05","state":"rest"},{"date":"2027-01-06","state":"done"},{"date":"2027-01-07","state":"rest"},{"date":"2027-01-08","state":"excused"},{"date":"2027-01-09","state":"rest"},{"date":"2027-01-10","state":"rest"}],"target":3,"streak":1,"absence":null}');
INSERT INTO "finalRows" VALUES ('aed3ed1e-25bc-423e-8e74-0d70ca8b5a2a', '2027-01-04', 2, '134620c8-7c89-4952-8bc3-94b7f1f42ffa', NULL, '{"rank":3,"checkIns":1,"lastCapturedAtMs":1799064000000,"lostTieBy":null,"days":[{"date":"2027-01-04","state":"done"},{"date":"2027-01-05","state":"rest"},{"date":"2027-01-06","state":"missed"},{"date":"2027-01-07","state":"rest"},{"date":"2027-01-08","state":"missed"},{"date":"2027-01-09","state":"rest"},{"date":"2027-01-10","state":"rest"}],"target":3,"streak":0,"absence":null}');
INSERT INTO "groups" VALUES ('aed3ed1e-25bc-423e-8e74-0d70ca8b5a2a', 'Dawn Patrol', 'AAFYEX', '63ef31c9-10aa-4b8c-aac6-c6b9cad81af9', 'e062232c-4f16-4629-9124-b8a18bc54fa6', '2027-01-04', '2027-01-11');
INSERT INTO "groups" VALUES ('73840487-1985-4333-9c26-535903da3beb', 'Dawn Patrol', 'X4X73H', 'b9eedd6f-a9a6-48dd-99f8-762cb0c9ad92', '4acc29e1-cde6-4f3d-a98d-806ff3703f93', '2027-01-11', '2027-01-11');
INSERT INTO "groups" VALUES ('5a8d6db9-7a0e-4a44-abc4-85b4e9f1d9d0', 'Dawn Patrol', 'PKTHDM', '63ef31c9-10aa-4b8c-aac6-c6b9cad81af9', '0b3286c1-03ba-48e2-ac42-1aae484d1bd2', '2027-01-11', '2027-01-11');
INSERT INTO "holidays" VALUES ('bb999501-3a38-4614-a21b-253f0c1a5d41', '63ef31c9-10aa-4b8c-aac6-c6b9cad81af9', '2027-02-01', '2027-02-05');
INSERT INTO "identities" VALUES ('apple', 'provider-subject-of-ada', '63ef31c9-10aa-4b8c-aac6-c6b9cad81af9');
INSERT INTO "identities" VALUES ('google', 'provider-subject-of-ada', '63ef31c9-10aa-4b8c-aac6-c6b9cad81af9');
INSERT INTO "invites" VALUES ('dkwYMA4BQbUcBRKp40OEbWWs37S_MYzhmEOIiH7QeJU', '63ef31c9-10aa-4b8c-aac6-c6b9cad81af9', 1800273600000, 'a39df6a6-e086-40cf-a585-7c78280815dd', 'b2ecdbcb-a182-415c-a3c4-9baa6f8f2195', NULL);
INSERT INTO "invites" VALUES ('6RItywtaNjzZ8tCAAuaplGtKokW9x7EwL2pZQJxYbhA', '63ef31c9-10aa-4b8c-aac6-c6b9cad81af9', 1800964800000, NULL, NULL, NULL);
INSERT INTO "invites" VALUES ('eDp9Hf79OVMQxfbecrwrUfr55hqN8yzpgKN7K2rUZo0', '63ef31c9-10aa-4b8c-aac6-c6b9cad81af9', 1800964800000, NULL, NULL, 'aed3ed1e-25bc-423e-8e74-0d70ca8b5a2a');
INSERT INTO "jobs" VALUES ('sweep-uploads', '', 1799755260000);
INSERT INTO "jobs" VALUES ('forget-attempts', '', 1799758800000);
INSERT INTO "jobs" VALUES ('daily-review', '63ef31c9-10aa-4b8c-aac6-c6b9cad81af9', 1799755200000);
INSERT INTO "jobs" VALUES ('daily-review', 'b9eedd6f-a9a6-48dd-99f8-762cb0c9ad92', 1799755200000);
INSERT INTO "jobs" VALUES ('daily-review', 'a39df6a6-e086-40cf-a585-7c78280815dd', 1799830800000);
INSERT INTO "jobs" VALUES ('daily-review', '134620c8-7c89-4952-8bc3-94b7f1f42ffa', 1799830800000);
INSERT INTO "jobs" VALUES ('finalise-weeks', 'aed3ed1e-25bc-423e-8e74-0d70ca8b5a2a', 1800252000000);
INSERT INTO "jobs" VALUES ('weekly-review', '63ef31c9-10aa-4b8c-aac6-c6b9cad81af9', 1800259200000);
INSERT INTO "jobs" VALUES ('weekly-review', 'b9eedd6f-a9a6-48dd-99f8-762cb0c9ad92', 1800259200000);
INSERT INTO "jobs" VALUES ('weekly-review', 'a39df6a6-e086-40cf-a585-7c78280815dd', 1800259200000);
INSERT INTO "jobs" VALUES ('weekly-review', '134620c8-7c89-4952-8bc3-94b7f1f42ffa', 1800259200000);
INSERT INTO "jobs" VALUES ('finalise-weeks', '73840487-1985-4333-9c26-535903da3beb', 1799755200000);
INSERT INTO "jobs" VALUES ('finalise-weeks', '5a8d6db9-7a0e-4a44-abc4-85b4e9f1d9d0', 1799755200000);
INSERT INTO "jobs" VALUES ('skip-reminder', 'a082934e-2be9-41d6-8a06-eb93af3f3a8b', 1799874000000);
INSERT INTO "jobs" VALUES ('skip-mail', 'a082934e-2be9-41d6-8a06-eb93af3f3a8b', 1799756100000);
INSERT INTO "jobs" VALUES ('skip-expiry', 'a082934e-2be9-41d6-8a06-eb93af3f3a8b', 1799884800000);
INSERT INTO "jobs" VALUES ('skip-reminder', '97395f7a-555f-4ae7-86e9-28de7f7a107e', 1800046800000);
INSERT INTO "jobs" VALUES ('skip-mail', '97395f7a-555f-4ae7-86e9-28de7f7a107e', 1799756100000);
INSERT INTO "jobs" VALUES ('skip-expiry', '97395f7a-555f-4ae7-86e9-28de7f7a107e', 1800057600000);
INSERT INTO "jobs" VALUES ('skip-reminder', '545cbfb7-0379-4eac-957f-a6a22bd1ab7d', 1800046800000);
INSERT INTO "jobs" VALUES ('skip-mail', '545cbfb7-0379-4eac-957f-a6a22bd1ab7d', 1799756100000);
INSERT INTO "jobs" VALUES ('skip-expiry', '545cbfb7-0379-4eac-957f-a6a22bd1ab7d', 1800057600000);
INSERT INTO "medals" VALUES ('134620c8-7c89-4952-8bc3-94b7f1f42ffa', 'first-check-in', 1799064000000);
INSERT INTO "medals" VALUES ('a39df6a6-e086-40cf-a585-7c78280815dd', 'first-check-in', 1799067600000);
INSERT INTO "medals" VALUES ('63ef31c9-10aa-4b8c-aac6-c6b9cad81af9', 'first-check-in', 1799067600000);
INSERT INTO "messages" VALUES ('494a7a3b-69d4-43e6-a14c-09761f910f77', 'b2ecdbcb-a182-415c-a3c4-9baa6f8f2195', 3, 4, 'skip', 'a39df6a6-e086-40cf-a585-7c78280815dd', NULL, NULL, 'eccc1cac-73f1-4219-b689-0b963555263c', 1799064000000);
INSERT INTO "messages" VALUES ('a7a876c3-08da-46e4-9b4d-40ec725e790f', 'b2ecdbcb-a182-415c-a3c4-9baa6f8f2195', 5, 6, 'skip', '63ef31c9-10aa-4b8c-aac6-c6b9cad81af9', NULL, NULL, 'd2e3a08a-21b4-4cd2-b750-39bdf06af2db', 1799064000000);
INSERT INTO "messages" VALUES ('fe5f7f27-e3cc-4e41-9485-d1a357c71f6f', 'e062232c-4f16-4629-9124-b8a18bc54fa6', 4, 4, 'checkin', '134620c8-7c89-4952-8bc3-94b7f1f42ffa', NULL, NULL, '4d33a073-5146-4230-8747-a8ffcab5aadf', 1799064000000);
INSERT INTO "messages" VALUES ('cf62b847-4e2a-471e-91d7-8c4e29df10b9', 'e062232c-4f16-4629-9124-b8a18bc54fa6', 5, 5, 'checkin', 'a39df6a6-e086-40cf-a585-7c78280815dd', NULL, NULL, '579144bf-01fc-477f-8355-a4fa5bcd2391', 1799067600000);
INSERT INTO "messages" VALUES ('684be228-37bf-4e05-8ac3-cc9e9e4d20ba', 'b2ecdbcb-a182-415c-a3c4-9baa6f8f2195', 7, 7, 'checkin', 'a39df6a6-e086-40cf-a585-7c78280815dd', NULL, NULL, '579144bf-01fc-477f-8355-a4fa5bcd2391', 1799067600000);
INSERT INTO "messages" VALUES ('8c481e39-efc2-4d2a-b0ab-9cc86a4e3ca2', 'e062232c-4f16-4629-9124-b8a18bc54fa6', 6, 6, 'checkin', '63ef31c9-10aa-4b8c-aac6-c6b9cad81af9', NULL, NULL, '6b4973aa-31ba-46c4-a32e-f70f1c2c8ed9', 1799067600000);
INSERT INTO "messages" VALUES ('89d4cd2c-2f80-4f70-a8ef-73bc7e7df139', 'b2ecdbcb-a182-415c-a3c4-9baa6f8f2195', 8, 8, 'checkin', '63ef31c9-10aa-4b8c-aac6-c6b9cad81af9', NULL, NULL, '6b4973aa-31ba-46c4-a32e-f70f1c2c8ed9', 1799067600000);
INSERT INTO "messages" VALUES ('fc40c9f4-1bd0-4fa6-ae20-f4733932d2a6', 'e062232c-4f16-4629-9124-b8a18bc54fa6', 7, 7, 'checkin', 'a39df6a6-e086-40cf-a585-7c78280815dd', NULL, NULL, 'a4a5de0e-b29f-4d0f-bef7-ce246ece43c6', 1799240400000);
INSERT INTO "messages" VALUES ('0fc7df01-a267-41ff-b522-eecf82d34c7b', 'b2ecdbcb-a182-415c-a3c4-9baa6f8f2195', 9, 9, 'checkin', 'a39df6a6-e086-40cf-a585-7c78280815dd', NULL, NULL, 'a4a5de0e-b29f-4d0f-bef7-ce246ece43c6', 1799240400000);
INSERT INTO "messages" VALUES ('8e7d96e5-dbcf-44b6-b439-9fa9738546d2', 'e062232c-4f16-4629-9124-b8a18bc54fa6', 8, 8, 'checkin', '63ef31c9-10aa-4b8c-aac6-c6b9cad81af9', NULL, NULL, 'b81fec19-2e91-4145-bf43-1dd3d93ce00f', 1799240400000);
INSERT INTO "messages" VALUES ('8d247684-8050-46e2-9d9e-752dd8082b92', 'b2ecdbcb-a182-415c-a3c4-9baa6f8f2195', 10, 10, 'checkin', '63ef31c9-10aa-4b8c-aac6-c6b9cad81af9', NULL, NULL, 'b81fec19-2e91-4145-bf43-1dd3d93ce00f', 1799240400000);
INSERT INTO "messages" VALUES ('bd62cd76-ffe0-4eda-9b3b-5814b18624a4', 'e062232c-4f16-4629-9124-b8a18bc54fa6', 9, 9, 'checkin', '63ef31c9-10aa-4b8c-aac6-c6b9cad81af9', NULL, NULL, 'a03f210a-9387-4cbe-a3e7-bf5fe522d92d', 1799413200000);
INSERT INTO "messages" VALUES ('9da8d013-a426-43b5-9796-e9d68865c750', 'b2ecdbcb-a182-415c-a3c4-9baa6f8f2195', 11, 11, 'checkin', '63ef31c9-10aa-4b8c-aac6-c6b9cad81af9', NULL, NULL, 'a03f210a-9387-4cbe-a3e7-bf5fe522d92d', 1799413200000);
INSERT INTO "messages" VALUES ('2a23b1bc-2782-4186-8507-46c8e77e2d60', 'e062232c-4f16-4629-9124-b8a18bc54fa6', 10, 10, 'winner', NULL, NULL, NULL, 'f1f9de34-d23b-4f87-9c66-7a3e767f2e8b', 1799755200000);
INSERT INTO "messages" VALUES ('3ce65e39-5820-43f2-975d-cba33594e922', '4acc29e1-cde6-4f3d-a98d-806ff3703f93', 3, 3, 'text', '63ef31c9-10aa-4b8c-aac6-c6b9cad81af9', 'Marzipan', NULL, NULL, 1799755200000);
INSERT INTO "messages" VALUES ('a832c8b3-af0f-4b3f-9e7a-0d8e77bad9cb', '0b3286c1-03ba-48e2-ac42-1aae484d1bd2', 2, 2, 'text', '63ef31c9-10aa-4b8c-aac6-c6b9cad81af9', 'Marzipan', NULL, NULL, 1799755200000);
INSERT INTO "messages" VALUES ('972a9ecb-0d5a-469e-b24a-0d49094c5cc5', '4acc29e1-cde6-4f3d-a98d-806ff3703f93', 4, 4, 'text', 'b9eedd6f-a9a6-48dd-99f8-762cb0c9ad92', 'Liquorice', NULL, NULL, 1799755200000);
INSERT INTO "messages" VALUES ('3330c708-5f9d-486a-8a51-d4203db3a258', 'b2ecdbcb-a182-415c-a3c4-9baa6f8f2195', 12, 13, 'text', '63ef31c9-10aa-4b8c-aac6-c6b9cad81af9', 'Marzipan', NULL, NULL, 1799755200000);
INSERT INTO "messages" VALUES ('dfe043fa-95b1-4a97-ac5e-66a3085db96c', 'b2ecdbcb-a182-415c-a3c4-9baa6f8f2195', 14, 15, 'text', 'a39df6a6-e086-40cf-a585-7c78280815dd', 'Well said', '3330c708-5f9d-486a-8a51-d4203db3a258', NULL, 1799755200000);
INSERT INTO "messages" VALUES ('caf8173b-57a5-4915-a6b9-91de018fcf6a', 'e062232c-4f16-4629-9124-b8a18bc54fa6', 11, 12, 'text', '63ef31c9-10aa-4b8c-aac6-c6b9cad81af9', 'Marzipan', NULL, NULL, 1799755200000);
INSERT INTO "messages" VALUES ('739de5f9-bdec-4608-9e1b-5759a7741cb5', 'e062232c-4f16-4629-9124-b8a18bc54fa6', 13, 14, 'text', 'a39df6a6-e086-40cf-a585-7c78280815dd', 'Well said', 'caf8173b-57a5-4915-a6b9-91de018fcf6a', NULL, 1799755200000);
INSERT INTO "messages" VALUES ('efc89a31-c7db-489e-ad35-83cb1522a203', 'b2ecdbcb-a182-415c-a3c4-9baa6f8f2195', 16, 16, 'skip', '63ef31c9-10aa-4b8c-aac6-c6b9cad81af9', NULL, NULL, '97395f7a-555f-4ae7-86e9-28de7f7a107e', 1799755200000);
INSERT INTO "messages" VALUES ('2f3b6773-f2ce-48e6-9b4d-df49e1e89504', 'b2ecdbcb-a182-415c-a3c4-9baa6f8f2195', 17, 17, 'skip', 'a39df6a6-e086-40cf-a585-7c78280815dd', NULL, NULL, '545cbfb7-0379-4eac-957f-a6a22bd1ab7d', 1799755200000);
INSERT INTO "messages" VALUES ('75af3567-a78e-40d0-a1a9-387a1d4e772b', 'e062232c-4f16-4629-9124-b8a18bc54fa6', 15, 15, 'text', '63ef31c9-10aa-4b8c-aac6-c6b9cad81af9', 'Marzipan', NULL, NULL, 1799755200000);
INSERT INTO "migrations" VALUES ('001-check-ins');
INSERT INTO "migrations" VALUES ('002-partners');
INSERT INTO "migrations" VALUES ('003-groups');
INSERT INTO "migrations" VALUES ('004-progress-and-safety');
INSERT INTO "mutedTopics" VALUES ('63ef31c9-10aa-4b8c-aac6-c6b9cad81af9', 'leaderboard');
INSERT INTO "notifications" VALUES ('63ef31c9-10aa-4b8c-aac6-c6b9cad81af9', 'partner-joined:b2ecdbcb-a182-415c-a3c4-9baa6f8f2195', 1799064000000000, 'partner-joined', 'a39df6a6-e086-40cf-a585-7c78280815dd', 'Ben is now your partner', 'You will see each other''s check-ins, and can ask each other for a skip.', '/chat/b2ecdbcb-a182-415c-a3c4-9baa6f8f2195', 0, 1799064000000);
INSERT INTO "notifications" VALUES ('63ef31c9-10aa-4b8c-aac6-c6b9cad81af9', 'skip-requested:eccc1cac-73f1-4219-b689-0b963555263c', 1799064000000002, 'skip-requested', 'a39df6a6-e086-40cf-a585-7c78280815dd', 'Ben asks to skip a day', 'Approve or decline Friday 8 January.', '/skips/eccc1cac-73f1-4219-b689-0b963555263c', 0, 1799064000000);
INSERT INTO "notifications" VALUES ('a39df6a6-e086-40cf-a585-7c78280815dd', 'skip-decided:eccc1cac-73f1-4219-b689-0b963555263c', 1799064000000003, 'skip-decided', '63ef31c9-10aa-4b8c-aac6-c6b9cad81af9', 'Adalind Quill approved your skip', 'Friday 8 January is excused.', '/skips/eccc1cac-73f1-4219-b689-0b963555263c', 0, 1799064000000);
INSERT INTO "notifications" VALUES ('a39df6a6-e086-40cf-a585-7c78280815dd', 'skip-requested:d2e3a08a-21b4-4cd2-b750-39bdf06af2db', 1799064000000005, 'skip-requested', '63ef31c9-10aa-4b8c-aac6-c6b9cad81af9', 'Adalind Quill asks to skip a day', 'Approve or decline Saturday 9 January.', '/skips/d2e3a08a-21b4-4cd2-b750-39bdf06af2db', 0, 1799064000000);
INSERT INTO "notifications" VALUES ('63ef31c9-10aa-4b8c-aac6-c6b9cad81af9', 'skip-decided:d2e3a08a-21b4-4cd2-b750-39bdf06af2db', 1799064000000006, 'skip-decided', 'a39df6a6-e086-40cf-a585-7c78280815dd', 'Ben approved your skip', 'Saturday 9 January is excused.', '/skips/d2e3a08a-21b4-4cd2-b750-39bdf06af2db', 0, 1799064000000);
INSERT INTO "notifications" VALUES ('134620c8-7c89-4952-8bc3-94b7f1f42ffa', 'medal:first-check-in', 1799064000000007, 'medal', '134620c8-7c89-4952-8bc3-94b7f1f42ffa', 'New medal: First step', 'Make your first counted check-in: done.', '/progress/medals', 0, 1799064000000);
INSERT INTO "notifications" VALUES ('a39df6a6-e086-40cf-a585-7c78280815dd', 'medal:first-check-in', 1799067600000000, 'medal', 'a39df6a6-e086-40cf-a585-7c78280815dd', 'New medal: First step', 'Make your first counted check-in: done.', '/progress/medals', 0, 1799067600000);
INSERT INTO "notifications" VALUES ('63ef31c9-10aa-4b8c-aac6-c6b9cad81af9', 'medal:first-check-in', 1799067600000001, 'medal', '63ef31c9-10aa-4b8c-aac6-c6b9cad81af9', 'New medal: First step', 'Make your first counted check-in: done.', '/progress/medals', 0, 1799067600000);
INSERT INTO "notifications" VALUES ('a39df6a6-e086-40cf-a585-7c78280815dd', 'overtaken:aed3ed1e-25bc-423e-8e74-0d70ca8b5a2a:2027-01-04', 1799067600000002, 'overtaken', '63ef31c9-10aa-4b8c-aac6-c6b9cad81af9', 'Adalind Quill overtook you', 'You are now 3rd in Dawn Patrol.', '/chat/e062232c-4f16-4629-9124-b8a18bc54fa6/leaderboard?week=2027-W01', 0, 1799067600000);
INSERT INTO "notifications" VALUES ('134620c8-7c89-4952-8bc3-94b7f1f42ffa', 'overtaken:aed3ed1e-25bc-423e-8e74-0d70ca8b5a2a:2027-01-06', 1799240400000000, 'overtaken', 'a39df6a6-e086-40cf-a585-7c78280815dd', 'Ben overtook you', 'You are now 2nd in Dawn Patrol.', '/chat/e062232c-4f16-4629-9124-b8a18bc54fa6/leaderboard?week=2027-W01', 0, 1799240400000);
INSERT INTO "notifications" VALUES ('63ef31c9-10aa-4b8c-aac6-c6b9cad81af9', 'overtaken:aed3ed1e-25bc-423e-8e74-0d70ca8b5a2a:2027-01-06', 1799240400000001, 'overtaken', 'a39df6a6-e086-40cf-a585-7c78280815dd', 'Ben overtook you', 'You are now 3rd in Dawn Patrol.', '/chat/e062232c-4f16-4629-9124-b8a18bc54fa6/leaderboard?week=2027-W01', 0, 1799240400000);
INSERT INTO "notifications" VALUES ('a39df6a6-e086-40cf-a585-7c78280815dd', 'overtaken:aed3ed1e-25bc-423e-8e74-0d70ca8b5a2a:2027-01-06', 1799240400000003, 'overtaken', '63ef31c9-10aa-4b8c-aac6-c6b9cad81af9', 'Adalind Quill overtook you', 'You are now 2nd in Dawn Patrol.', '/chat/e062232c-4f16-4629-9124-b8a18bc54fa6/leaderboard?week=2027-W01', 0, 1799240400000);
INSERT INTO "notifications" VALUES ('b9eedd6f-a9a6-48dd-99f8-762cb0c9ad92', 'at-risk:b9eedd6f-a9a6-48dd-99f8-762cb0c9ad92:2027-01-06', 1799240400000004, 'at-risk', 'b9eedd6f-a9a6-48dd-99f8-762cb0c9ad92', 'Add a day this week', 'You need 3 sessions to start a streak this week, and any day counts. It is your warm-up week, so there is nothing to lose.', '/', 0, 1799240400000);
INSERT INTO "notifications" VALUES ('b9eedd6f-a9a6-48dd-99f8-762cb0c9ad92', 'at-risk:b9eedd6f-a9a6-48dd-99f8-762cb0c9ad92:2027-01-08', 1799413200000000, 'at-risk', 'b9eedd6f-a9a6-48dd-99f8-762cb0c9ad92', 'Last chance this week', 'You need 3 sessions to start a streak this week, so every free day left counts. It is your warm-up week, so there is nothing to lose.', '/', 0, 1799413200000);
INSERT INTO "notifications" VALUES ('134620c8-7c89-4952-8bc3-94b7f1f42ffa', 'at-risk:134620c8-7c89-4952-8bc3-94b7f1f42ffa:2027-01-08', 1799413200000001, 'at-risk', '134620c8-7c89-4952-8bc3-94b7f1f42ffa', 'Add a day this week', 'You need 2 sessions to start a streak this week, and any day counts. It is your warm-up week, so there is nothing to lose.', '/', 0, 1799413200000);
INSERT INTO "notifications" VALUES ('63ef31c9-10aa-4b8c-aac6-c6b9cad81af9', 'at-risk:63ef31c9-10aa-4b8c-aac6-c6b9cad81af9:2027-01-12', 1799755200000000, 'at-risk', '63ef31c9-10aa-4b8c-aac6-c6b9cad81af9', 'Add a day this week', 'You need 3 sessions, more than your training days left. Add a day, ask a partner for a skip, book a holiday or pause.', '/', 0, 1799755200000);
INSERT INTO "notifications" VALUES ('a39df6a6-e086-40cf-a585-7c78280815dd', 'at-risk:63ef31c9-10aa-4b8c-aac6-c6b9cad81af9:2027-01-12', 1799755200000001, 'at-risk', '63ef31c9-10aa-4b8c-aac6-c6b9cad81af9', 'Adalind Quill''s week is at risk', 'Adalind Quill needs 3 more sessions and has to add a day. A nudge may help.', '/chat/b2ecdbcb-a182-415c-a3c4-9baa6f8f2195', 0, 1799755200000);
INSERT INTO "notifications" VALUES ('b9eedd6f-a9a6-48dd-99f8-762cb0c9ad92', 'at-risk:b9eedd6f-a9a6-48dd-99f8-762cb0c9ad92:2027-01-12', 1799755200000002, 'at-risk', 'b9eedd6f-a9a6-48dd-99f8-762cb0c9ad92', 'Add a day this week', 'You need 3 sessions, more than your training days left. Add a day, ask a partner for a skip, book a holiday or pause.', '/', 0, 1799755200000);
INSERT INTO "notifications" VALUES ('a39df6a6-e086-40cf-a585-7c78280815dd', 'at-risk:a39df6a6-e086-40cf-a585-7c78280815dd:2027-01-12', 1799755200000003, 'at-risk', 'a39df6a6-e086-40cf-a585-7c78280815dd', 'Add a day this week', 'You need 3 sessions, more than your training days left. Add a day, ask a partner for a skip, book a holiday or pause.', '/', 0, 1799755200000);
INSERT INTO "notifications" VALUES ('63ef31c9-10aa-4b8c-aac6-c6b9cad81af9', 'at-risk:a39df6a6-e086-40cf-a585-7c78280815dd:2027-01-12', 1799755200000004, 'at-risk', 'a39df6a6-e086-40cf-a585-7c78280815dd', 'Ben''s week is at risk', 'Ben needs 3 more sessions and has to add a day. A nudge may help.', '/chat/b2ecdbcb-a182-415c-a3c4-9baa6f8f2195', 0, 1799755200000);
INSERT INTO "notifications" VALUES ('134620c8-7c89-4952-8bc3-94b7f1f42ffa', 'at-risk:134620c8-7c89-4952-8bc3-94b7f1f42ffa:2027-01-12', 1799755200000005, 'at-risk', '134620c8-7c89-4952-8bc3-94b7f1f42ffa', 'Add a day this week', 'You need 3 sessions, more than your training days left. Add a day, ask a partner for a skip, book a holiday or pause.', '/', 0, 1799755200000);
INSERT INTO "notifications" VALUES ('63ef31c9-10aa-4b8c-aac6-c6b9cad81af9', 'week-won:f1f9de34-d23b-4f87-9c66-7a3e767f2e8b', 1799755200000007, 'week-won', '63ef31c9-10aa-4b8c-aac6-c6b9cad81af9', 'Adalind Quill won the week', 'First in Dawn Patrol, with 3 check-ins.', '/chat/e062232c-4f16-4629-9124-b8a18bc54fa6/leaderboard?week=2027-W01', 0, 1799755200000);
INSERT INTO "notifications" VALUES ('a39df6a6-e086-40cf-a585-7c78280815dd', 'week-won:f1f9de34-d23b-4f87-9c66-7a3e767f2e8b', 1799755200000008, 'week-won', '63ef31c9-10aa-4b8c-aac6-c6b9cad81af9', 'Adalind Quill won the week', 'First in Dawn Patrol, with 3 check-ins.', '/chat/e062232c-4f16-4629-9124-b8a18bc54fa6/leaderboard?week=2027-W01', 0, 1799755200000);
INSERT INTO "notifications" VALUES ('63ef31c9-10aa-4b8c-aac6-c6b9cad81af9', 'wrap:2027-W01', 1799755200000009, 'wrap', '63ef31c9-10aa-4b8c-aac6-c6b9cad81af9', 'Your weekly wrap is here', '3 sessions last week, against a target of 3.', '/progress/wrap', 0, 1799755200000);
INSERT INTO "notifications" VALUES ('b9eedd6f-a9a6-48dd-99f8-762cb0c9ad92', 'wrap:2027-W01', 1799755200000010, 'wrap', 'b9eedd6f-a9a6-48dd-99f8-762cb0c9ad92', 'Your weekly wrap is here', '0 sessions last week, against a target of 3.', '/progress/wrap', 0, 1799755200000);
INSERT INTO "notifications" VALUES ('a39df6a6-e086-40cf-a585-7c78280815dd', 'wrap:2027-W01', 1799755200000011, 'wrap', 'a39df6a6-e086-40cf-a585-7c78280815dd', 'Your weekly wrap is here', '2 sessions last week, against a target of 3.', '/progress/wrap', 0, 1799755200000);
INSERT INTO "notifications" VALUES ('134620c8-7c89-4952-8bc3-94b7f1f42ffa', 'wrap:2027-W01', 1799755200000012, 'wrap', '134620c8-7c89-4952-8bc3-94b7f1f42ffa', 'Your weekly wrap is here', '1 session last week, against a target of 3.', '/progress/wrap', 0, 1799755200000);
INSERT INTO "notifications" VALUES ('a39df6a6-e086-40cf-a585-7c78280815dd', 'skip-requested:97395f7a-555f-4ae7-86e9-28de7f7a107e', 1799755200000018, 'skip-requested', '63ef31c9-10aa-4b8c-aac6-c6b9cad81af9', 'Adalind Quill asks to skip a day', 'Approve or decline Friday 15 January.', '/skips/97395f7a-555f-4ae7-86e9-28de7f7a107e', 0, 1799755200000);
INSERT INTO "notifications" VALUES ('63ef31c9-10aa-4b8c-aac6-c6b9cad81af9', 'skip-requested:545cbfb7-0379-4eac-957f-a6a22bd1ab7d', 1799755200000020, 'skip-requested', 'a39df6a6-e086-40cf-a585-7c78280815dd', 'Ben asks to skip a day', 'Approve or decline Friday 15 January.', '/skips/545cbfb7-0379-4eac-957f-a6a22bd1ab7d', 0, 1799755200000);
INSERT INTO "notifications" VALUES ('b9eedd6f-a9a6-48dd-99f8-762cb0c9ad92', 'partner-requested:63ef31c9-10aa-4b8c-aac6-c6b9cad81af9', 1799755200000021, 'partner-requested', '63ef31c9-10aa-4b8c-aac6-c6b9cad81af9', 'Adalind Quill wants to be your partner', 'They have your number in their contacts. Nothing is shared unless you accept.', '/partners', 0, 1799755200000);
INSERT INTO "offers" VALUES ('46f17c8a-733f-4eef-a08c-6a12b459c476', 'Corner Gym', 'A free week', 'WEEK', 1799841600000);
INSERT INTO "partnerRequests" VALUES ('63ef31c9-10aa-4b8c-aac6-c6b9cad81af9', 'b9eedd6f-a9a6-48dd-99f8-762cb0c9ad92', 1799755200000);
INSERT INTO "partners" VALUES ('63ef31c9-10aa-4b8c-aac6-c6b9cad81af9', 'a39df6a6-e086-40cf-a585-7c78280815dd', 'b2ecdbcb-a182-415c-a3c4-9baa6f8f2195', 1799064000000);
INSERT INTO "partners" VALUES ('a39df6a6-e086-40cf-a585-7c78280815dd', '63ef31c9-10aa-4b8c-aac6-c6b9cad81af9', 'b2ecdbcb-a182-415c-a3c4-9baa6f8f2195', 1799064000000);
INSERT INTO "places" VALUES ('8ef83432-8787-47f6-87e8-723662988b10', '63ef31c9-10aa-4b8c-aac6-c6b9cad81af9', 'Marzipan Gym', 48.135791, 11.246813, 150, 1799064000000);
INSERT INTO "places" VALUES ('76cc0699-f76e-4d08-9ce3-839a9f183068', 'a39df6a6-e086-40cf-a585-7c78280815dd', 'Iron Works', 52.52, 13.405, 150, 1799064000000);
INSERT INTO "places" VALUES ('41b4727d-4d11-4b6c-a9ec-f9e331b75d25', 'b9eedd6f-a9a6-48dd-99f8-762cb0c9ad92', 'Liquorice', 52.52, 13.405, 150, 1799064000000);
INSERT INTO "reactions" VALUES ('3330c708-5f9d-486a-8a51-d4203db3a258', 'a39df6a6-e086-40cf-a585-7c78280815dd', '💪', 13);
INSERT INTO "reactions" VALUES ('dfe043fa-95b1-4a97-ac5e-66a3085db96c', '63ef31c9-10aa-4b8c-aac6-c6b9cad81af9', '💪', 15);
INSERT INTO "reactions" VALUES ('caf8173b-57a5-4915-a6b9-91de018fcf6a', 'a39df6a6-e086-40cf-a585-7c78280815dd', '💪', 12);
INSERT INTO "reactions" VALUES ('739de5f9-bdec-4608-9e1b-5759a7741cb5', '63ef31c9-10aa-4b8c-aac6-c6b9cad81af9', '💪', 14);
INSERT INTO "secrets" VALUES ('contacts', 'YPLLIXBK0WbHrNx-x0RDWdAUOgr1aXNTEaWdaVA3O5g');
INSERT INTO "sessions" VALUES ('6GcRa5q73TIug3h9nZT2aAu7PdtOO9Y6ngbOxcq2p-I', '63ef31c9-10aa-4b8c-aac6-c6b9cad81af9', 1799064000000);
INSERT INTO "sessions" VALUES ('qj0iHKkqUDCaltWz1n6Pr34eTBvejY8jH1FyocCWjIU', '63ef31c9-10aa-4b8c-aac6-c6b9cad81af9', 1799064000000);
INSERT INTO "sessions" VALUES ('N1vLqPGa6tZf7Vp51WGRkIoMZYUVuH-shoj9MudlphM', '63ef31c9-10aa-4b8c-aac6-c6b9cad81af9', 1799064000000);
INSERT INTO "sessions" VALUES ('4mg2CS84xKuwLXTHrauIo2OEzBz-XpO904egP2lblgQ', 'a39df6a6-e086-40cf-a585-7c78280815dd', 1799064000000);
INSERT INTO "sessions" VALUES ('MFeYtzr-KwEkejI-GVvzOR-8w2k1ZWb4lRp4pfFBDKU', '134620c8-7c89-4952-8bc3-94b7f1f42ffa', 1799064000000);
INSERT INTO "sessions" VALUES ('EJy7o10oAH3spnlmhxYue-DV9-RafS7dC3Lu8XVF5Mg', 'b9eedd6f-a9a6-48dd-99f8-762cb0c9ad92', 1799064000000);
INSERT INTO "signInCodes" VALUES ('adalind@example.com', 'VXLExxBCJOsfLLOfXIGA3iJJzveED2CTiLPJ1v4By3U', 0, 1799755800000);
INSERT INTO "skipRequests" VALUES ('eccc1cac-73f1-4219-b689-0b963555263c', 'a39df6a6-e086-40cf-a585-7c78280815dd', '63ef31c9-10aa-4b8c-aac6-c6b9cad81af9', 'b2ecdbcb-a182-415c-a3c4-9baa6f8f2195', '2027-01-08', 'approved', NULL, 'A wedding', 'Marzipan', 1799064000000001, 1799064000000, 1799452800000);
INSERT INTO "skipRequests" VALUES ('d2e3a08a-21b4-4cd2-b750-39bdf06af2db', '63ef31c9-10aa-4b8c-aac6-c6b9cad81af9', 'a39df6a6-e086-40cf-a585-7c78280815dd', 'b2ecdbcb-a182-415c-a3c4-9baa6f8f2195', '2027-01-09', 'approved', NULL, 'Marzipan', NULL, 1799064000000004, 1799064000000, 1799539200000);
INSERT INTO "skipRequests" VALUES ('a082934e-2be9-41d6-8a06-eb93af3f3a8b', '63ef31c9-10aa-4b8c-aac6-c6b9cad81af9', 'b9eedd6f-a9a6-48dd-99f8-762cb0c9ad92', NULL, '2027-01-13', 'declined', NULL, 'Marzipan', 'Liquorice', 1799755200000014, 1799755200000, 1799884800000);
INSERT INTO "skipRequests" VALUES ('97395f7a-555f-4ae7-86e9-28de7f7a107e', '63ef31c9-10aa-4b8c-aac6-c6b9cad81af9', 'a39df6a6-e086-40cf-a585-7c78280815dd', 'b2ecdbcb-a182-415c-a3c4-9baa6f8f2195', '2027-01-15', 'pending', NULL, 'Marzipan', NULL, 1799755200000017, 1799755200000, 1800057600000);
INSERT INTO "skipRequests" VALUES ('545cbfb7-0379-4eac-957f-a6a22bd1ab7d', 'a39df6a6-e086-40cf-a585-7c78280815dd', '63ef31c9-10aa-4b8c-aac6-c6b9cad81af9', 'b2ecdbcb-a182-415c-a3c4-9baa6f8f2195', '2027-01-15', 'pending', NULL, NULL, NULL, 1799755200000019, 1799755200000, 1800057600000);
INSERT INTO "tickets" VALUES ('b72da5c6-f71c-4ad5-b2d0-86afa6fc0d5e', '134620c8-7c89-4952-8bc3-94b7f1f42ffa', '63ef31c9-10aa-4b8c-aac6-c6b9cad81af9', 'Liquorice', '{"messageId":"75af3567-a78e-40d0-a1a9-387a1d4e772b","type":"text","body":"Marzipan","subjectId":null}', 1799755200000);
INSERT INTO "tickets" VALUES ('c602bc0d-735a-4b30-b9e5-ef1981bcaf00', '63ef31c9-10aa-4b8c-aac6-c6b9cad81af9', '134620c8-7c89-4952-8bc3-94b7f1f42ffa', 'Marzipan', '{}', 1799755200000);
INSERT INTO "tickets" VALUES ('d365215d-920b-46e0-b5ff-a20dc663ce46', '63ef31c9-10aa-4b8c-aac6-c6b9cad81af9', NULL, 'Marzipan', '{"phone":"Marzipan"}', 1799755200000);
INSERT INTO "tickets" VALUES ('6ea55176-83e8-4e57-9ecc-00cfabc11a76', 'a39df6a6-e086-40cf-a585-7c78280815dd', NULL, 'Liquorice', '{}', 1799755200000);
INSERT INTO "uploads" VALUES ('2aab2eee-1b18-453e-8ee2-0d0558835ee8', '63ef31c9-10aa-4b8c-aac6-c6b9cad81af9', 1799755200000);
INSERT INTO "users" VALUES ('63ef31c9-10aa-4b8c-aac6-c6b9cad81af9', 'adalind@example.com', 'Adalind Quill', 'https://example.com/quill.png', 'UTC', NULL, '{"startedOn":"2027-01-04","reminderTime":"18:00","schedules":[{"from":"2027-01-04","trainingDays":[1,3,5]}],"targets":[{"from":"2027-01-04","sessionsPerWeek":3}],"pauses":[]}', '{"settled":{"before":"2027-01-04","streak":{"current":0,"best":0}},"facts":{"routine":{"startedOn":"2027-01-04","reminderTime":"18:00","schedules":[{"from":"2027-01-04","trainingDays":[1,3,5]}],"targets":[{"from":"2027-01-04","sessionsPerWeek":3}],"pauses":[]},"sessions":[{"date":"2027-01-04","capturedAtMs":1799067600000,"timezone":"UTC"},{"date":"2027-01-06","capturedAtMs":1799240400000,"timezone":"UTC"},{"date":"2027-01-08","capturedAtMs":1799413200000,"timezone":"UTC"}],"excusedDates":["2027-01-09"],"unansweredSkips":[{"date":"2027-01-15","expiresAtMs":1800057600000}],"holidays":[{"start":"2027-02-01","end":"2027-02-05"}]}}', 1799064000000, '0YxxIahE7ULHUBTSxVEVRz-D0CprgNXOL1mL_S4bfdA');
INSERT INTO "users" VALUES ('a39df6a6-e086-40cf-a585-7c78280815dd', '4ec922f6-bcf2-4b1f-93fc-be90cf8daff2@example.com', 'Ben', NULL, 'UTC', NULL, '{"startedOn":"2027-01-04","reminderTime":"18:00","schedules":[{"from":"2027-01-04","trainingDays":[1,3,5]}],"targets":[{"from":"2027-01-04","sessionsPerWeek":3}],"pauses":[]}', '{"settled":{"before":"2027-01-04","streak":{"current":0,"best":0}},"facts":{"routine":{"startedOn":"2027-01-04","reminderTime":"18:00","schedules":[{"from":"2027-01-04","trainingDays":[1,3,5]}],"targets":[{"from":"2027-01-04","sessionsPerWeek":3}],"pauses":[]},"sessions":[{"date":"2027-01-04","capturedAtMs":1799067600000,"timezone":"UTC"},{"date":"2027-01-06","capturedAtMs":1799240400000,"timezone":"UTC"}],"excusedDates":["2027-01-08"],"unansweredSkips":[{"date":"2027-01-15","expiresAtMs":1800057600000}],"holidays":[]}}', 1799064000000, NULL);
INSERT INTO "users" VALUES ('134620c8-7c89-4952-8bc3-94b7f1f42ffa', '46c56eed-314d-48dc-bf0a-d18bda4f47bf@example.com', 'Cat', NULL, 'UTC', NULL, '{"startedOn":"2027-01-04","reminderTime":"18:00","schedules":[{"from":"2027-01-04","trainingDays":[1,3,5]}],"targets":[{"from":"2027-01-04","sessionsPerWeek":3}],"pauses":[]}', '{"settled":{"before":"2027-01-04","streak":{"current":0,"best":0}},"facts":{"routine":{"startedOn":"2027-01-04","reminderTime":"18:00","schedules":[{"from":"2027-01-04","trainingDays":[1,3,5]}],"targets":[{"from":"2027-01-04","sessionsPerWeek":3}],"pauses":[]},"sessions":[{"date":"2027-01-04","capturedAtMs":1799064000000,"timezone":"UTC"}],"excusedDates":[],"unansweredSkips":[],"holidays":[]}}', 1799064000000, NULL);
INSERT INTO "users" VALUES ('b9eedd6f-a9a6-48dd-99f8-762cb0c9ad92', '32b4004f-01bb-4c40-b4ec-1029ba4ca2ef@example.com', 'Dan', NULL, 'UTC', NULL, '{"startedOn":"2027-01-04","reminderTime":"18:00","schedules":[{"from":"2027-01-04","trainingDays":[1,3,5]}],"targets":[{"from":"2027-01-04","sessionsPerWeek":3}],"pauses":[]}', '{"settled":{"before":"2027-01-04","streak":{"current":0,"best":0}},"facts":{"routine":{"startedOn":"2027-01-04","reminderTime":"18:00","schedules":[{"from":"2027-01-04","trainingDays":[1,3,5]}],"targets":[{"from":"2027-01-04","sessionsPerWeek":3}],"pauses":[]},"sessions":[],"excusedDates":[],"unansweredSkips":[],"holidays":[]}}', 1799064000000, 'nT53QzDnrpMa4_CTrAk0gK4yJf2khlqHBEXW1ajwYq8');
INSERT INTO "wraps" VALUES ('63ef31c9-10aa-4b8c-aac6-c6b9cad81af9', '2027-01-04', '{"week":{"id":"2027-W01","monday":"2027-01-04","days":[{"date":"2027-01-04","state":"done"},{"date":"2027-01-05","state":"rest"},{"date":"2027-01-06","state":"done"},{"date":"2027-01-07","state":"rest"},{"date":"2027-01-08","state":"done"},{"date":"2027-01-09","state":"excused"},{"date":"2027-01-10","state":"rest"}],"sessions":3,"excused":1,"holidays":0,"pausedDays":0,"sessionsPerWeek":3,"target":3,"shortfall":0,"outcome":"qualified","warmUp":true},"streakBefore":0,"streakAfter":1,"topPlace":{"name":"Marzipan Gym","sessions":3},"tips":["A skip covered a day. Training early in the week leaves room for surprises later.","Meet your next target to make it 2 weeks in a row."]}');
INSERT INTO "wraps" VALUES ('b9eedd6f-a9a6-48dd-99f8-762cb0c9ad92', '2027-01-04', '{"week":{"id":"2027-W01","monday":"2027-01-04","days":[{"date":"2027-01-04","state":"missed"},{"date":"2027-01-05","state":"rest"},{"date":"2027-01-06","state":"missed"},{"date":"2027-01-07","state":"rest"},{"date":"2027-01-08","state":"missed"},{"date":"2027-01-09","state":"rest"},{"date":"2027-01-10","state":"rest"}],"sessions":0,"excused":0,"holidays":0,"pausedDays":0,"sessionsPerWeek":3,"target":3,"shortfall":3,"outcome":"missed","warmUp":true},"streakBefore":0,"streakAfter":0,"topPlace":null,"tips":["That was your warm-up week. This is your first full one, so train early in it.","Invite a partner. They see your check-ins, and can excuse a day when life gets in the way."]}');
INSERT INTO "wraps" VALUES ('a39df6a6-e086-40cf-a585-7c78280815dd', '2027-01-04', '{"week":{"id":"2027-W01","monday":"2027-01-04","days":[{"date":"2027-01-04","state":"done"},{"date":"2027-01-05","state":"rest"},{"date":"2027-01-06","state":"done"},{"date":"2027-01-07","state":"rest"},{"date":"2027-01-08","state":"excused"},{"date":"2027-01-09","state":"rest"},{"date":"2027-01-10","state":"rest"}],"sessions":2,"excused":1,"holidays":0,"pausedDays":0,"sessionsPerWeek":3,"target":3,"shortfall":0,"outcome":"qualified","warmUp":true},"streakBefore":0,"streakAfter":1,"topPlace":{"name":"Iron Works","sessions":2},"tips":["A skip covered a day. Training early in the week leaves room for surprises later.","Meet your next target to make it 2 weeks in a row."]}');
INSERT INTO "wraps" VALUES ('134620c8-7c89-4952-8bc3-94b7f1f42ffa', '2027-01-04', '{"week":{"id":"2027-W01","monday":"2027-01-04","days":[{"date":"2027-01-04","state":"done"},{"date":"2027-01-05","state":"rest"},{"date":"2027-01-06","state":"missed"},{"date":"2027-01-07","state":"rest"},{"date":"2027-01-08","state":"missed"},{"date":"2027-01-09","state":"rest"},{"date":"2027-01-10","state":"rest"}],"sessions":1,"excused":0,"holidays":0,"pausedDays":0,"sessionsPerWeek":3,"target":3,"shortfall":2,"outcome":"missed","warmUp":true},"streakBefore":0,"streakAfter":0,"topPlace":null,"tips":["That was your warm-up week. This is your first full one, so train early in it.","You missed Wednesday. If that day is often hard, swap it for another in your routine."]}');

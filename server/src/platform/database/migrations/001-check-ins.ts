export const checkInTables = `
create table "jobs" (
  "kind" text not null,
  "subject" text not null,
  "dueAtMs" bigint not null,
  primary key ("subject", "kind")
);
create index "jobsByDueTime" on "jobs" ("dueAtMs");

create table "attempts" (
  "key" text primary key,
  "count" integer not null,
  "windowEndsMs" bigint not null
);

create table "signInCodes" (
  "email" text primary key,
  "codeHash" text not null,
  "tries" integer not null,
  "expiresAtMs" bigint not null
);

create table "users" (
  "id" text primary key,
  "email" text unique,
  "displayName" text not null,
  "avatarUrl" text,
  "timezone" text not null,
  "openFrom" text,
  "routine" text,
  "ledger" text not null,
  "createdAtMs" bigint not null
);

create table "sessions" (
  "tokenHash" text primary key,
  "userId" text not null references "users" on delete cascade,
  "createdAtMs" bigint not null
);
create index "sessionsByUser" on "sessions" ("userId");

create table "places" (
  "id" text primary key,
  "userId" text not null references "users" on delete cascade,
  "name" text not null,
  "lat" double precision not null,
  "lng" double precision not null,
  "radiusM" integer not null,
  "drawnAtMs" bigint not null
);
create index "placesByUser" on "places" ("userId");

create table "uploads" (
  "photoKey" text primary key,
  "userId" text not null references "users" on delete cascade,
  "uploadedAtMs" bigint not null
);
create index "uploadsByUser" on "uploads" ("userId");

create table "checkIns" (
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
create index "checkInsByUser" on "checkIns" ("userId", "date");
create unique index "oneCountedCheckInADay" on "checkIns" ("userId", "date") where "verdict" = 'counted';
`;

// A code that is on its way during the upgrade still works. It has no long code, so its one hash fills both columns.
export const signInTables = `
alter table "signInCodes" rename to "singleCodes";

create table "signInCodes" (
  "longHash" text primary key,
  "shortHash" text,
  "email" text not null,
  "issuedAtMs" bigint not null
);
create index "signInCodesByEmail" on "signInCodes" ("email");

insert into "signInCodes"
  select "codeHash", "codeHash", "email", "expiresAtMs" - 600000 from "singleCodes" where "tries" < 5;
drop table "singleCodes";

alter table "sessions" add column "usedAtMs" bigint;
create index "sessionsByUse" on "sessions" ("usedAtMs");

alter table "invites" add column "madeAccountAtMs" bigint;
`;

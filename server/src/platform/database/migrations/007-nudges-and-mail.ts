export const nudgeAndMailTables = `
create table "nudges" (
  "userId" text not null references "users" on delete cascade,
  "partnerId" text not null references "users" on delete cascade,
  "date" text not null,
  primary key ("userId", "partnerId")
);
create index "nudgesByPartner" on "nudges" ("partnerId");
`;

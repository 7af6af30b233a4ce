export const userChangeColumn = `
alter table "users" add column "changeCount" integer not null default 0;
`;

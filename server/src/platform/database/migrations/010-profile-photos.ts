export const profilePhotoTables = `
create table "profilePhotos" (
  "userId" text primary key references "users" on delete cascade,
  "photoKey" text not null unique
);
`;

// Format 1 let a name keep direction overrides, which reverse the rest of any sentence that quotes it.
const OVERRIDES = [...'\u202A\u202B\u202C\u202D\u202E\u2066\u2067\u2068\u2069'];

function removeOverrides(table: string, column: string, ifEmptied = ''): string {
  const plain = OVERRIDES.reduce((text, override) => `replace(${text}, '${override}', '')`, `"${column}"`);
  return `update "${table}" set "${column}" = coalesce(nullif(trim(${plain}), ''), '${ifEmptied}')
    where "${column}" != ${plain};`;
}

export const plainNames = [
  removeOverrides('users', 'displayName', 'New member'),
  removeOverrides('pastCompanions', 'displayName', 'New member'),
  removeOverrides('groups', 'name', 'Group'),
  removeOverrides('places', 'name', 'Unknown place'),
  removeOverrides('checkIns', 'placeName', 'Unknown place'),
  removeOverrides('notifications', 'title'),
  removeOverrides('notifications', 'body'),
].join('\n');

/**
 * A function that saves one row, given as values in the order of `columns`,
 * and says whether it was 'added', 'changed' or 'unchanged'. The first column
 * is the key.
 */
export const upserter = (db, table, columns) => {
  const select = db
    .prepare(`SELECT ${columns} FROM ${table} WHERE ${columns[0]} = ?`)
    .raw();
  const save = db.prepare(
    `INSERT INTO ${table} (${columns}) VALUES (${columns.map(() => '?')})
     ON CONFLICT DO UPDATE SET ${columns.slice(1).map(name => `${name} = excluded.${name}`)}`,
  );
  return values => {
    const stored = select.get(values[0]);
    if (stored?.every((value, place) => value === values[place])) {
      return 'unchanged';
    }
    save.run(values);
    return stored ? 'changed' : 'added';
  };
};

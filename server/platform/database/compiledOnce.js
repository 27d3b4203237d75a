class Blank {
  constructor(name) {
    this.name = name;
  }
}

const BLANKS = new Proxy({}, { get: (_, name) => new Blank(name) });

/**
 * For the busiest statements, where building the SQL costs as much as running it. `build` runs once,
 * with a blank for each value that it names. Returns `(db, values)`, which resolves to the first row.
 */
export function compiledOnce(build) {
  let compiled;
  return async (db, values) => {
    compiled ??= build(BLANKS).compile(db);
    const parameters = compiled.parameters.map((one) =>
      one instanceof Blank ? values[one.name] : one
    );
    return (await db.executeQuery({ ...compiled, parameters })).rows[0];
  };
}

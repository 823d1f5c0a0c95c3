type Value = string | number | boolean | undefined;

function written(value: Exclude<Value, undefined>) {
  if (typeof value === 'boolean') return value ? 'yes' : 'no';
  if (/\p{Cc}/u.test(String(value))) throw new Error("A value in Asterisk's files cannot hold a control character");
  return String(value).replaceAll(';', '\\;');
}

/** One section of an Asterisk file. A list repeats its option, and undefined leaves it out. */
export function section(name: string, options: Record<string, Value | Value[]>): string {
  const lines = Object.entries(options).flatMap(([option, values]) =>
    [values].flat().flatMap((value) => (value === undefined ? [] : `${option} = ${written(value)}\n`)),
  );
  return `[${name}]\n${lines.join('')}\n`;
}

// Reports are stored as the JSON that is served, and to parse them only to write them out again
// would take longer than all the rest of a request. These build a reply around such text.

/** A value that is JSON already. */
class JsonText {
  constructor(text) {
    this.text = text;
  }

  /** Deep inside a plain value it still comes out right, only slowly. */
  toJSON() {
    return JSON.parse(this.text);
  }
}

const textOf = (value) => (value instanceof JsonText ? value.text : JSON.stringify(value ?? null));

function membersOf(fields) {
  let members = '';
  for (const name in fields) members += `${members && ','}"${name}":${textOf(fields[name])}`;
  return members;
}

export const jsonList = (items) => new JsonText(`[${items.map(textOf).join()}]`);

/** The names of `fields` are our own, and are not escaped. */
export const jsonObject = (fields) => new JsonText(`{${membersOf(fields)}}`);

/** The JSON of an object that has members, with `fields` after them. */
export const jsonWith = (objectText, fields) =>
  new JsonText(`${objectText.slice(0, -1)},${membersOf(fields)}}`);

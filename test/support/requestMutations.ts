import fc from 'fast-check';

const NIL_UUID = '00000000-0000-0000-0000-000000000000';

const INVALID_STRINGS = [
  ...['', ' ', '\u0000', 'a\u0000b', '\ud800', '🐕‍🦺'.repeat(40), 'x'.repeat(6_000)],
  ...["'; select 1; --", '%', '\\', '&|!():*', '__proto__', 'constructor', 'null', 'NaN'],
  ...['-1', '1e309', '99999999999999999999', NIL_UUID, `${NIL_UUID}x`],
  ...['2023-02-30', '0000-01-01', '9999-12-31', '24:00', 'infinity'],
  ...['0000-01-01T00:00:00.000Z', '2024-13-01T00:00:00.000Z', '+275760-09-13T00:00:00.000Z'],
];
const INVALID_NUMBERS = [-1, 0.5, 2 ** 31, 2 ** 53, 1e308, 1e-320];

// Optional names that a valid sample request may omit.
const QUERY_NAMES = [
  ...['cursor', 'from', 'to', 'condition', 'type', 'search', 'q', 'ids', 'size', 'updatedAt'],
  ...['upToSeq', 'seenUntil', 'eraseWords', 'constructor'],
];
const OPTIONAL_FIELD_NAMES = [
  ...['id', 'petId', 'photoKey', 'birthDate', 'takenOn', 'dueAt', 'timeZone', 'value'],
  ...['writerId', 'authorId', 'dismissVersions', 'previous', 'constructor'],
];

const invalidString = fc.constantFrom(...INVALID_STRINGS);
const invalidValue = fc.oneof(
  { arbitrary: invalidString, weight: 4 },
  fc.constantFrom(...INVALID_NUMBERS),
  fc.array(invalidString, { maxLength: 2 }),
  fc.jsonValue({ maxDepth: 2 }),
);

const encodeSegment = (text) => encodeURIComponent(text.toWellFormed());

/** Returns the key path of every nested value in `value`. */
function listKeyPaths(value) {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, child]) => [
    [key],
    ...listKeyPaths(child).map((keyPath) => [key, ...keyPath]),
  ]);
}

function replaceValue(body, keyPath, value) {
  const copy = structuredClone(body);
  const parent = keyPath.slice(0, -1).reduce((object, key) => object[key], copy);
  parent[keyPath.at(-1)] = value;
  return copy;
}

function mutatePathSegment({ path }) {
  const segments = path.split('/');
  const index = fc.integer({ min: 1, max: segments.length - 1 });
  const segment = fc.oneof(invalidString.map(encodeSegment), fc.constant('%E0%A4%A'));
  return fc.tuple(index, segment).map(([i, text]) => ({ path: segments.with(i, text).join('/') }));
}

function mutateQuery({ path }) {
  return fc.tuple(fc.constantFrom(...QUERY_NAMES), invalidString).map(([name, text]) => ({
    path: `${path.split('?')[0]}?${name}=${encodeSegment(text)}`,
  }));
}

function mutateWholeBody() {
  const bytes = fc.uint8Array({ maxLength: 64 }).map((array) => Buffer.from(array));
  return fc.oneof(invalidValue, bytes).map((body) => ({ body }));
}

function mutateJsonField({ body }) {
  const keyPath = fc.oneof(
    { arbitrary: fc.constantFrom(...listKeyPaths(body)), weight: 3 },
    fc.constantFrom(...OPTIONAL_FIELD_NAMES).map((name) => [name]),
  );
  return fc
    .tuple(keyPath, invalidValue)
    .map(([keys, value]) => ({ body: replaceValue(body, keys, value) }));
}

function mutateFormField({ body }) {
  const isMultipart = body instanceof FormData;
  const entries = [...(isMultipart ? body : new URLSearchParams(body))];
  const fieldName = fc.constantFrom('id', ...entries.map(([name]) => name));
  return fc.tuple(fieldName, invalidString).map(([name, text]) => {
    const form = isMultipart ? new FormData() : new URLSearchParams();
    for (const entry of [...entries, [name, text]]) form.set(...entry);
    return { body: isMultipart ? form : String(form) };
  });
}

function mutateField(request) {
  const isForm = typeof request.body === 'string' || request.body instanceof FormData;
  return isForm ? mutateFormField(request) : mutateJsonField(request);
}

/** Returns an arbitrary of `{ path }` or `{ body }` overrides that each corrupt one part of `request`. */
export function mutateRequest(request) {
  const mutations = [];
  if (request.method !== 'SOCKET') mutations.push(mutatePathSegment(request), mutateQuery(request));
  if (request.method !== 'GET') mutations.push(mutateWholeBody());
  if (request.body) mutations.push({ arbitrary: mutateField(request), weight: 6 });
  return fc.oneof(...mutations);
}

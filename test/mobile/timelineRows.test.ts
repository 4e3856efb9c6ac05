import { buildTimelineRows } from '@/features/memories/services/timelineRows';

function createMemory(id, fields = {}) {
  return {
    id,
    caption: null,
    takenOn: '2024-05-01',
    createdAt: '2025-01-01T12:00:00.000Z',
    otherVersions: [],
    ...fields,
  };
}

function getRowIds(memories) {
  return buildTimelineRows(memories).map((row) => row.memories.map(({ id }) => id));
}

test('sorts rows by takenOn descending', () => {
  const memories = [createMemory('a', { takenOn: '2013-01-20' }), createMemory('b')];
  expect(getRowIds(memories)).toEqual([['b'], ['a']]);
});

test('groups up to three uncaptioned photos of one day in a row', () => {
  const memories = ['a', 'b', 'c', 'd'].map((id) => createMemory(id));
  expect(getRowIds(memories)).toEqual([['a', 'b', 'c'], ['d']]);
});

test.each([
  ['caption', 'At the sea'],
  ['refusal', { message: 'Rejected' }],
  ['otherVersions', [{ text: 'At the lake' }]],
])('gives a memory with %s its own row', (field, value) => {
  const memories = [createMemory('a'), createMemory('b', { [field]: value }), createMemory('c')];
  expect(getRowIds(memories)).toEqual([['a'], ['b'], ['c']]);
});

test('sets isFirstOfDay only on the first row of each day', () => {
  const rows = buildTimelineRows([
    createMemory('a', { caption: 'At the sea' }),
    createMemory('b'),
    createMemory('c', { takenOn: '2013-01-20' }),
  ]);
  expect(rows.map(({ isFirstOfDay }) => isFirstOfDay)).toEqual([true, false, true]);
});

import type { InferType } from 'yup';

import { preferenceKind } from '../accounts/preferences';
import { assessmentKind } from '../assessments/kind';
import { careKinds } from '../care/kinds';
import { decisionKinds } from '../decisions/kinds';
import { lifeKinds } from '../life/kinds';
import { passingKind, petKind } from '../pets/kinds';
import { planKinds } from '../plan/kinds';
import type { KindRules } from './defineKind';
import type { Fields, RecordMarks } from './records';

/** Every kind of record that is kept on the device and synced. */
export const KINDS = {
  pet: petKind,
  passing: passingKind,
  assessment: assessmentKind,
  preference: preferenceKind,
  ...lifeKinds,
  ...planKinds,
  ...careKinds,
  ...decisionKinds,
};

type Kinds = typeof KINDS;
type Filled<Content> = { [Field in keyof Content]-?: Exclude<Content[Field], undefined> };

export type KindName = keyof Kinds;
export type KeyOf<Kind extends KindName> = InferType<Kinds[Kind]['key']>;
export type ContentOf<Kind extends KindName> = InferType<Kinds[Kind]['content']>;

/** A record that has not been deleted. A field that was left out is null. */
export type RecordOf<Kind extends KindName> = KeyOf<Kind> &
  Filled<ContentOf<Kind>> &
  ReturnType<NonNullable<Kinds[Kind]['derive']>> &
  RecordMarks;

export const KIND_NAMES = Object.keys(KINDS) as KindName[];

export function rulesOf(kind: KindName): KindRules {
  return KINDS[kind] as KindRules;
}

function pickFields(names: object, source: object): Fields {
  const picked: Fields = {};
  for (const name in names) picked[name] = (source as Fields)[name] ?? null;
  return picked;
}

export function keyOf<Kind extends KindName>(kind: Kind, record: object): KeyOf<Kind> {
  return pickFields(rulesOf(kind).key.fields, record) as KeyOf<Kind>;
}

/** The fields of a record that a member writes. */
export function contentOf<Kind extends KindName>(kind: Kind, record: object): ContentOf<Kind> {
  return pickFields(rulesOf(kind).content.fields, record) as ContentOf<Kind>;
}

/** A record's address in the API, which also names it on the device. */
export function pathOf(kind: KindName, key: object): string {
  return rulesOf(kind).path.replace(/:(\w+)/g, (_, name: string) => String((key as Fields)[name]));
}

export function streamOf(kind: KindName, key: object, memberId: string): string {
  return rulesOf(kind).stream === 'pet' ? (key as { petId: string }).petId : memberId;
}

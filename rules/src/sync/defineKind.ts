import type { AnyObjectSchema, InferType } from 'yup';

export type KindRules<
  Key extends AnyObjectSchema = AnyObjectSchema,
  Content extends AnyObjectSchema = AnyObjectSchema,
  Derived extends object = object,
> = {
  /** A pet's stream is shared with its carers, and a member's with nobody. */
  stream: 'pet' | 'member';
  /** Where the record is written. Its parameters are the key's fields. */
  path: string;
  /**
   * What names the record, and never changes. A pet's records have `petId`. A key with a `day`
   * is stored on the device by month, and older months are read only when a screen asks.
   */
  key: Key;
  content: Content;
  /** The text that is kept as another version when two writers never saw each other's. */
  keptText?: string;
  /** Fields that follow from the content, worked out alike on the device and the server. */
  derive?(content: InferType<Content>, writerMemberId: string): Derived;
  /** Read from the device's storage when a screen asks, and not at launch. */
  onDemand?: boolean;
  /** Written by the server alone. Devices only read it. */
  serverWritten?: boolean;
  /** The field of a write's reply that holds the record, where the reply is something larger. */
  replyField?: string;
};

export function defineKind<
  Key extends AnyObjectSchema,
  Content extends AnyObjectSchema,
  Derived extends object = object,
>(rules: KindRules<Key, Content, Derived>): KindRules<Key, Content, Derived> {
  return rules;
}

import Type, { type Static, type TSchema } from 'typebox';
import Value from 'typebox/value';
import { HttpError } from '../http/errors.ts';
import { createText, Id } from '../http/schemas.ts';
import { USER_TABLE, WEBHOOK_IMAGE_ALIASES } from './mapping.ts';
import { findChoiceName } from './row-values.ts';

const Text = createText({ maxLength: 4000 });
const Choice = Type.Object({ Value: Type.Integer() });
const Reference = Type.Object({
  Id,
  LogicalName: Type.String(),
  Name: Type.Optional(Type.Union([Text, Type.Null()])),
});
const KeyValuePairs = Type.Array(
  Type.Object({ key: Type.String(), value: Type.Unknown() }),
);
const Entity = Type.Object({ Attributes: KeyValuePairs });
const Step = Type.Object({
  MessageName: Type.String(),
  PrimaryEntityName: Type.String(),
});
const Envelope = Type.Object({
  PrimaryEntityId: Id,
  InitiatingUserId: Id,
  CorrelationId: Id,
  PreEntityImages: Type.Optional(Type.Unknown()),
  PostEntityImages: Type.Optional(Type.Unknown()),
});

/** A row's attributes by logical name. The CRM omits those that are null. */
export type Image = Map<string, unknown>;

export interface WebhookPayload {
  rowId: string;
  actorId: string;
  correlationId: string;
  preImage: Image | null;
  postImage: Image;
}

interface RowReference {
  id: string;
  logicalName: string;
  name: string | null;
}

/** Returns the message and the table, such as `Update plc_case`. */
export function parseStepName(body: unknown): string {
  const { MessageName, PrimaryEntityName } = validateValue(Step, body, 'body');
  return `${MessageName} ${PrimaryEntityName}`;
}

/** Returns null for a payload over 256 KB, from which the CRM drops the images. */
export function parsePayload(body: unknown): WebhookPayload | null {
  const envelope = validateValue(Envelope, body, 'body');
  const postImage = findImage(
    envelope.PostEntityImages,
    WEBHOOK_IMAGE_ALIASES.post,
  );
  return (
    postImage && {
      rowId: envelope.PrimaryEntityId.toLowerCase(),
      actorId: envelope.InitiatingUserId.toLowerCase(),
      correlationId: envelope.CorrelationId.toLowerCase(),
      preImage: findImage(envelope.PreEntityImages, WEBHOOK_IMAGE_ALIASES.pre),
      postImage,
    }
  );
}

export function getText(image: Image, attribute: string): string {
  return validateValue(Text, image.get(attribute) ?? '', attribute);
}

export function getRequiredText(image: Image, attribute: string): string {
  return validateValue(Text, image.get(attribute), attribute);
}

/** Returns undefined for an empty or unmapped choice. */
export function getChoice<Name extends string>(
  image: Image,
  attribute: string,
  choices: Record<Name, number>,
): Name | undefined {
  return image.has(attribute)
    ? findChoiceName(
        choices,
        validateValue(Choice, image.get(attribute), attribute).Value,
      )
    : undefined;
}

export function getReference(image: Image, attribute: string): RowReference {
  const reference = validateValue(Reference, image.get(attribute), attribute);
  return {
    id: reference.Id.toLowerCase(),
    logicalName: reference.LogicalName,
    name: reference.Name ?? null,
  };
}

/** Returns null if the lookup is empty or refers to a team. */
export function getUser(image: Image, attribute: string): RowReference | null {
  const reference = image.has(attribute)
    ? getReference(image, attribute)
    : null;
  return reference?.logicalName === USER_TABLE.logicalName ? reference : null;
}

function findImage(images: unknown, alias: string): Image | null {
  const image = validateValue(
    KeyValuePairs,
    images ?? [],
    'entity images',
  ).find(({ key }) => key === alias);
  if (image === undefined) {
    return null;
  }
  const { Attributes } = validateValue(Entity, image.value, alias);
  return new Map(
    Attributes.filter(({ value }) => value !== null).map(({ key, value }) => [
      key,
      value,
    ]),
  );
}

function validateValue<Schema extends TSchema>(
  schema: Schema,
  value: unknown,
  name: string,
): Static<Schema> {
  if (Value.Check(schema, value)) {
    return value;
  }
  const [error] = Value.Errors(schema, value);
  throw new HttpError(
    'invalid_request',
    `Webhook ${name}${error?.instancePath} ${error?.message}`,
  );
}

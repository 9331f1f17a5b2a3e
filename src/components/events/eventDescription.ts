import type { TFunction } from 'i18next';
import type { z } from 'zod';

import type { IconName } from '../../theme/icons';
import type { Tone } from '../../theme/palette';

export interface EventDescription {
  icon: IconName;
  tone: Tone;
  title: string;
  subtitle: string;
}

export type DescribersByKind<Detail extends { kind: string }> = {
  [Variant in Detail as Variant['kind']]: (detail: Variant, t: TFunction) => EventDescription;
};

/** One function for each of an area's event schemas. */
export type EventDescribers<Schemas extends readonly z.ZodType<{ kind: string }>[]> =
  DescribersByKind<z.infer<Schemas[number]>>;

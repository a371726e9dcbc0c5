import type { EditorResource, Saved } from '@companion/core/api/editing';
import type { ComponentType } from 'react';
import type { DefaultValues } from 'react-hook-form';
import type { z } from 'zod';
import type { IconName } from '@/components/ui/Icon';
import type { PillProps } from '@/components/ui/Pill';
import type { Entry, Row } from '@/lib/api/console';

export interface RowSummary {
  title: string;
  detail: string;
  status?: PillProps;
}

export interface FieldsProps<Name extends EditorResource> {
  /** The entry as the server has it; none while a new one is written. */
  saved?: Saved<Entry<Name>>;
  /** Saves the form with these changes, which stay out of it if that fails. */
  save: (changes: Partial<Entry<Name>>) => Promise<void>;
}

/** All that sets one kind of content apart. The list and the form are the same for every kind. */
export interface Resource<Name extends EditorResource> {
  icon: IconName;
  summarise: (row: Row<Name>) => RowSummary;
  schemaFor: (saved?: Entry<Name>) => z.ZodType<Entry<Name>, Entry<Name>>;
  blank: () => DefaultValues<Entry<Name>>;
  /** Drawn inside the form's `FormProvider`. */
  Fields: ComponentType<FieldsProps<Name>>;
}

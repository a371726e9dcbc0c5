import type { IsoDate } from '@companion/core/time/kyiv';

export interface DateInputProps {
  label: string;
  /** '' while there is none. */
  value: IsoDate;
  onChange: (value: IsoDate) => void;
  min?: IsoDate;
  max?: IsoDate;
  invalid?: boolean;
  clearable?: boolean;
}

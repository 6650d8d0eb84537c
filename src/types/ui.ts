import type { DocumentPlace } from '@docketwell/domain';
import type Ionicons from '@expo/vector-icons/Ionicons';
import type { DeviceFile } from './device';

export type IconName = keyof typeof Ionicons.glyphMap;

export type Tint = 'teal' | 'blue' | 'violet' | 'amber' | 'green' | 'red' | 'grey';

export interface Look {
  icon: IconName;
  tint: Tint;
}

/** Something that the user can do. While a returned promise is pending its control is busy, and a rejection is shown. */
export interface Action {
  label: string;
  icon?: IconName;
  destructive?: boolean;
  disabled?: boolean;
  onPress(): unknown;
}

/** An action that does not apply is given as a falsy value, and drops out. */
export type Actions = readonly (Action | false | null | undefined)[];

export interface Option<Value> {
  value: Value;
  label: string;
  detail?: string;
}

/** A picked file with the title that it will be filed under. */
export interface Attachment {
  file: DeviceFile;
  title: string;
}

export interface Destination {
  place: DocumentPlace;
  /** The place in words, for the list of everything that is waiting. */
  placeName: string;
}

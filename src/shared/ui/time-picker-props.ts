import type { TimeOfDay } from '@/domain/iso-date';

export interface TimePickerProps {
  isOpen: boolean;
  value: TimeOfDay;
  /** Called after `onClose`. */
  onConfirm: (time: TimeOfDay) => void;
  /** Called whenever the picker closes, confirmed or not. */
  onClose: () => void;
}

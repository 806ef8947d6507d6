import { useState, type ComponentType, type ReactElement } from 'react';
import { Platform } from 'react-native';
import SystemPicker from '@react-native-community/datetimepicker';
import { useTranslation } from 'react-i18next';
import { ConfirmationDialog } from '../components/dialog';
import { useTheme } from '../theme/theme';

export interface DateTimePickerProps {
  title: string;
  /** The part of `valueMs`, in IST, that the user changes. */
  mode: 'date' | 'time';
  valueMs: number;
  onSelect: (valueMs: number) => void;
  onClose: () => void;
}

/** A picker that is open while it is mounted. */
export type DateTimePicker = ComponentType<DateTimePickerProps>;

const TIME_ZONE_NAME = 'Asia/Kolkata';

/** On Android the system picker is a dialog of its own. */
function AndroidDateTimePicker({
  mode,
  valueMs,
  onSelect,
  onClose,
}: DateTimePickerProps): ReactElement {
  return (
    <SystemPicker
      mode={mode}
      value={new Date(valueMs)}
      timeZoneName={TIME_ZONE_NAME}
      onValueChange={(_event, date) => onSelect(date.getTime())}
      onDismiss={onClose}
    />
  );
}

function IosDateTimePicker({
  title,
  mode,
  valueMs,
  onSelect,
  onClose,
}: DateTimePickerProps): ReactElement {
  const { t } = useTranslation();
  const { scheme } = useTheme();
  const [date, setDate] = useState(new Date(valueMs));
  return (
    <ConfirmationDialog
      visible
      title={title}
      confirmLabel={t('common.continue')}
      onConfirm={() => onSelect(date.getTime())}
      onClose={onClose}
    >
      <SystemPicker
        mode={mode}
        display="spinner"
        themeVariant={scheme}
        value={date}
        timeZoneName={TIME_ZONE_NAME}
        onValueChange={(_event, nextDate) => setDate(nextDate)}
      />
    </ConfirmationDialog>
  );
}

export const NativeDateTimePicker: DateTimePicker =
  Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker;

import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmationDialog } from '@/src/lib/components/dialog';
import { TextField } from '@/src/lib/components/text-field';
import { IST_OFFSET_MS } from '@/src/lib/i18n/format';
import type { DateTimePickerProps } from '@/src/lib/services/date-time-picker';

/** Takes the date as YYYY-MM-DD or the time as HH:MM, where no system picker exists. */
export function FakeDateTimePicker({
  title,
  mode,
  valueMs,
  onSelect,
  onClose,
}: DateTimePickerProps): ReactElement {
  const { t } = useTranslation();
  const istText = new Date(valueMs + IST_OFFSET_MS).toISOString();
  const [parts, setParts] = useState({ date: istText.slice(0, 10), time: istText.slice(11, 16) });
  const selectedMs = Date.parse(`${parts.date}T${parts.time}:00+05:30`);
  return (
    <ConfirmationDialog
      visible
      title={title}
      confirmLabel={t('common.continue')}
      onConfirm={() => onSelect(Number.isNaN(selectedMs) ? valueMs : selectedMs)}
      onClose={onClose}
    >
      <TextField
        label={mode === 'date' ? 'YYYY-MM-DD' : 'HH:MM'}
        value={parts[mode]}
        onChangeText={(text) => setParts({ ...parts, [mode]: text })}
      />
    </ConfirmationDialog>
  );
}

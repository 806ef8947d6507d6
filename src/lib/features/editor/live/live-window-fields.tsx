import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { EditorMock } from '@/src/lib/api/api';
import { Banner } from '@/src/lib/components/banner';
import { Column } from '@/src/lib/components/layout';
import { PickerField } from '@/src/lib/components/select-field';
import { Text } from '@/src/lib/components/text';
import { formatDateWithYear, formatDuration, formatTime, MINUTE_MS } from '@/src/lib/i18n/format';
import { useServices } from '@/src/lib/services/services';
import { getErrorDetails } from '../get-error-details';
import { FieldRow } from '../field-row';
import type { LiveWindow } from './live-window';

const WINDOW_ERROR_CODES = ['in_past', 'duration_fixed', 'too_short', 'too_long'] as const;

interface LiveWindowFieldsProps {
  mock: EditorMock;
  value: LiveWindow;
  /** The error of the last save. */
  error: unknown;
  onChange: (value: LiveWindow) => void;
}

export function LiveWindowFields({
  mock,
  value,
  error,
  onChange,
}: LiveWindowFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { startMs, durationMs = mock.durationMin * MINUTE_MS } = value;
  const endMs = startMs + durationMs;
  const getFieldError = (path: string): string | undefined => {
    const code = WINDOW_ERROR_CODES.find((known) => known === getErrorDetails(error).get(path));
    return code && t(`editorLive.errors.${code}`);
  };
  return (
    <>
      <DateTimeFields
        edge="start"
        valueMs={startMs}
        error={getFieldError('startsAt')}
        onChange={(nextMs) => onChange({ ...value, startMs: nextMs })}
      />
      {!mock.isDurationFixed && (
        <DateTimeFields
          edge="end"
          valueMs={endMs}
          error={durationMs > 0 ? getFieldError('endsAt') : t('editorLive.errors.too_short')}
          onChange={(nextMs) => onChange({ startMs, durationMs: nextMs - startMs })}
        />
      )}
      {durationMs > 0 && (
        <Banner
          icon="timer-outline"
          message={t(mock.isDurationFixed ? 'editorLive.fixedDuration' : 'editorLive.duration', {
            duration: formatDuration(t, durationMs),
            endTime: formatTime(t, endMs),
          })}
        />
      )}
    </>
  );
}

interface DateTimeFieldsProps {
  edge: 'start' | 'end';
  valueMs: number;
  error: string | undefined;
  onChange: (valueMs: number) => void;
}

function DateTimeFields({ edge, valueMs, error, onChange }: DateTimeFieldsProps): ReactElement {
  const { t } = useTranslation();
  const { DateTimePicker } = useServices();
  const [openMode, setOpenMode] = useState<'date' | 'time'>();
  return (
    <Column gap="xs">
      <FieldRow minFieldWidth={156}>
        <PickerField
          icon="calendar-outline"
          label={t(`editorLive.${edge}.date`)}
          valueText={formatDateWithYear(t, valueMs)}
          onPress={() => setOpenMode('date')}
        />
        <PickerField
          icon="clock-outline"
          label={t(`editorLive.${edge}.time`)}
          valueText={formatTime(t, valueMs)}
          onPress={() => setOpenMode('time')}
        />
      </FieldRow>
      {error ? (
        <Text variant="small" color="danger" role="alert">
          {error}
        </Text>
      ) : null}
      {openMode && (
        <DateTimePicker
          title={t(`editorLive.${edge}.${openMode}`)}
          mode={openMode}
          valueMs={valueMs}
          onClose={() => setOpenMode(undefined)}
          onSelect={(selectedMs) => {
            setOpenMode(undefined);
            onChange(Math.floor(selectedMs / MINUTE_MS) * MINUTE_MS);
          }}
        />
      )}
    </Column>
  );
}

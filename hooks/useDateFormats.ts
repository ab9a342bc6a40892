import type { LocalDate, WallTime } from '@/lib/clock';
import { formatDate, formatTime } from '@/lib/formatDates';
import { useSettings } from '@/store/settings';

type DateFormats = {
  dateText: (date: LocalDate) => string;
  dateWithYear: (date: LocalDate) => string;
  timeText: (time: WallTime) => string;
};

export function useDateFormats(): DateFormats {
  const language = useSettings(({ pack }) => pack.language);
  return {
    dateText: (date) => formatDate(date, language),
    dateWithYear: (date) => formatDate(date, language, true),
    timeText: (time) => formatTime(time, language),
  };
}

import moment, { type Moment } from 'moment';
import { useState, type ReactElement } from 'react';
import type { DatePickerProps } from '../../../src/services/datePicker';
import { Icon } from '../Icon';
import './calendar.css';

const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

function listDays(month: Moment): Moment[] {
  return Array.from({ length: month.daysInMonth() }, (_, index) =>
    month.clone().date(index + 1),
  );
}

export const CalendarDatePicker = ({
  value,
  onSelect,
}: DatePickerProps): ReactElement => {
  const [month, setMonth] = useState(() => moment(value));

  return (
    <div className="calendar">
      <strong>{month.format('MMMM YYYY')}</strong>
      <button
        aria-label="Previous month"
        onClick={() => setMonth(month.clone().subtract(1, 'month'))}
      >
        <Icon name="chevron-back" />
      </button>
      <button
        aria-label="Next month"
        onClick={() => setMonth(month.clone().add(1, 'month'))}
      >
        <Icon name="chevron-forward" />
      </button>
      {WEEKDAYS.map(weekday => (
        <small key={weekday}>{weekday}</small>
      ))}
      {listDays(month).map(day => (
        <button
          key={day.date()}
          style={{ gridColumn: day.isoWeekday() }}
          aria-label={day.format('D MMMM YYYY')}
          aria-pressed={day.isSame(value, 'day')}
          onClick={() => onSelect(day.toDate())}
        >
          {day.date()}
        </button>
      ))}
    </div>
  );
};

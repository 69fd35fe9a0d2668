import moment from 'moment';
import { useEffect, useState, type ReactElement } from 'react';

function formatCurrentTime(): string {
  return moment().format('HH:mm');
}

export const CurrentTime = (): ReactElement => {
  const [time, setTime] = useState(formatCurrentTime);
  useEffect(() => {
    const intervalId = setInterval(() => setTime(formatCurrentTime()), 1000);
    return () => clearInterval(intervalId);
  }, []);

  return <time>{time}</time>;
};

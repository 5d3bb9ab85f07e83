import { useEffect, useState } from 'react';
import { format } from 'date-fns';

export default function ClockTime({ offsetMs }) {
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);

  return <time>{format(now + offsetMs, 'EEE d MMM, HH:mm')}</time>;
}

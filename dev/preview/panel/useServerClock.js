import { useEffect, useState } from 'react';
import axios from 'axios';

const CLOCK_URL = '/api/dev/clock';

/** `offsetMs` is null until the server has answered. */
export function useServerClock() {
  const [offsetMs, setOffsetMs] = useState(null);
  const [error, setError] = useState(null);

  useEffect(() => {
    axios
      .get(CLOCK_URL)
      .then(({ data }) => setOffsetMs(data.offsetMs), setError);
  }, []);

  function advanceClock(durationMs) {
    setError(null);
    axios
      .post(`${CLOCK_URL}/advance`, { durationMs })
      .then(({ data }) => setOffsetMs(data.offsetMs), setError);
  }

  return { offsetMs, error, advanceClock };
}

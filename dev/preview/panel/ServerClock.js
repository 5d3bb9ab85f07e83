import {
  millisecondsInDay,
  millisecondsInHour,
  millisecondsInWeek,
} from 'date-fns/constants';

import ClockTime from './ClockTime';

export default function ServerClock({ offsetMs, error, advanceClock }) {
  return (
    <div
      className="row"
      role="group"
      aria-label="Clock of the server and all devices">
      {error && <span role="alert">API: {error.message}</span>}
      <span>
        Server clock <ClockTime offsetMs={offsetMs} />
      </span>
      <button onClick={() => advanceClock(millisecondsInHour)}>+1 hour</button>
      <button onClick={() => advanceClock(millisecondsInDay)}>+1 day</button>
      <button onClick={() => advanceClock(millisecondsInWeek)}>+1 week</button>
      <button disabled={!offsetMs} onClick={() => advanceClock(-offsetMs)}>
        Reset
      </button>
    </div>
  );
}

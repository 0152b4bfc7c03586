// The month or the period that a tab has been stepped to. It lasts while other tabs are visited, but
// each `arrival` from Today's week, which is that navigation's params, puts it back to the `present`.
import { useState } from 'react';

export function usePlace(present, arrival) {
  const [place, setPlace] = useState(present);
  const [lastArrival, setLastArrival] = useState(arrival);
  if (arrival && arrival !== lastArrival) {
    setLastArrival(arrival);
    setPlace(present);
  }
  return [place, setPlace];
}

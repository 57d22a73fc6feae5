import { useRef, useState } from 'react';
import { flightProblem, noteProblem } from '../../utils/tripDetails';

/** Binds the flight number and the note. `check` puts the cursor in the first that is wrong. */
export function useDetailFields({ flightNumber, note }, airport, update) {
  const flightInput = useRef(null);
  const noteInput = useRef(null);
  const [submitted, setSubmitted] = useState(false);

  function check() {
    const wrongFlight = airport && flightProblem(flightNumber, { finished: true });
    const wrong = wrongFlight ? flightInput : noteProblem(note) && noteInput;
    setSubmitted(Boolean(wrongFlight));
    wrong?.current.focus();
    return !wrong;
  }

  function typeFlight(typed) {
    setSubmitted(false);
    update({ flightNumber: typed });
  }

  return {
    check,
    flight: { ref: flightInput, airport, submitted, value: flightNumber, onChange: typeFlight },
    note: { ref: noteInput, value: note, onChange: (typed) => update({ note: typed }) },
  };
}

const NOTES_HZ = { urgent: [988, 784, 988, 784, 988], other: [659, 880] };
const NOTE_S = 0.18;
const VOLUME = 0.25;

let audio;

function play(frequency, at) {
  const tone = new window.OscillatorNode(audio, { frequency });
  const fader = new window.GainNode(audio);
  fader.gain.setValueAtTime(VOLUME, at).exponentialRampToValueAtTime(0.001, at + 3 * NOTE_S);
  tone.connect(fader).connect(audio.destination);
  tone.start(at);
  tone.stop(at + 3 * NOTE_S);
}

/** A browser keeps a page silent until it has been clicked, and would then play all that it was given. */
export function chime({ urgent }) {
  if (navigator.userActivation?.hasBeenActive === false) return;
  audio ??= new window.AudioContext();
  audio.resume();
  NOTES_HZ[urgent ? 'urgent' : 'other'].forEach((note, index) =>
    play(note, audio.currentTime + index * NOTE_S),
  );
}

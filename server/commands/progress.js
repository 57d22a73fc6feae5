const BAR_WIDTH = 24;

/**
 * Shows `{ step, fraction }` as a bar on a terminal, and as a line every tenth in a log. An
 * `aside`, such as the reason for a pause, always shows, on a line that stays.
 */
export function progressDisplay(title) {
  let shown = -1;
  const { isTTY } = process.stderr;
  return {
    update({ step, fraction, aside }) {
      const notch = Math.floor(fraction * (isTTY ? 100 : 10));
      if (notch === shown && !aside) return;
      shown = notch;
      const bar = '#'.repeat(Math.round(fraction * BAR_WIDTH)).padEnd(BAR_WIDTH, '.');
      const line = `${title} [${bar}] ${Math.floor(fraction * 100)} % ${step}${aside ? `: ${aside}` : ''}`;
      process.stderr.write(isTTY ? `\r${line}\u001b[K${aside ? '\n' : ''}` : `${line}\n`);
    },
    end() {
      if (isTTY && shown >= 0) process.stderr.write('\n');
    },
  };
}

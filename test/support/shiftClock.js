// Preloaded into a server process, whose clock then runs on from CLOCK_STARTS_AT.
const realNow = Date.now;
const shift = Date.parse(process.env.CLOCK_STARTS_AT) - realNow();
Date.now = () => realNow() + shift;

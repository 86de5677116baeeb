const PAUSE_MS = 2000;

let last = {};

/** Prints `{ step, done?, total?, unit? }` when a step begins or ends, and now and then between. */
export const printProgress = ({ step, done, total, unit }) => {
    const units = (total ?? done) === 1 ? unit.replace(/s$/, '') : unit;
    const text = unit ? `${step}: ${done}${total ? ` of ${total}` : ''} ${units}` : step;
    const isDue = step !== last.step || done === total || Date.now() > last.at + PAUSE_MS;
    if (!isDue || text === last.text) return;
    last = { step, text, at: Date.now() };
    console.log(text);
};

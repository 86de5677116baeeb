/** Gives `inTurn(work)`, which starts each work once all those before it have ended. */
export const createTurns = () => {
    let last = Promise.resolve();
    return (work) => {
        const result = last.then(work);
        last = result.catch(() => {});
        return result;
    };
};

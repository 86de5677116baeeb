/** A reducer that puts its action's payload in one field of the slice. */
export const setField =
    (name) =>
    (state, { payload }) => {
        state[name] = payload;
    };

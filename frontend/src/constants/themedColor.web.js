/** A colour of the palette that the browser resolves. ThemeRoot sets the variables. */
export const toThemedColor = (name) => `var(--${name})`;

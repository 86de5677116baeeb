/** Has the browser ask before the page is closed or reloaded. Gives the undo. */
export const askBeforeClosing = () => {
    const ask = (event) => event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
};

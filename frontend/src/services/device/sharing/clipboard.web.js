// For plain HTTP and WebViews. expo-clipboard copies from a field, which an open sheet takes the
// focus from, and then reports success.
const copyBySelection = (text) => {
    // Safari copies only while something is selected.
    const holder = Object.assign(document.createElement('span'), { textContent: text });
    const fill = (event) => {
        event.preventDefault();
        event.clipboardData.setData('text/plain', text);
    };
    document.body.append(holder);
    window.getSelection().selectAllChildren(holder);
    window.addEventListener('copy', fill);
    const isCopied = document.execCommand('copy');
    window.removeEventListener('copy', fill);
    holder.remove();
    return isCopied;
};

export const copyText = async (text) => {
    try {
        await navigator.clipboard.writeText(text);
        return true;
    } catch {
        return copyBySelection(text);
    }
};

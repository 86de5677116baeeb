import { toLocalFile } from './localFiles.web';

// Any other picture or video, SVG above all, travels as a plain file.
const KINDS = {
    image: /^image\/(jpeg|png|webp|gif|hei[cf])$/,
    video: /^video\/(mp4|quicktime|webm)$/,
};

const toPicked = (blob) => ({
    kind: Object.keys(KINDS).find((kind) => KINDS[kind].test(blob.type)) ?? 'file',
    file: toLocalFile(blob),
});

/** `onFiles` gets `[{ kind, file }]` that are pasted or dropped anywhere on the page. */
export const watchDroppedFiles = ({ onFiles, onDragChange }) => {
    const watch = new AbortController();
    const { signal } = watch;
    let depth = 0;

    // Each element that a drag crosses has its own enter and leave.
    const setDepth = (newDepth) => {
        depth = Math.max(newDepth, 0);
        onDragChange(depth > 0);
    };
    const onDrag = (name, handle) =>
        window.addEventListener(
            name,
            (event) => {
                if (!event.dataTransfer.types.includes('Files')) return;
                event.preventDefault();
                handle?.(event.dataTransfer);
            },
            { signal }
        );

    onDrag('dragenter', () => setDepth(depth + 1));
    onDrag('dragleave', () => setDepth(depth - 1));
    onDrag('dragover');
    onDrag('drop', ({ items }) => {
        setDepth(0);
        const files = [...items].filter(
            (item) => item.kind === 'file' && !item.webkitGetAsEntry()?.isDirectory
        );
        onFiles(files.map((item) => toPicked(item.getAsFile())));
    });

    const onPaste = (event) => {
        const { files, types } = event.clipboardData;
        // Office programs add a picture of the text that was copied.
        const isText = types.includes('text/plain') && types.includes('text/html');
        if (files.length === 0 || isText) return;
        event.preventDefault();
        onFiles(Array.from(files, toPicked));
    };
    window.addEventListener('paste', onPaste, { signal });

    return () => {
        watch.abort();
        setDepth(0);
    };
};

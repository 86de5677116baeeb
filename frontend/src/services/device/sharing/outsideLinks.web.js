// A real anchor, so the browser's own menu and keyboard handling apply.
export const getLinkProps = (href, { direction = 'ltr' }) => ({
    href,
    hrefAttrs: { target: '_blank', rel: 'noopener noreferrer' },
    dir: direction,
});

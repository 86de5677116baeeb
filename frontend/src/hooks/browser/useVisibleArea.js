import { useEffect } from 'react';

const fitPage = () => {
    const { height, offsetTop, scale } = window.visualViewport;
    // A member who zooms in wants to pan, so the page is then left as it is.
    const isCovered = scale < 1.01 && height < document.documentElement.clientHeight - 1;
    // With a transform, the body also becomes the frame of the sheets and dialogs fixed in it.
    Object.assign(document.body.style, {
        height: isCovered ? `${height}px` : '',
        transform: isCovered ? `translateY(${window.scrollY + offsetTop}px)` : '',
    });
    return isCovered;
};

const fitPageAndField = () => {
    if (fitPage()) document.activeElement.scrollIntoView({ block: 'nearest' });
};

/**
 * Keeps the page inside what the keyboard leaves in view. Safari ignores `interactive-widget`: it
 * lays its keyboard over the page, and pans.
 */
export const useVisibleArea = () =>
    useEffect(() => {
        if (!window.visualViewport) return;
        const listening = new AbortController();
        const { signal } = listening;
        window.visualViewport.addEventListener('resize', fitPageAndField, { signal });
        window.visualViewport.addEventListener('scroll', fitPage, { signal });
        window.addEventListener('scroll', fitPage, { signal });
        return () => listening.abort();
    }, []);

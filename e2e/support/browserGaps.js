// These run in the page, and make Chromium lack what another browser lacks.

/** Takes away each API, named as `Navigator.permissions` or `Notification`. */
export const removeApis = (names) => {
    for (const name of names) {
        const [owner, member] = name.split('.');
        if (member) delete window[owner].prototype[member];
        else delete window[owner];
    }
};

/** As a browser that blocks site data does. */
export const blockStorage = () => {
    const get = () => {
        throw new DOMException('Access is denied', 'SecurityError');
    };
    ['localStorage', 'sessionStorage', 'indexedDB'].forEach((name) =>
        Object.defineProperty(window, name, { get })
    );
};

/** As Safari does: the keyboard shrinks and pans the visual viewport, and the layout stays. */
export const showKeyboard = ({ height, offsetTop }) => {
    Object.defineProperties(window.visualViewport, {
        height: { value: height, configurable: true },
        offsetTop: { value: offsetTop, configurable: true },
    });
    window.visualViewport.dispatchEvent(new Event('resize'));
};

/** As Safari does: a video gives nothing to draw until it has played. */
export const drawOnlyPlayedVideos = () => {
    const { drawImage } = CanvasRenderingContext2D.prototype;
    CanvasRenderingContext2D.prototype.drawImage = function (source, ...place) {
        if (source.played?.length !== 0) drawImage.call(this, source, ...place);
    };
};

/** A player that is given a file, and never tells of it. */
export const silencePlayers = () => {
    window.HTMLVideoElement.prototype.addEventListener = () => (window.isPlayerAwaited = true);
};

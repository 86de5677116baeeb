import { useEffect } from 'react';

import { beginTouch, endTouch, SECOND_TAP } from '../../services/secondTaps';
import { getShieldStyle } from '../../styles/components/ui/TapGuardStyles';

// Text, fields and the picture viewer are left out, so a double tap still selects and zooms.
const ROLES = ['button', 'link', 'tab', 'radio', 'checkbox', 'switch', 'menuitem'];
// `data-tappable` marks what takes a tap but can have no role, since it holds other controls.
const CONTROLS = [
    'a',
    'button',
    '[data-tappable]',
    ...ROLES.map((role) => `[role=${role}]`),
].join();

const toTouch = ({ clientX, clientY, timeStamp }) => ({ x: clientX, y: clientY, at: timeStamp });

// An element, not a filter of events: it also stops the browser's own link and focus handling,
// and a tool that drives the browser sees it and waits.
const raiseShield = (tap) => {
    const shield = document.createElement('div');
    const lower = () => shield.remove();
    Object.assign(shield.style, getShieldStyle(tap, SECOND_TAP.radius));
    // Keeps the focus where it is, and a finger that outstays the shield from clicking beneath it.
    for (const type of ['mousedown', 'touchend']) {
        shield.addEventListener(type, (event) => event.preventDefault());
    }
    // After a touch, React Native Web would ignore the next mouse press as that touch's echo.
    shield.addEventListener('touchstart', (event) => event.stopPropagation(), { passive: true });
    shield.addEventListener('wheel', lower, { passive: true });
    document.body.append(shield);
    // The time runs from when the first tap's result is drawn, which takes a slow phone a while.
    requestAnimationFrame(() => setTimeout(lower, SECOND_TAP.withinMs));
};

const noteStart = (event) => beginTouch(event.target.closest(CONTROLS) && toTouch(event));

// A click that no pointer made has no click count.
const noteClick = (event) => {
    const touch = toTouch(event);
    if (event.detail > 0 && endTouch(touch)) raiseShield(touch);
};

/** Covers the spot of each tap on a control for a moment, so that a second tap presses nothing. */
const TapGuard = ({ children }) => {
    useEffect(() => {
        const listening = new AbortController();
        const options = { capture: true, signal: listening.signal };
        window.addEventListener('pointerdown', noteStart, options);
        window.addEventListener('click', noteClick, options);
        return () => listening.abort();
    }, []);
    return children;
};

export default TapGuard;

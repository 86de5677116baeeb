/** Runs in the page, in place of Google's script. `window.fakeMaps` holds what the app drew. */
export const installFakeGoogleMaps = () => {
    const drawn = { maps: [], markers: [] };

    class Drawn {
        listeners = {};
        setOptions(options) {
            Object.assign(this, options);
        }
        setMap(map) {
            this.map = map;
        }
        setPosition(position) {
            this.position = position;
        }
        panTo(center) {
            this.center = center;
        }
        getDiv() {
            return this.element;
        }
        moveCamera() {}
        setDraggable() {}
    }

    const maps = {
        Map: class extends Drawn {
            constructor(element, options) {
                super();
                drawn.maps.push(Object.assign(this, { element }, options));
            }
        },
        Marker: class extends Drawn {
            constructor(options) {
                super();
                drawn.markers.push(Object.assign(this, options));
            }
        },
        Settings: { getInstance: () => ({}) },
        event: {
            addListener: (target, name, listener) => {
                target.listeners[name] = listener;
                return { remove: () => {} };
            },
            clearInstanceListeners: () => {},
        },
        importLibrary: async () => maps,
    };
    // Google's script fills in the object that its loader has made.
    const google = { maps: Object.assign(window.google?.maps ?? {}, maps) };
    Object.assign(window, { google, fakeMaps: drawn });
};

// The preset's environment, with a quicker global object, and no timer that outlives its file.
const vm = require('node:vm');

const PresetEnvironment = require('@react-native/jest-preset/jest/react-native-env');

module.exports = class extends PresetEnvironment {
    timers = [];

    constructor(config, context) {
        // A context's usual global object calls into C++ at each use of `Object` or `__DEV__`.
        const { createContext } = vm;
        vm.createContext = () => createContext(vm.constants.DONT_CONTEXTIFY);
        super(config, context);
        vm.createContext = createContext;

        // In a bundle, Babel writes this into the code.
        this.global.process.env.EXPO_OS = config.projectConfig.haste.defaultPlatform;

        for (const name of ['setTimeout', 'setInterval']) {
            this.global[name] = (...args) => {
                this.timers.push(globalThis[name](...args));
                return this.timers.at(-1);
            };
        }
    }

    // The app's timers end with its process. Here they would keep Jest's worker from exiting.
    teardown() {
        this.timers.forEach(clearTimeout);
        return super.teardown();
    }
};

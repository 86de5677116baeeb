// The preset's environment, with an ordinary global object. The one that Node gives a context by
// default calls into C++ at each use of `Object`, `Math` or `__DEV__`.
const vm = require('node:vm');

const PresetEnvironment = require('@react-native/jest-preset/jest/react-native-env');

module.exports = class extends PresetEnvironment {
    constructor(config, context) {
        const { createContext } = vm;
        vm.createContext = () => createContext(vm.constants.DONT_CONTEXTIFY);
        super(config, context);
        vm.createContext = createContext;

        // In a bundle, Babel writes this into the code.
        this.global.process.env.EXPO_OS = config.projectConfig.haste.defaultPlatform;
    }
};

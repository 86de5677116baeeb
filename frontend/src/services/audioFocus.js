let silenceCurrent = null;

/** One thing plays or records at a time: this silences the last one, unless it is the same. */
export const takeAudioFocus = (silence) => {
    const silencePrevious = silenceCurrent;
    silenceCurrent = silence;
    if (silencePrevious !== silence) silencePrevious?.();
};

export const silenceSound = () => takeAudioFocus(null);

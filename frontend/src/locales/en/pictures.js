export default {
    add: 'Add pictures',
    fromLibrary: 'Choose from library',
    fromCamera: { image: 'Take a photo', video: 'Record a video' },
    someLeftOut: 'There was room for only {{limit}}, so the rest were left out.',
    viewer: 'Picture viewer',
    position: 'Picture {{number}} of {{total}}',
    previous: 'Previous picture',
    next: 'Next picture',
    download: 'Download',
    saveOrShare: 'Save or share',
    linkFailed: 'No app on this device opens that link.',
    refresh: 'Refresh',
};

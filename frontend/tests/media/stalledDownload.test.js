import { saveMedia } from '../../src/services/device/media/mediaSaving.web';

jest.mock('../../src/services/api/signInKeeper', () => ({ withAccessToken: (work) => work('t') }));
jest.mock('../../src/services/device/media/mediaCache', () => ({ findCachedPicture: () => null }));

test('a browser’s download fails 30 s after its last bytes', async () => {
    jest.useFakeTimers();
    const piece = new Promise((resolve) => setTimeout(resolve, 20_000, { value: [1] }));
    const read = jest.fn(() => new Promise(() => {})).mockReturnValueOnce(piece);
    const body = { getReader: () => ({ read }) };
    jest.spyOn(globalThis, 'fetch').mockResolvedValue({ ok: true, headers: new Map(), body });
    const onFailure = jest.fn();
    saveMedia({ url: '/media/plan', fileName: 'plan.pdf' }).catch(onFailure);

    await jest.advanceTimersByTimeAsync(49_000);
    expect(onFailure).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1000);
    expect(onFailure.mock.lastCall[0]).toMatchObject({ code: 'unreachable' });
    expect(fetch.mock.lastCall[1].signal.aborted).toBe(true);
});

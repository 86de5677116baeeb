import {
    draftChanged,
    draftDiscarded,
    draftsChangedElsewhere,
    draftsSlice,
} from '../src/store/draftsSlice';

test('another tab’s late write neither wipes newer typing nor brings back a discarded draft', () => {
    const fromOtherTab = {
        typing: { value: '', changedAt: 1 },
        sent: { value: 'Already sent', changedAt: 1 },
        other: { value: 'Written there', changedAt: 1 },
    };
    const drafts = [
        draftChanged({ name: 'typing', value: 'Written here' }),
        draftDiscarded('sent'),
        draftsChangedElsewhere(fromOtherTab),
    ].reduce(draftsSlice.reducer, {});

    const values = Object.values(drafts).map(({ value }) => value);
    expect(values).toEqual(['Written here', undefined, 'Written there']);
});

// The pictures of the news items being written, by draft name; their text is in the drafts slice.
// A draft is `{ id, pictures }`, where `id` is the item's from before its first publishing.
// That of a published item adds the item's `updatedAt` and `imageUrls` as they were when the draft
// began, or `isOrphan` once the item has been deleted.
// A picture is `{ key, kept?, needsPreparing?, media? }`: the copy on this device, whether that has
// yet to be compressed, and the upload once it is made.
import { createSlice } from '@reduxjs/toolkit';

import { isSame } from '../../../../common/edits';
import { accountOpened } from '../account/accountActions';

/** `id` is that of the item being edited; a new one has none. */
export const getDraftName = (id) => `news:${id ?? 'new'}`;

/** The id of the item that the draft of this name edits, if it is one of those. */
export const getEditedId = (name) => name !== getDraftName() && /^news:(.+)/.exec(name)?.[1];

const findPicture = (state, key) =>
    Object.values(state.drafts)
        .flatMap(({ pictures }) => pictures)
        .find((picture) => picture.key === key);

// A picture that is still being copied has nothing yet that could be stored.
const isStorable = ({ kept, media }) => Boolean(kept || media);

// Those that came with the item, unlike those added on this device.
const isPublished = ({ kept, media }) => Boolean(media && !kept);

// A draft that lacks `imageUrls` can only tell whether the item has changed at all.
const getFirstUrls = (draft, item) =>
    draft.imageUrls ?? (draft.updatedAt === item.updatedAt ? item.imageUrls : ['unknown']);

/** What a draft does to its item's pictures, as an edit. It is empty if they are as they began. */
export const toPictureEdit = (draft, item) => {
    if (!draft) return {};
    const imageUrls = draft.pictures.map(({ key, media }) => media?.url ?? key);
    const first = getFirstUrls(draft, item);
    return isSame(imageUrls, first) ? {} : { imageUrls, expected: { imageUrls: first } };
};

export const newsDraftsSlice = createSlice({
    name: 'newsDrafts',
    initialState: { drafts: {} },
    reducers: {
        newsDraftStarted: (state, { payload: { name, ...draft } }) => {
            state.drafts[name] ??= draft;
        },
        newsDraftsReplaced: (state, { payload }) => {
            const own = state.drafts;
            state.drafts = {};
            for (const [name, draft] of Object.entries(payload ?? {})) {
                const copying = own[name]?.pictures.filter((each) => !isStorable(each)) ?? [];
                state.drafts[name] = { ...draft, pictures: [...draft.pictures, ...copying] };
            }
        },
        newsDraftDropped: (state, { payload: name }) => {
            delete state.drafts[name];
        },
        // The item's own pictures were deleted with it.
        newsDraftOrphaned: ({ drafts }, { payload: id }) => {
            const name = getDraftName(id);
            const pictures = drafts[name]?.pictures.filter((each) => !isPublished(each)) ?? [];
            drafts[name] = { id, pictures, isOrphan: true };
        },
        // Takes over what another editor added and removed, and keeps this draft's order.
        picturesMerged: ({ drafts }, { payload: item }) => {
            const draft = drafts[getDraftName(item.id)];
            const known = [
                ...getFirstUrls(draft, item),
                ...draft.pictures.map(({ media }) => media?.url),
            ];
            draft.pictures = [
                ...draft.pictures.filter(
                    (each) => !isPublished(each) || item.imageUrls.includes(each.key)
                ),
                ...toDraftPictures(item).filter(({ key }) => !known.includes(key)),
            ];
            Object.assign(draft, { updatedAt: item.updatedAt, imageUrls: item.imageUrls });
        },
        picturesAdded: (state, { payload: { name, keys } }) => {
            state.drafts[name].pictures.push(...keys.map((key) => ({ key })));
        },
        pictureChanged: (state, { payload: { key, ...change } }) => {
            const picture = findPicture(state, key);
            if (picture) Object.assign(picture, change);
        },
        pictureMoved: (state, { payload: { name, from, to } }) => {
            const { pictures } = state.drafts[name];
            pictures.splice(to, 0, ...pictures.splice(from, 1));
        },
        pictureRemoved: (state, { payload: key }) => {
            for (const draft of Object.values(state.drafts)) {
                draft.pictures = draft.pictures.filter((picture) => picture.key !== key);
            }
        },
    },
    extraReducers: (builder) =>
        builder.addCase(accountOpened, (state, { payload }) => {
            state.drafts = payload.stored.newsDrafts ?? {};
        }),
    selectors: {
        selectNewsDrafts: (state) => state.drafts,
        selectNewsDraft: (state, name) => state.drafts[name],
        selectOrphanIds: (state) =>
            Object.values(state.drafts)
                .filter(({ isOrphan }) => isOrphan)
                .map(({ id }) => id),
        selectDraftPicture: findPicture,
    },
});

export const toStoredDrafts = (drafts) =>
    Object.fromEntries(
        Object.entries(drafts).map(([name, draft]) => [
            name,
            { ...draft, pictures: draft.pictures.filter(isStorable) },
        ])
    );

export const toDraftPictures = (item) =>
    item?.images.map((media) => ({ key: media.url, media })) ?? [];

export const {
    newsDraftStarted,
    newsDraftsReplaced,
    newsDraftDropped,
    newsDraftOrphaned,
    picturesMerged,
    picturesAdded,
    pictureChanged,
    pictureMoved,
    pictureRemoved,
} = newsDraftsSlice.actions;

export const { selectNewsDrafts, selectNewsDraft, selectOrphanIds, selectDraftPicture } =
    newsDraftsSlice.selectors;
